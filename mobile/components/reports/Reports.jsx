import { fold, searchWordsOf } from '@packaging-tracker/rules/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReports } from '../../hooks/useReports';
import { Hero, List, Notice, QueryView, Screen } from '../common';
import SharingMenu from '../share/SharingMenu';
import { SearchField } from '../ui';
import Freshness from './Freshness';
import ReportCard from './ReportCard';

const SEARCHABLE_FROM = 6;

const Reports = () => {
  const { t } = useTranslation('reports');
  const query = useReports();
  const [text, setText] = useState('');
  const words = searchWordsOf(text);
  const found = query.data?.filter(({ title, market }) =>
    words.every((word) => fold(`${title} ${market ?? ''}`).includes(word)),
  );
  const hero = (
    <Hero back title={t('title')}>
      {(text !== '' || query.data?.length >= SEARCHABLE_FROM) && (
        <SearchField label={t('search')} value={text} onChangeText={setText} />
      )}
    </Hero>
  );
  return (
    <Screen scroll={false} header={hero}>
      <List
        data={found}
        keyExtractor={({ market }) => market ?? 'baseline'}
        renderItem={({ item }) => <ReportCard report={item} />}
        header={
          <>
            {text === '' && <SharingMenu />}
            <Freshness query={query} />
          </>
        }
        empty={
          <QueryView query={query}>
            {() => <Notice icon="magnify" tone="neutral" title={t('noMatch')} />}
          </QueryView>
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
};

export default Reports;
