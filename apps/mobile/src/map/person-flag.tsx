import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { floating, makeStyles, radius, size, space } from '../ui/theme';

/** For a marker that is anchored at its bottom. */
export function PersonFlag({ label, color }: { label: string | undefined; color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={[styles.flag, { backgroundColor: color }]}>
        <Icon icon={UserRound} tone="surface" size={16} />
        <Text variant="label" tone="surface" numberOfLines={1}>
          {label}
        </Text>
      </View>
      <View style={[styles.pole, { backgroundColor: color }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  marker: { minHeight: size.target, alignItems: 'center', justifyContent: 'flex-end' },
  flag: {
    ...floating,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  pole: { width: 3, height: 12, marginTop: -2 },
}));
