import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useNextStep';
import { useRequestList } from '../../hooks/useRequestList';
import { useMayAsk } from '../../hooks/useRequests';
import { useSupplier, useSuppliers } from '../../hooks/useSuppliers';
import { Hero, LastSynced, List, Notice, QueryView, Screen } from '../common';
import RequestCard from '../requests/RequestCard';
import { Button, Callout, Segments, Text } from '../ui';
import CountChips from './CountChips';
import { canBeAsked } from './SupplierList';
import { PaperCard, PartCard } from './SupplierRecords';

const TABS = {
  parts: {
    icon: 'layers-outline',
    keyOf: ({ partKey }) => partKey,
    draw: (part, today) => <PartCard part={part} today={today} />,
  },
  requests: { icon: 'email-fast-outline', draw: (request) => <RequestCard request={request} /> },
  evidence: {
    icon: 'flask-outline',
    draw: (paper, today) => <PaperCard paper={paper} today={today} />,
  },
};

const SupplierDetail = ({ id }) => {
  const { t } = useTranslation('suppliers');
  const today = useToday();
  const mayAsk = useMayAsk();
  const [tab, setTab] = useState('parts');
  const detail = useSupplier(id);
  const list = useSuppliers();
  const requests = useRequestList({ supplierId: id });

  // The list's row shows at once, and offline, and may be the newer of the two.
  const listed = list.data?.find((each) => each.id === id);
  const isGone = detail.error?.status === 404;
  const newer = list.dataUpdatedAt > detail.dataUpdatedAt && listed;
  const supplier = isGone ? undefined : newer || detail.data;
  const query = tab === 'requests' && !isGone ? requests : { ...detail, data: detail.data?.[tab] };
  const { icon, keyOf, draw } = TABS[tab];
  const cutShort = tab !== 'requests' && detail.data?.partCount > detail.data?.parts.length;

  const ask = mayAsk && supplier && canBeAsked(supplier) && (
    <Button
      icon="email-fast-outline"
      title={t('askForEverything')}
      onPress={() => router.push({ pathname: '/suppliers/ask', params: { supplier: id } })}
    />
  );

  return (
    <Screen
      scroll={false}
      footer={ask}
      header={<Hero back title={supplier?.name ?? t('requests:detail.supplier')} />}
    >
      <List
        data={isGone ? [] : query.data}
        {...(keyOf && { keyExtractor: keyOf })}
        getItemType={() => tab}
        renderItem={({ item }) => draw(item, today)}
        onRefresh={() => Promise.all([detail.refetch(), requests.refetch()])}
        header={
          supplier && (
            <>
              {supplier.contactEmail ? (
                <Text color="secondary" selectable>
                  {supplier.contactEmail}
                </Text>
              ) : (
                <Callout tone="warning" message={t('noAddress', { names: supplier.name })} />
              )}
              <CountChips supplier={supplier} />
              <Segments
                options={Object.keys(TABS).map((value) => ({ value, label: t(`tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
              />
              <LastSynced query={query} />
              {query.partial && <Callout tone="warning" message={t('requests:list.partial')} />}
              {cutShort && (
                <Callout
                  message={t('cutShort', {
                    shown: detail.data.parts.length,
                    total: detail.data.partCount,
                  })}
                />
              )}
            </>
          )
        }
        empty={
          <QueryView query={query}>
            {() => <Notice icon={icon} tone="neutral" title={t(`none.${tab}`)} />}
          </QueryView>
        }
      />
    </Screen>
  );
};

export default SupplierDetail;
