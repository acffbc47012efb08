import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { pressedBySpaceToo } from './space-bar';
import { Text } from './text';
import { makeStyles, radius, size, space } from './theme';

export interface OptionText {
  label: string;
  hint?: string;
  disabled?: boolean;
}

interface Props extends OptionText {
  role: 'checkbox' | 'radio' | 'switch';
  checked: boolean;
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  highlighted?: boolean;
}

/** The whole row is the control, so that a gloved thumb cannot miss it. */
export function OptionRow(props: Props) {
  const { role, label, hint, checked, disabled, onPress, leading, trailing, highlighted } = props;
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      disabled={disabled}
      {...(!disabled && pressedBySpaceToo(onPress))}
      style={({ hovered, pressed }) => [
        styles.row,
        hovered && styles.hovered,
        highlighted && styles.highlighted,
        pressed && styles.pressed,
      ]}
    >
      {leading && <View style={disabled && styles.disabled}>{leading}</View>}
      <View style={styles.words}>
        <Text variant="strong" tone={disabled ? 'inkMuted' : 'ink'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="small" tone="inkMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing && <View style={disabled && styles.disabled}>{trailing}</View>}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: size.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.key,
    outlineOffset: -3,
  },
  highlighted: { backgroundColor: colors.accentWash },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.sunken },
  disabled: { opacity: 0.4 },
  words: { flex: 1, gap: 2 },
}));
