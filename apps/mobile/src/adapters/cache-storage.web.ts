import { clear, createStore, del, entries, set } from 'idb-keyval';
import type { CacheStorage } from '../ports';

/** In IndexedDB, so that a large fleet cannot fill the localStorage that the queue needs. */
export function cacheStorage(): CacheStorage {
  const store = createStore('cache', 'values');
  return {
    entries: () => entries<string, string>(store),
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    clear: () => clear(store),
  };
}
