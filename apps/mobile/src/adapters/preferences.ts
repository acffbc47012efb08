import { createMMKV } from 'react-native-mmkv';
import type { Preferences } from '../ports';

export function preferences(): Preferences {
  const mmkv = createMMKV({ id: 'preferences' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    onChange(listener) {
      const subscription = mmkv.addOnValueChangedListener(listener);
      return () => subscription.remove();
    },
  };
}
