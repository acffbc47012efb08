import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useIsDesk } from '../../../ui/theme';

/** Holds the list or the map: from edge to edge on a phone, and as a panel at a desk. */
export function PickerPane({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={[styles.pane, useIsDesk() && styles.desk]}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  pane: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  desk: { margin: space.xl, marginTop: space.xs, borderWidth: 1, borderRadius: radius.key },
}));
