import { deviceLanguage, i18n } from '../localization';
import { announceLanguage } from './device/shell';
import { storage } from './device/storage';
import { queryClient } from './queries';

const KEY = 'language';

async function apply(language) {
  await i18n.changeLanguage(language);
  announceLanguage(language);
}

export const restoreLanguage = async () => apply((await storage.get(KEY)) ?? deviceLanguage());

/** The server words its answers in the app's language, so they are asked for again. */
export async function chooseLanguage(language) {
  await apply(language);
  queryClient.invalidateQueries();
  await storage.set(KEY, language);
}
