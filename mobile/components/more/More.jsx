import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSignOut, useUser } from '../../hooks/useAccount';
import { useWorkspace, useWorkspaces } from '../../hooks/useWorkspace';
import { Hero, Screen } from '../common';
import { Card, Chip, Column, IconTile, Menu, MenuRow, Row, Text } from '../ui';

const WORK = [
  { name: 'suppliers', href: '/suppliers', icon: 'truck-outline', tone: 'violet' },
  { name: 'requests', href: '/requests', icon: 'email-fast-outline', tone: 'warning' },
  { name: 'reports', href: '/reports', icon: 'file-chart-outline', tone: 'info' },
  { name: 'actionPlan', href: '/action-plan', icon: 'format-list-checks', tone: 'success' },
  { name: 'deadlines', href: '/deadlines', icon: 'calendar-month-outline', tone: 'violet' },
  { name: 'reminders', href: '/reminders', icon: 'alarm', tone: 'warning' },
];
const DEVICE = [
  { name: 'storage', href: '/storage', icon: 'tray-arrow-down', tone: 'info' },
  { name: 'settings', href: '/settings', icon: 'cog-outline', tone: 'neutral' },
];
const SWITCH = {
  name: 'workspaces',
  href: '/workspaces',
  icon: 'swap-horizontal',
  tone: 'success',
};

const More = () => {
  const { t } = useTranslation('account');
  const user = useUser();
  const workspace = useWorkspace();
  const canSwitch = useWorkspaces().data?.length > 1;
  const signOut = useSignOut();

  const link = ({ name, href, ...look }) => (
    <MenuRow
      key={name}
      title={t(`more.${name}.title`)}
      subtitle={t(`more.${name}.hint`)}
      label={t(`more.${name}.title`)}
      onPress={() => router.push(href)}
      {...look}
    />
  );

  return (
    <Screen header={<Hero title={t('common:tabs.more')} />}>
      <Card>
        <Row gap="lg">
          <IconTile icon="account" size={58} round />
          <Column gap="xs" grow>
            <Text variant="heading">{user.displayName}</Text>
            <Text color="secondary">{user.email}</Text>
            <Row gap="xs" wrap>
              <Chip icon="domain" label={workspace.name} />
              <Chip tone="success" label={t(`common:roles.${workspace.role}`)} />
            </Row>
          </Column>
        </Row>
      </Card>
      <Menu>{WORK.map(link)}</Menu>
      <Menu>
        {DEVICE.map(link)}
        {canSwitch && link(SWITCH)}
        <MenuRow icon="logout" tone="danger" title={t('signOut.action')} onPress={signOut} />
      </Menu>
    </Screen>
  );
};

export default More;
