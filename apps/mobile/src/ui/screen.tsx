import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type HeaderProps } from './screen-header';
import { makeStyles, space, useIsDesk } from './theme';

const maxWidths = { reading: 760, wide: 1240, full: '100%' } as const;

interface Props extends HeaderProps {
  /** Stays under the header while the rest scrolls: tabs, filters, search. */
  toolbar?: ReactNode;
  /** Stays under the thumb and above the keyboard: the main action. */
  footer?: ReactNode;
  /** Turn off for a list or a map, which scrolls by itself and gets no margins. */
  scroll?: boolean;
  width?: keyof typeof maxWidths;
  children: ReactNode;
}

export function Screen(props: Props) {
  const { toolbar, footer, scroll = true, width = 'reading', children, ...header } = props;
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { bottom } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const margin = isDesk ? space.xl : space.lg;
  const bounds = [styles.centered, { maxWidth: maxWidths[width] }];
  const column = [bounds, { paddingHorizontal: margin }];
  const homeBar = footer ? 0 : bottom;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.screen}>
      <ScreenHeader {...header} column={column} />
      {toolbar && <View style={[column, styles.toolbar, { paddingTop: margin }]}>{toolbar}</View>}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            { paddingTop: toolbar ? space.xs : margin, paddingBottom: space.xl + homeBar },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[bounds, styles.fill, { paddingBottom: homeBar }]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: space.lg + bottom }]}>
          <View style={column}>
            <View style={[styles.keys, isDesk && styles.deskKeys]}>{footer}</View>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  centered: { width: '100%', alignSelf: 'center' },
  toolbar: { gap: space.md, paddingBottom: space.md },
  content: { flexGrow: 1, gap: space.lg },
  fill: { flex: 1 },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  keys: { gap: space.sm },
  deskKeys: { alignSelf: 'flex-end', minWidth: 320, maxWidth: '100%' },
}));
