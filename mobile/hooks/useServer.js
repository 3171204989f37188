import { ACCOUNT_PAGES } from '@packaging-tracker/rules/website';
import { Linking } from 'react-native';

import { PUBLISHER_PAGES } from '../config/links';
import { builtInServer, hostOf, serverUrl, useServerStore } from '../config/server';
import { i18n } from '../localization';
import { toast } from '../stores/toast';

export { serverAddressIn } from '../config/server';
export { chooseServer } from '../services/session/server';

/** `host` is empty until a server has been chosen. */
export const useServer = () => ({
  host: useServerStore(({ url }) => hostOf(url)),
  invitedEmail: useServerStore(({ email }) => email),
  canChange: !builtInServer,
});

const openPage = (url) =>
  Linking.openURL(url).catch(() => toast.error(i18n.t('account:links.failed', { url })));

/** `name` is one of `ACCOUNT_PAGES`. */
export const openAccountPage = (name) =>
  openPage(`${serverUrl()}${ACCOUNT_PAGES[name]}?language=${i18n.language}`);

/** The privacy policy and the support page, as far as this build has them. */
export const publisherLinks = Object.entries(PUBLISHER_PAGES)
  .filter(([, url]) => url)
  .map(([name, url]) => ({ name, open: () => openPage(url) }));
