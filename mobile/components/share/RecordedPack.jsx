import { useTranslation } from 'react-i18next';

import { describeKinds } from '../../hooks/useEvidencePack';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { shareRecordedPack, usePack } from '../../hooks/useSharing';
import { Hero, LastSynced, List, QueryView, Screen } from '../common';
import { Button, Callout, Card, DetailRow } from '../ui';
import RecordedSku from './RecordedSku';

const hasChanged = ({ changes }) => changes.length > 0;

const Summary = ({ pack, query }) => {
  const { t } = useTranslation('pack');
  const format = useFormat();
  const changedCount = pack.skus.filter(hasChanged).length;
  const isConfirmed = useOnline() && query.isFetchedAfterMount && !query.error;
  return (
    <>
      <Card
        variant="feature"
        icon="folder-zip-outline"
        title={t('records.handedOut', { when: format.moment(pack.createdAt) })}
        subtitle={pack.fileName}
      >
        <DetailRow
          label={t('records.by')}
          value={pack.createdBy?.name ?? t('records.deletedAuthor')}
        />
        <DetailRow label={t('records.kinds')} value={describeKinds(pack.kinds)} />
        <DetailRow
          label={t('records.size')}
          value={`${t('documents', { count: pack.documentCount })} · ${format.bytes(pack.bytes)}`}
        />
      </Card>
      {changedCount > 0 && (
        <Callout tone="warning" message={t('records.changed', { count: changedCount })} />
      )}
      {pack.erasedCount > 0 && <Callout tone="warning" message={t('records.erasedNote')} />}
      {changedCount + pack.erasedCount === 0 && isConfirmed && (
        <Callout message={t('records.unchanged')} />
      )}
      <LastSynced query={query} />
    </>
  );
};

/** A pack as it was handed out, and what has changed since. */
const RecordedPack = ({ id }) => {
  const { t } = useTranslation('pack');
  const online = useOnline();
  const query = usePack(id);
  const pack = query.error?.status === 404 ? undefined : query.data;
  const skus = pack && [...pack.skus].sort((a, b) => hasChanged(b) - hasChanged(a));
  return (
    <Screen
      scroll={false}
      header={
        <Hero
          back
          title={t('title')}
          subtitle={pack && t('portfolio:count', { count: pack.skuCount })}
        />
      }
      footer={
        pack && (
          <Button
            icon="share-variant"
            title={t(online ? 'records.again' : 'records.againOffline')}
            disabled={!online}
            onPress={() => shareRecordedPack(id)}
          />
        )
      }
    >
      <List
        data={skus}
        header={pack && <Summary pack={pack} query={query} />}
        empty={<QueryView query={query} />}
        renderItem={({ item }) => <RecordedSku {...item} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
};

export default RecordedPack;
