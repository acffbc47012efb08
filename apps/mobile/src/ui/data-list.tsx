import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { LoadingState } from './states';
import { TableHead, TableRow, type Column } from './table';
import { makeStyles, radius, space, useIsDesk } from './theme';

interface Props<Item> {
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** The item on a phone: a `Row`, with its own `onPress`. */
  renderRow: (item: Item) => ReactElement;
  /** The item at a desk. */
  columns: readonly Column<Item>[];
  /** What pressing a row of the table does. */
  onOpen?: (item: Item) => void;
  empty: ReactNode;
  header?: ReactNode;
  onEndReached?: () => void;
  loadingMore?: boolean;
}

/** Rows on a phone and a table at a desk. It fills a `Screen` that does not scroll. */
export function DataList<Item>(props: Props<Item>) {
  const { label, items, keyOf, renderRow, columns, onOpen, empty, loadingMore } = props;
  const styles = useStyles();
  const isDesk = useIsDesk();
  const header = props.header ? (
    <View style={[styles.header, isDesk && styles.deskHeader]}>{props.header}</View>
  ) : null;

  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {header}
        {empty}
      </ScrollView>
    );
  }

  const list = (
    <FlashList
      role={isDesk ? 'rowgroup' : undefined}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {isDesk ? <TableRow item={item} columns={columns} onOpen={onOpen} /> : renderRow(item)}
        </View>
      )}
      ListHeaderComponent={isDesk ? null : header}
      ListFooterComponent={loadingMore ? <LoadingState /> : <View style={styles.end} />}
      onEndReached={loadingMore ? undefined : props.onEndReached}
      // Where no row takes the focus, the keyboard needs the list itself to scroll it.
      tabIndex={onOpen ? undefined : 0}
      // New work arrives at the top, and must not be scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );

  if (!isDesk) {
    return (
      <View role="group" aria-label={label} style={[styles.fill, !header && styles.ruled]}>
        {list}
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      {header}
      <View role="table" aria-label={label} style={styles.table}>
        <TableHead columns={columns} />
        {list}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  empty: { flexGrow: 1 },
  header: { gap: space.md, padding: space.lg },
  deskHeader: { paddingHorizontal: space.xl, paddingBottom: 0 },
  item: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  end: { height: space.xl },
  table: {
    flex: 1,
    overflow: 'hidden',
    margin: space.xl,
    marginTop: space.lg,
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
