import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Chip } from './chip';
import { Text } from './text';
import { makeStyles, radius, space, useTheme } from './theme';

/** Most updates are over sooner, and a spinner for each would only flicker. */
const slowAfterMs = 700;

/** Lies over the foot of its parent, so that saved content does not move while it is renewed. */
export function UpdatingNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), slowAfterMs);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <View style={[styles.atFoot, styles.updating]}>
      <ActivityIndicator aria-label={t('common.updating')} color={colors.ground} />
      <Text aria-hidden variant="label" tone="ground">
        {t('common.updating')}
      </Text>
    </View>
  );
}

export function StaleNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Chip
      label={t('common.failed.stale')}
      icon={RefreshCw}
      onPress={onRetry}
      style={styles.atFoot}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  atFoot: { position: 'absolute', bottom: space.xl, alignSelf: 'center' },
  updating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.key,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
