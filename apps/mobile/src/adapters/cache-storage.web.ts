import { clear, createStore, del, entries, promisifyRequest } from 'idb-keyval';
import type { CacheStorage } from '../ports';

/** In IndexedDB, so that a large fleet cannot fill the localStorage that the queue needs. */
export function cacheStorage(): CacheStorage {
  const store = createStore('cache', 'values');
  return {
    entries: () => entries<string, string>(store),
    set: (key, value) =>
      store('readwrite', (values) => {
        values.put(value, key);
        // Left alone, it would commit only in a later turn, which a page that is leaving never has.
        values.transaction.commit();
        return promisifyRequest(values.transaction);
      }),
    remove: (key) => del(key, store),
    clear: () => clear(store),
  };
}
