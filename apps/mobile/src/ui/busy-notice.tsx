import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { makeStyles, radius, space, useTheme } from './theme';

/** A spinner with a word, for laying over content that stays in use. */
export function BusyNotice({ label, style }: { label: string; style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View style={[useStyles().notice, style]}>
      <ActivityIndicator aria-label={label} color={colors.ground} />
      <Text aria-hidden variant="label" tone="ground">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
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
