import { createStore, del, get, set } from 'idb-keyval';
import type { SessionStorage } from '../ports';

const store = createStore('session', 'values');
const otherTabs = new BroadcastChannel('session');

export const sessionStorage: SessionStorage = {
  read: async (key) => (await get<string>(key, store)) ?? null,
  write: (key, text) => set(key, text, store).then(() => otherTabs.postMessage(key)),
  clear: (key) => del(key, store).then(() => otherTabs.postMessage(key)),
  onOutsideChange(listener) {
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
