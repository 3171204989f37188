import { useTranslation } from 'react-i18next';

import { LastSynced } from '../common';
import { Chip } from '../ui';

/** Stored reports show at once, but don't pass for current until the server has answered. */
const Freshness = ({ query }) => {
  const { t } = useTranslation('reports');
  if (!query.isFetching) return <LastSynced query={query} />;
  return (
    <Chip
      tone="info"
      icon="sync"
      label={t(query.data ? 'checking' : 'making')}
      style={{ alignSelf: 'center' }}
    />
  );
};

export default Freshness;
