import { useTranslation } from 'react-i18next';

import { signOut } from '../services/session';
import { signOutWarnings } from '../services/session/wipe';
import { confirm } from '../stores/confirm';
import { isOnline } from '../stores/connection';
import { useSessionStore } from '../stores/session';

export const useUser = () => useSessionStore((state) => state.user);

/** Gives a function that asks first, naming any work that is left undone, and then signs out. */
export function useSignOut(ask = confirm) {
  const { t } = useTranslation('account');
  return async () => {
    const sentences = [
      ...(await signOutWarnings()),
      !isOnline() && t('signOut.offline'),
      t('signOut.message'),
    ];
    const agreed = await ask({
      icon: 'logout',
      title: t('signOut.title'),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (agreed) await signOut();
  };
}
