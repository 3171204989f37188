import { isExpiredDoc } from '@packaging-tracker/rules/documents/sharing';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { Chip } from '../ui';

const STANDINGS = {
  current: { tone: 'success', icon: 'check' },
  unconfirmed: { tone: 'warning', icon: 'cloud-off-outline' },
  changed: { tone: 'warning', icon: 'sync-alert' },
  expired: { tone: 'danger', icon: 'calendar-remove-outline' },
  draft: { tone: 'warning', icon: 'pencil-outline' },
  superseded: { tone: 'neutral', icon: 'history' },
  withdrawn: { tone: 'neutral', icon: 'cancel' },
};

/** A document is called current only while the server vouches for it. `query` is `useSku`'s. */
const Standing = ({ document, query: { data: sku, staleness, dataUpdatedAt }, style }) => {
  const { t } = useTranslation('documents');
  const when = useFormat().moment(dataUpdatedAt);
  const expired = isExpiredDoc(document, sku, useToday());
  const standing =
    (expired && 'expired') || (document.status === 'current' && staleness) || document.status;
  return (
    <Chip {...STANDINGS[standing]} label={t(`standing.${standing}`, { when })} style={style} />
  );
};

export default Standing;
