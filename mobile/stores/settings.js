import { create } from 'zustand';

/** Choices that hold for this device, whoever is signed in. services/settings stores them. */
export const useSettingsStore = create(() => ({ lockEnabled: false, pushEnabled: false }));
