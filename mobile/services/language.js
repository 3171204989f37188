import { LANGUAGES } from '@packaging-tracker/rules/languages';

import { deviceLanguage, i18n } from '../localization';
import { useSessionStore } from '../stores/session';
import { accounts } from './api/accounts';
import { announceLanguage } from './device/shell';
import { storage } from './device/storage';
import { queryClient } from './queries';
import { userScope } from './scope';

const CHOSEN_HERE = 'language';
// An account starts in English, so only another language is known to be its owner's choice.
const ACCOUNT_DEFAULT = 'en';

/** Holds `{ language, unsent }` while its user is signed in. */
const accountKey = (userId) => `${userScope(userId)}account-language`;

async function apply(language) {
  if (language !== i18n.language) await i18n.changeLanguage(language);
  announceLanguage(language);
}

/** The user's language, or else the one last chosen on this device, or else the system's. */
export async function restoreLanguage(userId) {
  const account = userId && (await storage.get(accountKey(userId)));
  await apply(account?.language ?? (await storage.get(CHOSEN_HERE)) ?? deviceLanguage());
}

export async function adoptAccountLanguage({ id, locale }) {
  if (locale === ACCOUNT_DEFAULT || !LANGUAGES.includes(locale)) return;
  await apply(locale);
  await storage.set(accountKey(id), { language: locale }).catch(() => {});
}

async function sendUnsent() {
  const { user } = useSessionStore.getState();
  if (!user) return;
  const key = accountKey(user.id);
  const { language, unsent } = (await storage.get(key)) ?? {};
  if (!unsent) return;
  await accounts.changeUser({ locale: language });
  if ((await storage.get(key))?.language === language) await storage.set(key, { language });
}

let sending = Promise.resolve();

/** Tells the account of a choice that it hasn't heard of. Calls take turns, so the last one wins. */
export const sendLanguage = () => (sending = sending.then(sendUnsent).catch(() => {}));

/** The server words its answers in the app's language, so they are asked for again. */
export async function chooseLanguage(language) {
  await apply(language);
  queryClient.invalidateQueries();
  await storage.set(CHOSEN_HERE, language);
  await storage.set(accountKey(), { language, unsent: true });
  sendLanguage();
}
