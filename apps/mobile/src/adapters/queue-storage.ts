import { createMMKV } from 'react-native-mmkv';
import type { QueueStorage } from '../ports';

export function queueStorage(): QueueStorage {
  // By default MMKV discards a file whose checksum is wrong.
  const mmkv = createMMKV({ id: 'queue', recoveryStrategy: 'recover-on-error' });
  return {
    keys: () => mmkv.getAllKeys(),
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    // A phone runs one copy of the app.
    onOutsideChange: () => () => undefined,
    exclusively: (work) => work(),
  };
}
