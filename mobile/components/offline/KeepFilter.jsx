import { useTranslation } from 'react-i18next';

import { useChoices, useKeepOffline } from '../../hooks/useOffline';
import { choiceKey, coveredBy } from '../../services/offline/choices';
import { activeFilters } from '../../services/portfolio/search';
import { Button, Chip } from '../ui';

const CENTERED = { alignSelf: 'center' };

/** Offers to keep whatever matches the portfolio's filter, now and later. */
const KeepFilter = ({ filter, entries, today }) => {
  const { t } = useTranslation('offline');
  const { keep, sizing } = useKeepOffline();
  const choice = { type: 'filter', filter };
  const kept = useChoices().some(
    (other) => other.type === 'workspace' || choiceKey(other) === choiceKey(choice),
  );
  if (!entries || activeFilters(filter).length === 0) return null;
  if (kept) return <Chip tone="info" icon="cellphone-check" label={t('kept')} style={CENTERED} />;
  return (
    <Button
      variant="quiet"
      size="small"
      icon="cloud-download-outline"
      title={t('keepFilter')}
      busy={sizing}
      style={CENTERED}
      onPress={() => keep(choice, coveredBy(choice, entries, today))}
    />
  );
};

export default KeepFilter;
