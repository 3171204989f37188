import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useCacheState, useStorage } from '../../hooks/useOffline';
import { messageOf } from '../../hooks/useServerData';
import { useWorkspace } from '../../hooks/useWorkspace';
import { OPENED_BYTES_LIMIT } from '../../services/offline/space';
import { confirm } from '../../stores/confirm';
import { toast } from '../../stores/toast';
import { Hero, Screen } from '../common';
import { Button, Card, Column, DetailRow, Skeleton, Text } from '../ui';
import KeepProgress from './KeepProgress';
import KeptChoices from './KeptChoices';

const Storage = () => {
  const { t } = useTranslation('offline');
  const format = useFormat();
  const workspace = useWorkspace();
  const loaded = useCacheState((state) => state.loaded);
  const { kept, opened, clearOpened, clearAll } = useStorage();
  const usage = ({ count, bytes }) => t('storage.files', { count, size: format.bytes(bytes) });
  const total = format.bytes(kept.bytes + opened.bytes);

  const clearing = (name, clear) => async () => {
    const agreed = await confirm({
      icon: 'delete-outline',
      title: t(`${name}.title`),
      message: t(`${name}.message`),
      confirmLabel: t(`${name}.action`),
      destructive: true,
    });
    if (agreed) await clear().catch((error) => toast.error(messageOf(error)));
  };

  const header = <Hero back title={t('storage.title')} subtitle={workspace?.name} />;
  if (!loaded) {
    return (
      <Screen header={header}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Card variant="feature">
        <Column gap="xs">
          <Text variant="label" color="secondary" center>
            {t('storage.used')}
          </Text>
          <Text variant="display" color="brand" center>
            {total}
          </Text>
        </Column>
        <DetailRow label={t('kept')} value={usage(kept)} />
        <DetailRow label={t('storage.opened')} value={usage(opened)} />
        <Text variant="caption" color="secondary">
          {t('storage.eviction', { limit: format.bytes(OPENED_BYTES_LIMIT) })}
        </Text>
      </Card>
      <KeepProgress />
      <KeptChoices />
      <Text color="secondary" center>
        {t('storage.hint')}
      </Text>
      {opened.count > 0 && (
        <Button
          variant="secondary"
          title={t('clearOpened.action')}
          onPress={clearing('clearOpened', clearOpened)}
        />
      )}
      {kept.count > 0 && (
        <Button
          variant="destructive"
          title={t('clearAll.action')}
          onPress={clearing('clearAll', clearAll)}
        />
      )}
    </Screen>
  );
};

export default Storage;
