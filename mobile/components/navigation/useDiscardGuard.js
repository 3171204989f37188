import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '../../stores/confirm';

/** Asks before a screen with unsaved input is left. Call the result just before leaving on a save. */
export function useDiscardGuard(dirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
