import type { QueueStorage } from '../ports';

/** MMKV's web build is localStorage too, but hides a denied store behind one in memory. */
export function queueStorage(): QueueStorage {
  return {
    keys: () => Object.keys(localStorage),
    get: (key) => localStorage.getItem(key) ?? undefined,
    set: (key, value) => localStorage.setItem(key, value),
    remove: (key) => localStorage.removeItem(key),
    onOutsideChange(listener) {
      addEventListener('storage', listener);
      return () => removeEventListener('storage', listener);
    },
    exclusively: (work) => navigator.locks.request('queue', work),
  };
}
