import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvidencePack } from '../../hooks/useEvidencePack';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { Hero, List, Notice, QueryView, Screen } from '../common';
import { Button, Callout, Card, Text } from '../ui';
import IndexLanguage from './IndexLanguage';
import PackEntry from './PackEntry';

/** Shows what a pack will hold and lack before it goes. */
const EvidencePack = ({ ids }) => {
  const { t, i18n } = useTranslation('pack');
  const [language, setLanguage] = useState(i18n.language);
  const format = useFormat();
  const online = useOnline();
  const { query, share } = useEvidencePack(ids);
  const pack = online ? query.data : undefined;
  const leftOut = ids.length - pack?.skus.length;

  const summary = pack && (
    <>
      <Card
        variant="feature"
        icon="folder-zip-outline"
        title={t('documents', { count: pack.documentCount })}
        subtitle={t('size', { size: format.bytes(pack.bytes) })}
      >
        <Text color="secondary">{t('contents')}</Text>
      </Card>
      <IndexLanguage value={language} onChange={setLanguage} />
      {leftOut > 0 && <Callout tone="warning" message={t('leftOut', { count: leftOut })} />}
      {pack.lackingCount > 0 && (
        <Callout tone="warning" message={t('lacking', { count: pack.lackingCount })} />
      )}
      {pack.confidential && (
        <Callout icon="lock-outline" message={t('share:warnings.confidential')} />
      )}
    </>
  );
  const empty = online ? (
    <QueryView query={query} />
  ) : (
    <Notice
      icon="cloud-off-outline"
      tone="neutral"
      title={t('common:offline.title')}
      message={t('offline')}
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <Hero back title={t('title')} subtitle={t('portfolio:count', { count: ids.length })} />
      }
      footer={
        pack?.skus.length > 0 && (
          <Button icon="share-variant" title={t('share')} onPress={() => share(language)} />
        )
      }
    >
      <List
        data={pack?.skus}
        header={summary}
        empty={empty}
        renderItem={({ item }) => <PackEntry {...item} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
};

export default EvidencePack;
