import * as SecureStore from 'expo-secure-store';
import type { SessionStorage } from '../ports';

// Position sharing reads the token while the phone is locked in a pocket.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionStorage: SessionStorage = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, text) => SecureStore.setItemAsync(key, text, options),
  clear: (key) => SecureStore.deleteItemAsync(key, options),
  // A phone runs one copy of the app.
  onOutsideChange: () => () => undefined,
};
