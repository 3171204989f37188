import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeKinds } from '../../hooks/useEvidencePack';
import { useFormat } from '../../hooks/useFormat';
import { usePacks } from '../../hooks/useSharing';
import { Hero, Notice, PagedList, Screen } from '../common';
import { Button, Card, Chip, Icon, Row, Text } from '../ui';
import { choosePackSkus } from './SharingMenu';

const PackCard = ({ id, createdAt, createdBy, kinds, skuCount, firstSkuCodes, documentCount }) => {
  const { t } = useTranslation('pack');
  const codes = [...firstSkuCodes, ...(skuCount > firstSkuCodes.length ? ['…'] : [])];
  return (
    <Card
      testID="pack"
      icon="folder-zip-outline"
      title={useFormat().moment(createdAt)}
      subtitle={createdBy?.name ?? t('records.deletedAuthor')}
      right={<Icon name="chevron-right" />}
      onPress={() => router.push(`/packs/${id}`)}
    >
      <Text>{`${describeKinds(kinds)}: ${codes.join(', ')}`}</Text>
      <Row gap="xs" wrap>
        <Chip label={t('portfolio:count', { count: skuCount })} />
        <Chip label={t('documents', { count: documentCount })} />
      </Row>
    </Card>
  );
};

const Packs = () => {
  const { t } = useTranslation('pack');
  const empty = (
    <Notice icon="folder-zip-outline" title={t('records.empty')} message={t('records.emptyHint')}>
      <Button title={t('records.make')} onPress={choosePackSkus} />
    </Notice>
  );
  return (
    <Screen scroll={false} header={<Hero back title={t('records.title')} />}>
      <PagedList
        query={usePacks()}
        empty={empty}
        renderItem={({ item }) => <PackCard {...item} />}
      />
    </Screen>
  );
};

export default Packs;
