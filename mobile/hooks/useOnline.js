import { isOnline, useConnectionStore } from '../stores/connection';

/** False with no network, and also while the server doesn't answer. */
export const useOnline = () => useConnectionStore(isOnline);
