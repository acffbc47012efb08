import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space, useHasLargeText } from './theme';

interface Fact {
  label: string;
  value: ReactNode;
  /** Takes a whole line, as an address needs. */
  wide?: boolean;
}

export function Facts({ items }: { items: readonly Fact[] }) {
  const hasLargeText = useHasLargeText();
  return (
    <View role="list" style={styles.grid}>
      {items.map(({ label, value, wide = hasLargeText }) => (
        <View key={label} role="listitem" style={[styles.fact, wide && styles.wide]}>
          <Text variant="label" tone="inkMuted">
            {label}
          </Text>
          {typeof value === 'object' ? value : <Text>{value}</Text>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  fact: { width: '50%', alignItems: 'flex-start', gap: space.xs, paddingRight: space.sm },
  wide: { width: '100%' },
});
