import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useReloadOnReturn } from '../../hooks/useFreshWorkspace';
import { useLinkParam } from '../../hooks/useLinkParam';
import { useRequestList } from '../../hooks/useRequestList';
import { reload } from '../../hooks/useServerData';
import { keys } from '../../services/keys';
import { makeStyles } from '../../styles';
import { routeFor } from '../../utils/targets';
import { Hero, LastSynced, List, Notice, QueryView, Screen } from '../common';
import { Button, Callout, SearchField, Segments } from '../ui';
import RequestCard from './RequestCard';

const CLOSED_STATES = ['answered', 'expired', 'cancelled'];

// The states scroll sideways on a narrow screen, right up to its edges.
const useStyles = makeStyles(({ space }) => ({
  strip: { marginHorizontal: -space.lg },
  inset: { flexGrow: 1, paddingHorizontal: space.lg },
  oneRow: { flexGrow: 1, flexWrap: 'nowrap' },
}));

const reloadList = () => reload(keys.requestList);
const renderRequest = ({ item }) => <RequestCard request={item} />;

const RequestList = () => {
  const { t } = useTranslation('requests');
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const [segment, setSegment] = useState('all');
  const query = useRequestList({ state: segment === 'all' ? null : segment, search });
  useLinkParam('show', setSegment);
  useReloadOnReturn(reloadList);

  const segments = [
    ...['all', 'open'].map((value) => ({ value, label: t(`list.${value}`) })),
    { value: 'review', label: t('marks.pending') },
    ...CLOSED_STATES.map((value) => ({ value, label: t(`states.${value}`) })),
  ];
  const empty =
    search || segment !== 'all' ? (
      <Notice
        icon="email-search-outline"
        tone="neutral"
        title={t('list.noMatch.title')}
        message={t('list.noMatch.message')}
      />
    ) : (
      <Notice
        icon="email-fast-outline"
        title={t('list.empty.title')}
        message={t('list.empty.message')}
      >
        <Button
          variant="secondary"
          title={t('list.empty.action')}
          onPress={() =>
            router.navigate(routeFor({ targetType: 'portfolio', targetId: 'has-gaps' }))
          }
        />
      </Notice>
    );

  return (
    <Screen
      scroll={false}
      header={
        <Hero back title={t('title')}>
          <SearchField
            label={t('list.search')}
            value={search}
            onChangeText={setSearch}
            maxLength={200}
          />
        </Hero>
      }
    >
      <List
        data={query.data}
        onRefresh={query.refetch}
        renderItem={renderRequest}
        empty={<QueryView query={query} empty={empty} />}
        header={
          <>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.strip}
              contentContainerStyle={styles.inset}
            >
              <Segments
                options={segments}
                value={segment}
                onChange={setSegment}
                style={styles.oneRow}
              />
            </ScrollView>
            <LastSynced query={query} />
            {query.partial && <Callout tone="warning" message={t('list.partial')} />}
          </>
        }
      />
    </Screen>
  );
};

export default RequestList;
