import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { floating, makeStyles, radius, space } from './theme';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  /** For a question that has taken the place of another in the same sheet. */
  onBack?: () => void;
  children?: ReactNode;
}

/**
 * A Modal, unlike a portal, keeps the React contexts of the screen that opened it. It also holds
 * the focus, and answers Escape and Android's Back.
 */
export function Overlay({ title, onClose, onBack = onClose, children }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onBack}
    >
      <GestureHandlerRootView style={styles.overlay} onAccessibilityEscape={onBack}>
        {/* It covers the tab bar, so it has a safe area of its own. The scrim is inside the
            provider, which lets no touch through on Android. */}
        <SafeAreaProvider>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
          {children}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function SheetTitle({ title, onClose, onBack }: OverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.title}>
      {onBack && (
        <IconButton
          kind="quiet"
          label={t('common.back')}
          icon={ArrowLeft}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Text role="heading" aria-level={2} variant="title" style={styles.words}>
        {title}
      </Text>
      <IconButton kind="quiet" label={t('common.close')} icon={X} onPress={onClose} />
    </View>
  );
}

export function Grip() {
  return <View style={useStyles().grip} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** By default the library presents a whole sheet as one slider, which hides the controls in it. */
export const bottomSheetDefaults = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: Background,
  // A browser scrolls what is merely hidden to reach a focused field, leaving the sheet too high.
  containerStyle: Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } }),
  animationConfigs: { duration: 220 },
  keyboardBlurBehavior: 'restore',
  // A sideways swipe belongs to a row of chips inside the sheet.
  activeOffsetY: [-8, 8],
  failOffsetX: [-12, 12],
} satisfies Partial<BottomSheetProps>;

const useStyles = makeStyles(({ colors }) => ({
  overlay: { flex: 1 },
  scrim: { backgroundColor: colors.scrim, cursor: 'auto' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  back: { marginLeft: -space.md },
  words: { flex: 1, paddingVertical: space.sm },
  grip: {
    width: 44,
    height: 5,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  background: {
    ...floating,
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
