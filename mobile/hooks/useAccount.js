import { useTranslation } from 'react-i18next';

import { signOut } from '../services/session';
import { signOutWarnings } from '../services/session/wipe';
import { confirm } from '../stores/confirm';
import { useSessionStore } from '../stores/session';

export const useUser = () => useSessionStore((state) => state.user);

/** Gives a function that asks first, naming any work that would be lost, and then signs out. */
export function useSignOut(ask = confirm) {
  const { t } = useTranslation('account');
  return async () => {
    const agreed = await ask({
      icon: 'logout',
      title: t('signOut.title'),
      message: [...(await signOutWarnings()), t('signOut.message')].join('\n\n'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (agreed) await signOut();
  };
}
