import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bottomSheetDefaults, Grip, Overlay, SheetTitle, type OverlayProps } from './sheet-parts';
import { makeStyles, space } from './theme';

interface Props extends OverlayProps {
  footer?: ReactNode;
  swipeToClose: boolean;
}

// The library takes these parts as components. Made anew on each render, they would remount.
const Slots = createContext<{ handle?: ReactNode; footer?: ReactNode }>({});

function Handle() {
  return (
    <View>
      <Grip />
      {use(Slots).handle}
    </View>
  );
}

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(Slots).footer}</BottomSheetFooter>;
}

export function PhoneSheet(props: Props) {
  return (
    <Overlay title={props.title} onClose={props.onClose} onBack={props.onBack}>
      <RisingPanel {...props} />
    </Overlay>
  );
}

function RisingPanel({ title, onClose, onBack, footer, swipeToClose, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const slots = {
    handle: <SheetTitle title={title} onBack={onBack} onClose={onClose} />,
    footer: footer && (
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: space.lg + bottom }]}
      >
        {footer}
      </View>
    ),
  };

  return (
    <Slots value={slots}>
      <BottomSheet
        {...bottomSheetDefaults}
        topInset={top + space.xl}
        enablePanDownToClose={swipeToClose}
        onClose={onClose}
        handleComponent={Handle}
        footerComponent={footer ? Footer : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[styles.content, { paddingBottom: space.lg + (footer ? footerHeight : bottom) }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Slots>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
