import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Back closes what is open on a screen before it leaves the screen. A Modal does so by itself. */
export function useAndroidBack(isOpen: boolean, close: () => void): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(close);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isOpen || !isFocused) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [isOpen, isFocused]);
}
