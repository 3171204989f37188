import { LANGUAGE_NAMES } from '@packaging-tracker/rules/languages';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSignOut, useUser } from '../../hooks/useAccount';
import { usePermission } from '../../hooks/usePush';
import { openAccountPage, publisherLinks, useServer } from '../../hooks/useServer';
import { useSettings } from '../../hooks/useSettings';
import { useLiveActivity } from '../../hooks/useWidgets';
import { useWorkspace, useWorkspaces } from '../../hooks/useWorkspace';
import { Hero, Screen } from '../common';
import PermissionBanner from '../notifications/PermissionBanner';
import { Icon, Menu, MenuRow, SwitchRow } from '../ui';

const LINK_ICONS = { privacy: 'shield-account-outline', support: 'lifebuoy' };
const OUTSIDE = { role: 'link', tone: 'neutral', right: <Icon name="open-in-new" size={20} /> };

const Settings = () => {
  const { t, i18n } = useTranslation('settings');
  const { lockEnabled, pushEnabled, setLock, setPush, testPush } = useSettings();
  const allowed = usePermission() === 'granted';
  const startLiveActivity = useLiveActivity();
  const workspace = useWorkspace();
  const canSwitch = useWorkspaces().data.length > 1;
  const user = useUser();
  const { host } = useServer();
  const signOut = useSignOut();

  return (
    <Screen header={<Hero back title={t('title')} subtitle={user.email} />}>
      <Menu>
        <SwitchRow
          icon="fingerprint"
          title={t('lock.title')}
          subtitle={t('lock.subtitle')}
          value={lockEnabled}
          onChange={setLock}
        />
        <MenuRow
          icon="translate"
          tone="info"
          title={t('language')}
          subtitle={LANGUAGE_NAMES[i18n.language]}
          onPress={() => router.push('/language')}
        />
      </Menu>
      <Menu>
        <SwitchRow
          icon="bell-outline"
          tone="warning"
          title={t('push.title')}
          subtitle={t('push.subtitle')}
          value={pushEnabled}
          onChange={setPush}
        />
        {pushEnabled && allowed && (
          <MenuRow
            icon="bell-ring-outline"
            tone="warning"
            title={t('push.test')}
            onPress={testPush}
          />
        )}
        {startLiveActivity && (
          <MenuRow
            icon="calendar-clock-outline"
            tone="violet"
            title={t('liveActivity.title')}
            subtitle={t('liveActivity.subtitle')}
            onPress={startLiveActivity}
          />
        )}
      </Menu>
      {pushEnabled && <PermissionBanner message={t('push.blocked')} />}
      <Menu>
        <MenuRow
          {...OUTSIDE}
          icon="account-key-outline"
          title={t('account:links.account')}
          subtitle={host}
          onPress={() => openAccountPage('account')}
        />
        {publisherLinks.map(({ name, open }) => (
          <MenuRow
            {...OUTSIDE}
            key={name}
            icon={LINK_ICONS[name]}
            title={t(`account:links.${name}`)}
            onPress={open}
          />
        ))}
      </Menu>
      <Menu>
        <MenuRow
          icon="domain"
          title={t(canSwitch ? 'account:more.workspaces.title' : 'workspace')}
          subtitle={workspace.name}
          onPress={canSwitch ? () => router.push('/workspaces') : undefined}
        />
        <MenuRow icon="logout" tone="danger" title={t('signOut')} onPress={signOut} />
      </Menu>
    </Screen>
  );
};

export default Settings;
