import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useNextStep';
import { useChoices, useHeldRevision, useKeepOffline } from '../../hooks/useOffline';
import { coveredBy } from '../../services/offline/choices';
import { MenuRow, SwitchRow } from '../ui';
import { useProgressText } from './useProgressText';

/** `entry` is the SKU's place in the portfolio, by which a kept filter may cover it. */
const KeepSkuRow = ({ sku, entry }) => {
  const { t } = useTranslation('offline');
  const today = useToday();
  const { keep, stop, sizing } = useKeepOffline();
  const latest = Math.max(sku.revision, entry?.sku.revision ?? 0);
  const ready = useHeldRevision(sku.id) >= latest;
  const waiting = useProgressText();
  const covering = useChoices().filter(
    (choice) => coveredBy(choice, [entry ?? { sku }], today).length > 0,
  );
  const wider = covering.find(({ type }) => type !== 'skus');
  const row = { icon: 'cloud-download-outline', tone: 'info', title: t('keep') };

  if (wider) return <MenuRow {...row} subtitle={ready ? t(`keptWith.${wider.type}`) : waiting} />;

  const kept = covering.length > 0;
  const choice = { type: 'skus', ids: [sku.id] };
  return (
    <SwitchRow
      {...row}
      subtitle={!kept ? t('keepSku') : ready ? t('ready') : waiting}
      value={kept}
      disabled={sizing}
      onChange={(on) => (on ? keep(choice, [sku]) : stop(choice))}
    />
  );
};

export default KeepSkuRow;
