import { useTranslation } from 'react-i18next';

import { useHistory } from '../../hooks/useDocuments';
import { LastSynced, Notice, QueryView } from '../common';
import { Button, Card, Column } from '../ui';
import HistoryEvent from './HistoryEvent';

const HistoryTab = ({ sku }) => {
  const { t } = useTranslation('history');
  const query = useHistory(sku.id);
  return (
    <Column>
      <QueryView query={query} empty={<Notice icon="history" tone="neutral" title={t('empty')} />}>
        {(events) => (
          <Card>
            <Column gap={null} role="list">
              {events.map((event, index) => (
                <HistoryEvent
                  key={event.id}
                  event={event}
                  sku={sku}
                  last={index === events.length - 1}
                />
              ))}
            </Column>
            {query.hasNextPage && (
              <Button
                variant="quiet"
                size="small"
                title={t('earlier')}
                busy={query.isFetchingNextPage}
                onPress={query.loadMore}
              />
            )}
          </Card>
        )}
      </QueryView>
      {query.error && <LastSynced query={query} />}
    </Column>
  );
};

export default HistoryTab;
