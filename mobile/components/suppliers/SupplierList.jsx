import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReloadOnReturn } from '../../hooks/useFreshWorkspace';
import { useToday } from '../../hooks/useNextStep';
import { useMayAsk } from '../../hooks/useRequests';
import { shareOverview, useFoundSuppliers, useSuppliers } from '../../hooks/useSuppliers';
import { space } from '../../styles';
import { Hero, LastSynced, List, Notice, QueryView, Screen } from '../common';
import AskEverythingButton from '../steps/AskEverythingButton';
import { Button, Card, Column, Icon, IconButton, Row, SearchField, Tappable, Text } from '../ui';
import CountChips from './CountChips';

export const canBeAsked = ({ askableCount, contactEmail }) =>
  askableCount > 0 && Boolean(contactEmail);

const SupplierCard = ({ supplier }) => {
  const { t } = useTranslation('suppliers');
  const { id, name, contactEmail, askableCount } = supplier;
  return (
    <Card testID="supplier">
      <Tappable style={{ gap: space.sm }} onPress={() => router.push(`/suppliers/${id}`)}>
        <Row>
          <Column gap={null} grow>
            <Text variant="label">{name}</Text>
            {contactEmail && <Text color="secondary">{contactEmail}</Text>}
          </Column>
          <Icon name="chevron-right" />
        </Row>
        <CountChips supplier={supplier} />
      </Tappable>
      {canBeAsked(supplier) && (
        <AskEverythingButton
          key={id}
          variant="secondary"
          size="small"
          title={t('askForEverything')}
          supplier={{ id, name, unaskedCount: askableCount }}
        />
      )}
    </Card>
  );
};

const SupplierRow = memo(SupplierCard);
const renderSupplier = ({ item }) => <SupplierRow supplier={item} />;

const SupplierList = () => {
  const { t } = useTranslation('suppliers');
  const query = useSuppliers();
  const today = useToday();
  const [search, setSearch] = useState('');
  const found = useFoundSuppliers(query.data, search);
  const owing = query.data?.some(({ askableCount }) => askableCount > 0);
  useReloadOnReturn(query.refetch);

  const share = query.data?.length > 0 && (
    <IconButton
      variant="hero"
      icon="share-variant-outline"
      label={t('shareOverview')}
      onPress={() => shareOverview(today)}
    />
  );
  const askEveryone = useMayAsk() && owing && (
    <Button
      icon="email-multiple-outline"
      title={t('askEveryone')}
      onPress={() => router.push('/suppliers/ask')}
    />
  );

  return (
    <Screen
      scroll={false}
      footer={askEveryone}
      header={
        <Hero back title={t('title')} right={share}>
          <SearchField
            label={t('requests:suppliers.search')}
            value={search}
            onChangeText={setSearch}
          />
        </Hero>
      }
    >
      <List
        data={found}
        renderItem={renderSupplier}
        onRefresh={query.refetch}
        header={
          <>
            <LastSynced query={query} />
            {found?.length > 0 && (
              <Text variant="caption" color="secondary">
                {t('countsAre')}
              </Text>
            )}
          </>
        }
        empty={
          <QueryView query={query}>
            {() => <Notice icon="truck-outline" title={t('requests:suppliers.none')} />}
          </QueryView>
        }
      />
    </Screen>
  );
};

export default SupplierList;
