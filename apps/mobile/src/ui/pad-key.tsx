import { StyleSheet } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Key } from './key';
import { Text } from './text';
import { size, space } from './theme';

/** One of a row of equal keys, with its icon above its label. */
export function PadKey({
  label,
  icon,
  onPress,
  disabled,
}: Required<Action> & { disabled: boolean }) {
  return (
    <Key
      kind="plain"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.key}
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
