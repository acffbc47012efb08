import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { makeStyles, radius, size, space } from './theme';

interface Props {
  title?: string;
  /** Stands opposite the title. */
  action?: ReactNode;
  /** For rows, which run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ title, action, flush, style, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      {title !== undefined && (
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="strong">
            {title}
          </Text>
          {action}
        </View>
      )}
      <View style={!flush && [styles.padded, title !== undefined && styles.underTitle]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  heading: {
    minHeight: size.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 2,
  },
  padded: { flexGrow: 1, gap: space.md, padding: space.lg },
  underTitle: { paddingTop: 0 },
}));
