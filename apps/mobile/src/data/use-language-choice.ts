import { useSyncExternalStore } from 'react';
import { usePorts } from './root';

export const followDevice = 'device';

/** A language's code, or `followDevice`. */
export function useLanguageChoice() {
  const { preferences } = usePorts();
  const choice = useSyncExternalStore(preferences.onChange, () => preferences.get('language'));
  return {
    choice: choice ?? followDevice,
    choose: (language: string) => preferences.set('language', language),
  };
}
