import { ringTimes } from '@packaging-tracker/rules/reminders';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { reminders } from '../services/api/reminders';
import { push } from '../services/device/push';
import { keys } from '../services/keys';
import { queryClient } from '../services/queries';
import { userKey } from '../services/scope';
import { toast } from '../stores/toast';
import { useFormat } from './useFormat';
import { usePermission } from './usePush';
import { useServerAction, useUserQuery } from './useServerData';

// A browser rings from a tab that is out of sight too.
const FOLLOWING = { refetchInterval: 60_000, refetchIntervalInBackground: true };

export const useReminders = (options) => useUserQuery(keys.reminders, reminders.list, options);

/** The device's schedule follows the stored list, which must change even if its reload fails. */
const replaceStored = (id, ...replacement) =>
  queryClient.setQueryData(userKey(...keys.reminders), (list) =>
    list
      ?.filter((reminder) => reminder.id !== id)
      .concat(replacement)
      .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt)),
  );

/** Changes `reminder`, or adds one under an id of its own, so that saving again makes no second. */
export function useSaveReminder(reminder) {
  const [newId] = useState(randomUUID);
  return useServerAction(
    (fields) =>
      reminder ? reminders.change(reminder.id, fields) : reminders.add({ id: newId, ...fields }),
    { reloads: [keys.reminders], onSuccess: (saved) => replaceStored(saved.id, saved) },
  );
}

export const useDeleteReminder = () =>
  useServerAction(reminders.remove, {
    reloads: [keys.reminders],
    onSuccess: (reply, id) => replaceStored(id),
  });

function targetOf({ skuId, workspaceId, deadlineId }) {
  if (skuId) return { targetType: 'sku', targetId: skuId, workspaceId };
  return deadlineId
    ? { targetType: 'deadline', targetId: deadlineId }
    : { targetType: 'reminders' };
}

/** Keeps the device's schedule equal to the server's list, and tops it up whenever the app is back. */
export function useReminderSchedule() {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const permission = usePermission();
  const { data } = useReminders(FOLLOWING);

  useEffect(() => {
    if (!data) return undefined;
    const rings = data.flatMap((reminder) => {
      const body = t('ring', { when: format.moment(reminder.fireAt) });
      const message = { title: reminder.title, body, target: targetOf(reminder) };
      return ringTimes(reminder).map((at) => ({ ...message, id: `${reminder.id}@${at}`, at }));
    });
    const schedule = () => push.schedule(rings).catch(() => toast.error(t('notScheduled')));
    schedule();
    const returns = AppState.addEventListener(
      'change',
      (state) => state === 'active' && schedule(),
    );
    return () => returns?.remove();
  }, [data, permission, format, t]);
}
