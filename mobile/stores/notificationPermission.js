import { create } from 'zustand';

/** `permission` is granted, denied, undecided, or null until the system has been asked. */
export const usePermissionStore = create(() => ({ permission: null }));
