import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReloadOnReturn } from '../../hooks/useFreshWorkspace';
import { useLinkParam } from '../../hooks/useLinkParam';
import { usePortfolioSearch } from '../../hooks/usePortfolioSearch';
import { useSelection } from '../../hooks/useSelection';
import { activeFilters, NO_FILTER } from '../../services/portfolio/search';
import { Hero, LastSynced, List, Notice, QueryView, Screen } from '../common';
import KeepFilter from '../offline/KeepFilter';
import KeepProgress from '../offline/KeepProgress';
import { Button, Callout, IconButton, Row } from '../ui';
import ActiveFilters from './ActiveFilters';
import FilterSheet from './FilterSheet';
import NotShown from './NotShown';
import SelectionBar from './SelectionBar';
import SkuRow from './SkuRow';
import SkuSearch from './SkuSearch';

const SkuList = ({ openId, onOpen }) => {
  const { t } = useTranslation('portfolio');
  const { query, today, result, text, setText, fieldKey, filter, setFilter, clear } =
    usePortfolioSearch();
  const found = result.skus;
  const selection = useSelection();
  const [filtering, setFiltering] = useState(false);
  const list = useRef(null);
  useReloadOnReturn(query.refetch);
  useLinkParam('select', selection.start);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, filter]);

  const all = query.data?.skus;
  const filterCount = activeFilters(filter).length;
  const counted = found.length === all?.length ? 'count' : 'countFound';

  const hero = (
    <Hero
      alignStart
      title={t('common:tabs.portfolio')}
      subtitle={all && t(counted, { count: all.length, found: found.length })}
      right={
        <>
          {all?.length > 0 && (
            <IconButton
              variant="hero"
              icon={selection.ids ? 'close' : 'checkbox-multiple-marked-outline'}
              label={t(selection.ids ? 'select.stop' : 'select.start')}
              onPress={selection.ids ? selection.stop : selection.start}
            />
          )}
          <IconButton
            variant="hero"
            icon="barcode-scan"
            label={t('scan')}
            onPress={() => router.push('/scan')}
          />
        </>
      }
    >
      <Row>
        <SkuSearch key={fieldKey} onSearch={setText} />
        <IconButton
          variant="hero"
          icon="tune-variant"
          label={filterCount ? t('filter.active', { count: filterCount }) : t('filter.title')}
          count={filterCount}
          onPress={() => setFiltering(true)}
        />
      </Row>
    </Hero>
  );

  const nothing = all?.length ? (
    <Notice icon="magnify" tone="neutral" title={t('noMatch.title')} message={t('noMatch.message')}>
      <Button variant="secondary" title={t('noMatch.clear')} onPress={clear} />
    </Notice>
  ) : (
    <Notice icon="package-variant" title={t('empty')} />
  );

  return (
    <Screen
      scroll={false}
      header={hero}
      footer={
        selection.ids && all && <SelectionBar selection={selection} all={all} found={found} />
      }
    >
      <List
        ref={list}
        data={found}
        onRefresh={query.refetch}
        header={
          <>
            <ActiveFilters filter={filter} onChange={setFilter} />
            {selection.ids && !text && <Callout message={t('listed.tip')} />}
            <NotShown {...result} onClearFilter={() => setFilter(NO_FILTER)} />
            <KeepFilter filter={filter} entries={query.data?.entries} today={today} />
            <KeepProgress quiet />
            <LastSynced query={query} />
          </>
        }
        empty={
          <QueryView query={query} rows={5}>
            {() => result.hidden.length === 0 && nothing}
          </QueryView>
        }
        renderItem={({ item }) => (
          <SkuRow
            sku={item}
            today={today}
            search={text}
            open={item.id === openId}
            ticked={selection.ids?.has(item.id)}
            onPress={selection.ids ? selection.toggle : onOpen}
            onLongPress={selection.toggle}
          />
        )}
      />
      <FilterSheet
        visible={filtering}
        filter={filter}
        markets={query.data?.markets ?? []}
        count={found.length}
        onChange={setFilter}
        onClose={() => setFiltering(false)}
      />
    </Screen>
  );
};

export default SkuList;
