import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { builtInServer, hostOf, serverAddressIn, useServerStore } from '../config/server';
import { chooseServer, isCurrentServer } from '../services/session/server';
import { confirm, inform } from '../stores/confirm';
import { useSessionStore } from '../stores/session';
import { messageOf } from './useServerData';

async function follow(invited, signedIn, t) {
  const address = serverAddressIn(invited);
  if (address && isCurrentServer(address)) return;
  const tell = (message) => inform({ icon: 'server', title: t('server.notChanged'), message });
  if (!address) return tell(t('server.invalid'));
  const host = hostOf(address);
  if (builtInServer) return tell(t('server.builtIn', { host: hostOf(builtInServer) }));
  if (signedIn) return tell(t('server.signOutFirst', { host }));

  const agreed = await confirm({
    icon: 'server',
    title: t('server.ask', { host }),
    message: t('server.askWhy'),
    confirmLabel: t('server.use'),
  });
  if (agreed) await chooseServer(address).catch((error) => tell(messageOf(error)));
}

/** Any page can open an invitation's link, so its server is used only once the user has agreed. */
export function useServerInvitation() {
  const { t } = useTranslation('account');
  const invited = useServerStore((state) => state.invited);
  const status = useSessionStore((state) => state.status);
  useEffect(() => {
    // The next person to sign in on this phone is not shown it.
    if (status === 'signedIn') useServerStore.setState({ email: '' });
    if (invited === null || status === 'starting') return;
    useServerStore.setState({ invited: null });
    follow(invited, status === 'signedIn', t);
  }, [invited, status, t]);
}
