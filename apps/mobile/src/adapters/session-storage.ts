import * as SecureStore from 'expo-secure-store';
import type { SessionStorage } from '../ports';

const key = 'session';
// Position sharing reads the token while the phone is locked in a pocket.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionStorage: SessionStorage = {
  read: () => SecureStore.getItemAsync(key, options),
  write: (session) => SecureStore.setItemAsync(key, session, options),
  clear: () => SecureStore.deleteItemAsync(key, options),
};
