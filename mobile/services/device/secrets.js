import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that background work can refresh; never in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** `get` gives null for a secret that is absent, and throws for one that can't be read just now. */
export const secrets = {
  get: async (key) => JSON.parse(await SecureStore.getItemAsync(key, options)),
  set: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
  /** Only browser tabs share their secrets with another running copy of the app. */
  exclusively: (work) => work(),
};
