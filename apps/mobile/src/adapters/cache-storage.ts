import { createMMKV } from 'react-native-mmkv';
import type { CacheStorage } from '../ports';

const promised = <T>(work: () => T) => Promise.resolve().then(work);

export function cacheStorage(): CacheStorage {
  const mmkv = createMMKV({ id: 'cache' });
  return {
    entries: () => promised(() => mmkv.getAllKeys().map((key) => [key, mmkv.getString(key) ?? ''])),
    set: (key, value) => promised(() => mmkv.set(key, value)),
    remove: (key) => promised(() => void mmkv.remove(key)),
    clear: () => promised(() => mmkv.clearAll()),
  };
}
