import { useSettingsStore } from '../stores/settings';
import { storage } from './device/storage';

const KEY = 'settings';

export const restoreSettings = async () =>
  useSettingsStore.setState({ ...(await storage.get(KEY)) });

/** Stored first, so that a switch never shows a choice that a restart would lose. */
export async function changeSettings(changes) {
  await storage.set(KEY, { ...useSettingsStore.getState(), ...changes });
  useSettingsStore.setState(changes);
}
