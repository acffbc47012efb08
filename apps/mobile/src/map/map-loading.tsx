import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '../ui/text';
import { floating, makeStyles, radius, space, useTheme } from '../ui/theme';

/** Small and out of the way: on a weak signal, the pins are in use long before the streets come. */
export function MapLoading({ top = 0 }: { top: number | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[useStyles().notice, { top: top + space.md }]}>
      <ActivityIndicator aria-label={t('map.drawing')} color={colors.ground} />
      <Text aria-hidden variant="label" tone="ground">
        {t('map.drawing')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    ...floating,
    position: 'absolute',
    alignSelf: 'center',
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
