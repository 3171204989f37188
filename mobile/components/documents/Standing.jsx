import { documentStanding } from '@packaging-tracker/rules/evidence/standing';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { Chip } from '../ui';

const STANDINGS = {
  current: { tone: 'success', icon: 'check' },
  unconfirmed: { tone: 'warning', icon: 'cloud-off-outline' },
  changed: { tone: 'warning', icon: 'sync-alert' },
  other_material: { tone: 'warning', icon: 'help-circle-outline' },
  expired: { tone: 'danger', icon: 'calendar-remove-outline' },
  not_issued: { tone: 'warning', icon: 'file-alert-outline' },
  draft: { tone: 'warning', icon: 'pencil-outline' },
  superseded: { tone: 'neutral', icon: 'history' },
  withdrawn: { tone: 'neutral', icon: 'cancel' },
};

export const StandingChip = ({ standing, when, style }) => {
  const { t } = useTranslation('documents');
  return (
    <Chip {...STANDINGS[standing]} label={t(`standing.${standing}`, { when })} style={style} />
  );
};

/** A document is called current only if the server has lately confirmed it. `query` is `useSku`'s. */
const Standing = ({ document, query: { data: sku, staleness, dataUpdatedAt }, style }) => {
  const when = useFormat().moment(dataUpdatedAt);
  const standing = documentStanding(document, sku, useToday());
  const caveat = (document.unconfirmed && document.partKey && 'other_material') || staleness;
  return (
    <StandingChip
      standing={(standing === 'current' && caveat) || standing}
      when={when}
      style={style}
    />
  );
};

export default Standing;
