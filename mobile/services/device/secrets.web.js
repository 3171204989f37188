import { createStore, del, get, set } from 'idb-keyval';

// A browser has no keychain. The content security policy keeps other scripts away from this store.
const store = createStore('packaging-tracker-secrets', 'values');

export const secrets = {
  get: async (key) => (await get(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
  exclusively: (work) => navigator.locks.request('packaging-tracker-secrets', work),
};
