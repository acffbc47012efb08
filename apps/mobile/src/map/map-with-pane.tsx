import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useIsDesk } from '../ui/theme';

/** The children stand beside the map at a desk, and under it on a phone. */
export function MapWithPane({ map, children }: { map: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const isDesk = useIsDesk();
  return (
    <View style={[styles.halves, isDesk && styles.sideBySide]}>
      <View style={styles.map}>{map}</View>
      <View style={isDesk ? styles.beside : styles.below}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  halves: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  map: { flex: 2 },
  below: { flex: 3, borderTopWidth: 1, borderColor: colors.line },
  beside: { width: 420, borderLeftWidth: 1, borderColor: colors.line },
}));
