import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Key, keyLooks, type KeyKind } from './key';
import { size } from './theme';

interface Props {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  kind?: KeyKind;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ label, icon, onPress, kind = 'plain', disabled, style }: Props) {
  return (
    <Key
      kind={kind}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.key, style]}
    >
      <Icon icon={icon} tone={keyLooks[kind].ink} />
    </Key>
  );
}

const styles = StyleSheet.create({ key: { width: size.target, height: size.target } });
