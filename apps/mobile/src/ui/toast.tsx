import type { Refusal } from '@fleet/domain/refusal';
import { toast as show } from 'burnt';
import { Toaster } from 'burnt/web';
import { Alert, Platform } from 'react-native';
import { refusalText } from '../i18n/refusal-text';
import { announce } from './announce';
import { radius, typography, useIsDesk, useTheme } from './theme';

const haptics = { done: 'success', error: 'error', none: 'none' } as const;
/** A phone's own toast cuts longer text short, and Android's is gone in two seconds. */
const phoneToastLength = 48;

/** A van's load can be refused all at once, and iOS would stack an alert for each vehicle. */
let isAlertOpen = false;

function alertOf(message: string) {
  const closed = () => {
    isAlertOpen = false;
  };
  isAlertOpen = true;
  Alert.alert('', message, [{ onPress: closed }], { onDismiss: closed });
}

const toastOf = (preset: keyof typeof haptics, seconds: number) => (title: string) => {
  const isCutShort = Platform.OS !== 'web' && title.length > phoneToastLength;
  if (preset === 'error' && isCutShort && !isAlertOpen) {
    alertOf(title);
    return;
  }
  show({ title, preset, haptic: haptics[preset], duration: seconds, from: 'top' });
  announce(title);
};

const error = toastOf('error', 6);

export const toast = {
  done: toastOf('done', 3),
  info: toastOf('none', 3),
  error,
  refused: (refusal: Refusal) => error(refusalText(refusal)),
};

/** Clear of a banner with the header under it, and of the main key. */
const offset = { top: 120, bottom: 104 };

/** Where toasts appear in a browser. Phones draw their own. */
export function ToastHost() {
  const { colors } = useTheme();
  const position = useIsDesk() ? 'bottom-center' : 'top-center';
  const style = {
    fontFamily: typography.strong.fontFamily,
    fontSize: typography.body.fontSize,
    gap: 14,
    border: 'none',
    borderRadius: radius.key,
    background: colors.ink,
    color: colors.ground,
    pointerEvents: 'none',
  } as const;
  return (
    <Toaster position={position} offset={offset} mobileOffset={offset} toastOptions={{ style }} />
  );
}
