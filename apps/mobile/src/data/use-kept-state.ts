import { useState, type SetStateAction } from 'react';
import { createStore, useStore } from 'zustand';
import { useClient } from './root';

/** As `useState`, but it outlasts its screen and a restart, until the session ends. */
export function useKeptState<Value extends object | null>(key: string, initial: Value) {
  const { cache } = useClient();
  const [{ store, set }] = useState(() => {
    const kept = createStore(() => (cache.read(key) ?? initial) as Value);
    // Not in an effect, which would miss a change that is made as the screen closes.
    kept.subscribe((value) => void cache.write(key, value));
    return { store: kept, set: (next: SetStateAction<Value>) => kept.setState(next, true) };
  });
  return [useStore(store), set] as const;
}
