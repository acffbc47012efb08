import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, radius, space, tones, useTheme, type Tone } from './theme';

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Colours from the status table, in place of a tone. */
  look?: { fill: string; onFill: string };
}

export function Badge({ label, icon, tone = 'neutral', look }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = look?.onFill ?? colors[tones[tone].ink];
  const backgroundColor = look?.fill ?? colors[tones[tone].wash];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" style={{ color }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Draws nothing for zero. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="label" tone="onTrigger" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hug: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
    borderRadius: radius.badge,
  },
  count: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.trigger,
  },
}));
