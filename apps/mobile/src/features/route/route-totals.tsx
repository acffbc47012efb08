import { totalsOf } from '@fleet/domain/route';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useLegText } from '../../i18n/use-leg-text';
import { EstimateBadge } from '../../ui/estimate-badge';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { makeStyles, space, useTheme } from '../../ui/theme';
import type { Drive } from './use-drive';

/** What is left to drive. */
export function RouteTotals({ drive: { stops, waiting, isPlanning } }: { drive: Drive }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const legText = useLegText();
  const legs = stops.map(({ leg }) => leg);
  const toGo = t('route.stopsLeft', { count: stops.length });

  return (
    <Inline role="status" wrap justify="space-between" style={styles.bar}>
      <View style={styles.figures}>
        <Text variant="title" tone={isPlanning ? 'inkMuted' : 'ink'}>
          {legText(totalsOf(legs))}
        </Text>
        <Text variant="small" tone="inkMuted">
          {waiting > 0 ? t('route.afterwards', { stops: toGo, more: waiting }) : toGo}
        </Text>
      </View>
      {isPlanning && <ActivityIndicator aria-label={t('common.updating')} color={colors.accent} />}
      {!isPlanning && <EstimateBadge legs={legs} />}
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  figures: { flexShrink: 1 },
}));
