import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useReminders } from '../../hooks/useReminders';
import { Hero, LastSynced, List, Notice, QueryView, Screen } from '../common';
import PermissionBanner from '../notifications/PermissionBanner';
import { Button, Card, Chip, Column, Icon, IconTile, Row, Text } from '../ui';
import ExactAlarmNote from './ExactAlarmNote';
import { leadLabel } from './leadTimes';
import LinkedRecord from './LinkedRecord';

const openForm = (id) => router.push({ pathname: '/reminder', params: id ? { id } : {} });

const ReminderRow = ({ reminder, past }) => {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const { id, title, fireAt, leadMinutes, skuCode, workspaceId, deadlineId } = reminder;
  return (
    <Card onPress={() => openForm(id)}>
      <Row gap="md">
        <IconTile icon={past ? 'history' : 'alarm'} tone={past ? 'neutral' : 'warning'} />
        <Column gap="xs" grow>
          <Text variant="label">{title}</Text>
          <Text color="secondary">{format.moment(fireAt)}</Text>
          <Row gap="xs" wrap>
            <Chip label={past ? t('past') : leadLabel(t, leadMinutes)} />
            <LinkedRecord skuCode={skuCode} workspaceId={workspaceId} deadlineId={deadlineId} />
          </Row>
        </Column>
        <Icon name="pencil-outline" size={20} />
      </Row>
    </Card>
  );
};

const Reminders = () => {
  const { t } = useTranslation('reminders');
  const query = useReminders();
  const online = useOnline();
  const now = useNow();

  const isPast = ({ fireAt }) => Date.parse(fireAt) <= now;
  const all = query.data ?? [];
  const ordered = [...all.filter((reminder) => !isPast(reminder)), ...all.filter(isPast).reverse()];
  const note = online ? Platform.OS === 'web' && t('browserNote') : t('offline');

  return (
    <Screen
      header={<Hero back title={t('title')} />}
      scroll={false}
      footer={
        <>
          {note ? (
            <Text variant="caption" color="secondary" center>
              {note}
            </Text>
          ) : null}
          <Button icon="plus" title={t('add')} disabled={!online} onPress={() => openForm()} />
        </>
      }
    >
      <List
        data={ordered}
        onRefresh={query.refetch}
        header={
          <>
            <LastSynced query={query} />
            <PermissionBanner message={t('blocked')} />
            {all.some((reminder) => !isPast(reminder)) && <ExactAlarmNote />}
          </>
        }
        empty={
          <QueryView
            query={query}
            empty={<Notice icon="alarm" title={t('empty.title')} message={t('empty.message')} />}
          />
        }
        renderItem={({ item }) => <ReminderRow reminder={item} past={isPast(item)} />}
      />
    </Screen>
  );
};

export default Reminders;
