import { matchKey } from '@packaging-tracker/rules/codes';
import { newId } from '../../platform/ids.js';
import { isEmpty, mergeValues } from './merge-values.js';
import { planComponents } from './plan-components.js';

const SKU_DEFAULTS = {
  name: null,
  grade: null,
  markets: [],
  docState: 'missing',
  docValidUntil: null,
  gtins: [],
  qrPayload: null,
  foodContact: null,
};

/**
 * Works out what a record changes in a stored SKU, and adds the rows to write to `batch`. Gives
 * `{ code, isNew, changes, components }`, or null when nothing differs.
 */
export function planSku(change, record, before, batch) {
  const id = before?.id ?? newId();
  const code = before?.code ?? record.code;
  const qrPayload = record.qrPayload === code ? null : record.qrPayload;
  const { values, changes } = mergeValues(SKU_DEFAULTS, before, { ...record, qrPayload });
  const components =
    record.components && planComponents(change, { id, code }, record.components, batch);
  if (before && isEmpty(changes) && !components) return null;

  change.touch([id]);
  if (!before) change.record(id, 'sku_created');
  if (before && !isEmpty(changes)) change.record(id, 'sku_changed', { changes });
  if (before && components) change.record(id, 'components_changed', components);
  const { workspaceId, revision, now: updatedAt } = change;
  if (changes.gtins) {
    if (before) batch.staleGtinSkuIds.push(id);
    batch.gtins.push(...values.gtins.map((gtin) => ({ skuId: id, gtin, workspaceId })));
  }
  batch.skus.push(
    Object.assign(values, {
      id,
      workspaceId,
      code,
      codeKey: matchKey(code),
      markets: JSON.stringify(values.markets),
      gtins: JSON.stringify(values.gtins),
      foodContact: values.foodContact === null ? null : Number(values.foodContact),
      revision,
      updatedAt,
    }),
  );
  return { code, isNew: !before, changes, components };
}
