import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Key, keyLooks } from './key';
import { Text } from './text';
import { size, space, useIsDesk } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  selected?: boolean;
  /** It opens a list of choices, rather than being one. */
  opens?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, icon, selected, opens, disabled, style }: Props) {
  const kind = selected ? 'selected' : 'plain';
  const { ink } = keyLooks[kind];
  const leading = selected && !opens ? Check : icon;

  return (
    <Key
      kind={kind}
      travel={2}
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, style]}
      faceStyle={styles.face}
    >
      {leading && <Icon icon={leading} tone={ink} size={18} />}
      <Text variant="strong" tone={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {opens && <Icon icon={ChevronDown} tone={ink} size={16} />}
    </Key>
  );
}

/** One line of chips to swipe through. A mouse cannot swipe, so at a desk it wraps. */
export function ChipRow({ children }: PropsWithChildren) {
  if (useIsDesk()) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: size.target, minWidth: size.target, maxWidth: 280 },
  face: { gap: 6, paddingHorizontal: space.md },
  label: { fontSize: 15 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, pointerEvents: 'box-none' },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
