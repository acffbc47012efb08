import { createStore, del, get, set } from 'idb-keyval';
import type { SessionStorage } from '../ports';

const key = 'session';
const store = createStore('session', 'values');

export const sessionStorage: SessionStorage = {
  read: async () => (await get<string>(key, store)) ?? null,
  write: (session) => set(key, session, store),
  clear: () => del(key, store),
};
