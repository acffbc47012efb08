import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { pressedBySpaceToo } from './space-bar';
import { Text } from './text';
import { makeStyles, radius, size, space, useIsCramped, useIsDesk } from './theme';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const paddingHorizontal = useIsCramped() ? space.xs : space.md;
  const maxWidth = useIsDesk() ? options.length * 240 : undefined;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { maxWidth }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onFill' : 'inkMuted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            {...pressedBySpaceToo(() => onChange(option.value))}
            style={({ pressed }) => [
              styles.segment,
              { paddingHorizontal },
              pressed && styles.pressed,
              chosen && styles.chosen,
            ]}
          >
            {option.icon && <Icon icon={option.icon} tone={tone} size={18} />}
            <Text variant="strong" tone={tone} centered style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.key,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  pressed: { backgroundColor: colors.surface },
  chosen: { backgroundColor: colors.accent },
  label: { fontSize: 15 },
}));
