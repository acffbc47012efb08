import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';
import { makeStyles, size, space } from './theme';

export interface Column<Item> {
  title: string;
  render: (item: Item) => ReactNode;
  /** Its share of the width. The default is 1. */
  flex?: number;
  /** For badges and keys, which cannot wrap as text does on a narrow desk. */
  minWidth?: number;
}

export function TableHead<Item>({ columns }: { columns: readonly Column<Item>[] }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {columns.map(({ title, flex = 1, minWidth }) => (
        <View key={title} role="columnheader" style={{ flex, minWidth }}>
          <Text variant="label" tone="inkMuted">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface RowProps<Item> {
  item: Item;
  columns: readonly Column<Item>[];
  onOpen?: (item: Item) => void;
}

export function TableRow<Item>({ item, columns, onOpen }: RowProps<Item>) {
  const styles = useStyles();
  const cells = columns.map(({ title, render, flex = 1, minWidth }, index) => {
    const content = render(item);
    return (
      <View key={title} role="cell" style={[styles.cell, { flex, minWidth }]}>
        {typeof content === 'object' ? (
          content
        ) : (
          <Text variant={index === 0 ? 'strong' : 'body'} numberOfLines={2}>
            {content}
          </Text>
        )}
      </View>
    );
  });

  if (!onOpen) {
    return (
      <View role="row" style={styles.row}>
        {cells}
      </View>
    );
  }
  return (
    <Pressable
      role="row"
      onPress={() => onOpen(item)}
      style={({ hovered, pressed }) => [
        styles.row,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
    >
      {cells}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: size.mainKey,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -3,
  },
  head: {
    minHeight: 40,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
  },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.sunken },
}));
