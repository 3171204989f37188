import { useTranslation } from 'react-i18next';

import { buyCourse, loadOffer, restoreCourses } from '../services/academy/purchases';
import { keys } from '../services/keys';
import { toast } from '../stores/toast';
import { useCourses } from './useAcademy';
import { messageOf, reload, useServerAction, useUserQuery } from './useServerData';

const productIdsOf = (courses) => courses.flatMap(({ productId }) => productId ?? []);

/** Prices are the store's to change, so they are never kept on the device. */
export function useOffer() {
  const productIds = useCourses(productIdsOf).data;
  const options = { persist: false, enabled: Boolean(productIds) };
  return useUserQuery(keys.offer, () => loadOffer(productIds), options);
}

export function useBuy(offer, productId) {
  const { t } = useTranslation('academy');
  return useServerAction(() => buyCourse(offer, productId), {
    async onSuccess(bought) {
      if (!bought) return toast.info(t('buy.cancelled'));
      await reload(keys.courses);
      return toast.success(t('buy.unlocked'));
    },
  });
}

export function useRestore(offer) {
  const { t } = useTranslation('academy');
  return useServerAction(() => restoreCourses(offer), {
    reloads: [keys.courses],
    onSuccess: (count) =>
      count > 0 ? toast.success(t('restore.done', { count })) : toast.info(t('restore.none')),
    onError: (error) => toast.error(messageOf(error)),
  });
}
