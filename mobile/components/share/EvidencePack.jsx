import { AUDIENCES } from '@packaging-tracker/rules/documents/pack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confidentialNotes, useEvidencePack } from '../../hooks/useEvidencePack';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { Hero, List, Notice, QueryView, Screen } from '../common';
import { Button, Callout, Card, Text } from '../ui';
import Audience from './Audience';
import IndexLanguage from './IndexLanguage';
import PackEntry from './PackEntry';

const Summary = ({ pack, leftOut }) => {
  const { t } = useTranslation('pack');
  const format = useFormat();
  return (
    <>
      {leftOut > 0 && <Callout tone="warning" message={t('leftOut', { count: leftOut })} />}
      {pack.lackingCount > 0 && (
        <Callout tone="warning" message={t('lacking', { count: pack.lackingCount })} />
      )}
      {confidentialNotes(pack.confidential).map(({ name, ...note }) => (
        <Callout key={name} {...note} />
      ))}
      <Card
        variant="feature"
        icon="folder-zip-outline"
        title={t('documents', { count: pack.documentCount })}
        subtitle={t('size', { size: format.bytes(pack.bytes) })}
      >
        <Text color="secondary">{`${t('contents')} ${t('recorded')}`}</Text>
      </Card>
    </>
  );
};

/** Asks who a pack is for, and shows what it will hold and lack before it goes. */
const EvidencePack = ({ ids }) => {
  const { t, i18n } = useTranslation('pack');
  const [language, setLanguage] = useState(i18n.language);
  // The audience that gets least is the one from which a hurried tap does no harm.
  const [audience, setAudience] = useState('customer');
  const [chosen, setChosen] = useState(AUDIENCES.customer);
  const kinds = AUDIENCES[audience] ?? chosen;
  const online = useOnline();
  const { query, share, ...preview } = useEvidencePack(ids, kinds);
  const pack = online ? preview.pack : undefined;
  const hasKinds = kinds.length > 0;

  const header = pack && (
    <>
      <Audience value={audience} onChange={setAudience} chosen={chosen} onChoose={setChosen} />
      {hasKinds ? (
        <>
          <Summary pack={pack} leftOut={ids.length - pack.entries.length} />
          <IndexLanguage value={language} onChange={setLanguage} />
        </>
      ) : (
        <Callout tone="warning" message={t('audience.noKind')} />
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
        pack?.entries.length > 0 && (
          <Button
            icon="share-variant"
            title={t('share')}
            disabled={!hasKinds}
            onPress={() => share(language)}
          />
        )
      }
    >
      <List
        data={hasKinds ? pack?.entries : []}
        header={header}
        empty={empty}
        renderItem={({ item }) => <PackEntry {...item} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
};

export default EvidencePack;
