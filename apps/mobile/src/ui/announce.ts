import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read toasts and live regions aloud. iOS has to be told. */
export function announce(text: string): void {
  if (Platform.OS !== 'ios') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Goes with each `aria-live`. A screen that another covers stays mounted, and keeps quiet. */
export function useAnnouncement(...lines: (string | null | undefined)[]): void {
  const navigation = useNavigation();
  const isInView = useEffectEvent(() => navigation.isFocused());
  const text = lines.filter(Boolean).join('\n');

  useEffect(() => {
    if (text && isInView()) announce(text);
  }, [text]);
}
