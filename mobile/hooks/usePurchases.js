import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { buyCourse, loadOffer, restoreCourses } from '../services/academy/purchases';
import { keys } from '../services/keys';
import { userKey } from '../services/scope';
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

/** What each user has paid for since launch, so that Buy is not offered for it again. */
const usePaidStore = create(() => ({}));

/** `start` does nothing while a purchase runs, and `paid` is true from the moment that it is paid. */
export function useBuy(offer, productId) {
  const { t } = useTranslation('academy');
  const running = useRef(false);
  const paidKey = userKey(productId).join();
  const paid = usePaidStore((paidFor) => paidKey in paidFor);
  const onPaid = () => usePaidStore.setState({ [paidKey]: true });
  const { mutate, isPending, error } = useServerAction(() => buyCourse(offer, productId, onPaid), {
    async onSuccess(bought) {
      if (!bought) return toast.info(t('buy.cancelled'));
      await reload(keys.courses);
      return toast.success(t('buy.unlocked'));
    },
  });
  // A second tap can come before the button has been drawn as busy.
  const start = () => {
    if (running.current) return;
    running.current = true;
    mutate(undefined, { onSettled: () => (running.current = false) });
  };
  return { start, paid, busy: isPending, error };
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
