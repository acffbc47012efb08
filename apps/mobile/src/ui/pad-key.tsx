import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Key } from './key';
import { Text } from './text';
import { size, space } from './theme';

interface Props extends Required<Action> {
  disabled: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One of a row of equal keys, with its icon above its label. */
export function PadKey({ label, icon, onPress, disabled, style }: Props) {
  return (
    <Key
      kind="plain"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.key, style]}
      faceStyle={styles.face}
    >
      <Icon icon={icon} />
      <Text variant="label" centered maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </Key>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignSelf: 'stretch', minHeight: size.mainKey },
  label: { marginVertical: 'auto' },
  // From the top, so that the icons of a row stay in line when one label takes two.
  face: {
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
});
