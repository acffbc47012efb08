import { useState, type SetStateAction } from 'react';
import { createStore, useStore } from 'zustand';
import { useClient } from './root';

/**
 * As `useState`, but it outlasts its screen and a restart, until the session ends. A change shows at
 * once, and its promise resolves when it is on the device.
 */
export function useKeptState<Value extends object | null>(key: string, initial: Value) {
  const { cache } = useClient();
  const [{ store, set }] = useState(() => {
    const kept = createStore(() => (cache.read(key) ?? initial) as Value);
    const keep = (next: SetStateAction<Value>) => {
      kept.setState(next, true);
      return cache.write(key, kept.getState());
    };
    return { store: kept, set: keep };
  });
  return [useStore(store), set] as const;
}
