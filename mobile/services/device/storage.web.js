import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

// In a browser AsyncStorage is localStorage, which is too small for a portfolio.
const store = createStore('packaging-tracker', 'values');

export const storage = {
  get: (key) =>
    get(key, store)
      .then(JSON.parse)
      .catch(() => null),
  set: (key, value) => set(key, JSON.stringify(value), store),
  remove: (key) => del(key, store),
  keys: () => keys(store),
  removeWhere: async (matches) => delMany((await keys(store)).filter(matches), store),
};
