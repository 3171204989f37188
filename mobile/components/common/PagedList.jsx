import { useTranslation } from 'react-i18next';

import { messageOf } from '../../hooks/useServerData';
import { Button, Callout, Skeleton } from '../ui';
import LastSynced from './LastSynced';
import List from './List';
import QueryView from './QueryView';

/** A List for a query from `useWorkspacePages`: it loads the next page as the end comes near. */
const PagedList = ({ query, empty, ...props }) => {
  const { t } = useTranslation();
  const more = query.error ? (
    <Callout tone="warning" message={messageOf(query.error)}>
      <Button variant="secondary" size="small" title={t('retry')} onPress={query.loadMore} />
    </Callout>
  ) : (
    <Skeleton rows={1} />
  );
  return (
    <List
      data={query.data}
      header={<LastSynced query={query} />}
      empty={<QueryView query={query} empty={empty} />}
      footer={query.hasNextPage && more}
      onEndReached={query.loadMore}
      onRefresh={query.refetch}
      {...props}
    />
  );
};

export default PagedList;
