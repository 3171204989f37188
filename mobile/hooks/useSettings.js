import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { accounts } from '../services/api/accounts';
import { push } from '../services/device/push';
import { chooseLanguage } from '../services/language';
import { switchLock } from '../services/lock';
import { changeSettings } from '../services/settings';
import { useSettingsStore } from '../stores/settings';
import { toast } from '../stores/toast';
import { askPermission } from './usePush';
import { messageOf } from './useServerData';

const LOCK_PROBLEMS = {
  failed: 'lock.failed',
  unavailable: Platform.OS === 'web' ? 'lock.unavailableInBrowser' : 'lock.unavailable',
};

// The choice holds on the device whether or not the account's record hears of it.
const noteOnAccount = (changes) => accounts.changeUser(changes).catch(() => {});

const showingFailure = (change) => (value) =>
  change(value).catch((error) => toast.error(messageOf(error)));

export function useSettings() {
  const { t } = useTranslation('settings');
  return {
    ...useSettingsStore(),

    setLock: showingFailure(async (enabled) => {
      const outcome = await switchLock(enabled);
      if (outcome === 'passed') noteOnAccount({ biometricsEnabled: enabled });
      else if (LOCK_PROBLEMS[outcome]) toast.error(t(LOCK_PROBLEMS[outcome]));
    }),

    setPush: showingFailure(async (pushEnabled) => {
      await changeSettings({ pushEnabled });
      if (pushEnabled) await askPermission();
    }),

    setLanguage: showingFailure(chooseLanguage),

    testPush: showingFailure(async () =>
      push.emit({
        title: t('push.testTitle'),
        body: t('push.testBody'),
        target: { targetType: 'notifications' },
      }),
    ),
  };
}
