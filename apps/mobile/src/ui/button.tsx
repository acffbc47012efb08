import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Key, keyLooks, type KeyKind } from './key';
import { Text } from './text';
import { size, space, useIsCramped, useTheme } from './theme';

export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface Props extends Action {
  kind?: KeyKind;
  /** For a screen reader, where the label alone does not say what is acted on. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const { label, spokenLabel, kind = 'plain', icon, busy = false, disabled, grow } = props;
  const { colors } = useTheme();
  const isTight = useIsCramped() && grow;
  const look = kind === 'trigger' && disabled && !busy ? 'waiting' : kind;
  const { ink } = keyLooks[look];

  return (
    <Key
      kind={look}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => props.onPress()}
      style={[kind === 'trigger' ? styles.main : styles.other, grow && styles.grow, props.style]}
      faceStyle={[styles.face, isTight && styles.tight]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} tone={ink} />}
      <Text variant="strong" tone={ink} centered>
        {label}
      </Text>
    </Key>
  );
}

const styles = StyleSheet.create({
  main: { minHeight: size.mainKey },
  other: { minHeight: size.target },
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  face: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  tight: { gap: space.xs, paddingHorizontal: space.sm },
});
