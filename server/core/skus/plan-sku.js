import { matchKey } from '@packaging-tracker/rules/codes';
import { termsAfterSheet } from '@packaging-tracker/rules/evidence/doc-terms';
import { extended } from '@packaging-tracker/rules/extended';
import { newId } from '../../platform/ids.js';
import { isCurrentDoc, termsInForce } from '../evidence/doc-terms.js';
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

const saidOfDoc = ({ docState, docValidUntil }) => ({
  docState: docState === null ? SKU_DEFAULTS.docState : docState,
  validUntil: docValidUntil,
});

/** Whether a record says anything else of the DoC than the stored SKU has. */
export function questionsDoc(record, sku) {
  const inForce = termsInForce(sku);
  return Object.entries(saidOfDoc(record)).some(
    ([name, said]) => said !== undefined && said !== inForce[name],
  );
}

/** The SKU's DoC columns after this record. An edit by hand is no sheet, and always holds. */
function planDoc(record, before, batch) {
  const said = saidOfDoc(record);
  const inForce = termsInForce(before ?? SKU_DEFAULTS);
  const sheet = before
    ? { docState: before.sheetDocState, validUntil: before.sheetValidUntil }
    : inForce;
  const current = batch.docs.get(before?.id)?.filter(isCurrentDoc) ?? [];
  const { remark, docState, validUntil } = termsAfterSheet({
    said,
    last: batch.byHand ? inForce : sheet,
    inForce,
    current,
  });
  if (remark) batch.docRemarks.push({ skuCode: before.code, remark });
  if (docState !== inForce.docState || validUntil !== inForce.validUntil)
    for (const version of current) batch.documents.push({ ...version, docState, validUntil });
  const remembered = (name) =>
    batch.byHand || said[name] === undefined ? sheet[name] : said[name];
  return {
    terms: { docState, docValidUntil: validUntil },
    sheet: { sheetDocState: remembered('docState'), sheetValidUntil: remembered('validUntil') },
  };
}

/**
 * Works out what a record changes in a stored SKU, and adds the rows to write to `batch`. Gives
 * `{ id, code, isNew, changes, components }`, or null when nothing differs.
 */
export function planSku(change, record, before, batch) {
  const id = before?.id ?? newId();
  const code = before?.code ?? record.code;
  const qrPayload = record.qrPayload === code ? null : record.qrPayload;
  const { terms, sheet } = planDoc(record, before, batch);
  const { values, changes } = mergeValues(
    SKU_DEFAULTS,
    before,
    extended(record, { qrPayload, ...terms }),
  );
  const components =
    record.components &&
    planComponents(change, { id, code, foodContact: values.foodContact }, record.components, batch);
  const differs = !before || !isEmpty(changes) || Boolean(components);
  if (!differs && Object.entries(sheet).every(([column, value]) => before[column] === value))
    return null;

  if (changes.gtins) {
    if (before) batch.staleGtinSkuIds.push(id);
    const { workspaceId } = change;
    batch.gtins.push(...values.gtins.map((gtin) => ({ skuId: id, gtin, workspaceId })));
  }
  batch.skus.push(
    Object.assign(values, sheet, {
      id,
      workspaceId: change.workspaceId,
      code,
      codeKey: matchKey(code),
      markets: JSON.stringify(values.markets),
      gtins: JSON.stringify(values.gtins),
      foodContact: values.foodContact === null ? null : Number(values.foodContact),
      revision: differs ? change.revision : before.revision,
      updatedAt: differs ? change.now : before.updatedAt,
    }),
  );
  if (!differs) return null;

  change.touch([id]);
  if (!before) change.record(id, 'sku_created');
  if (before && !isEmpty(changes)) change.record(id, 'sku_changed', { changes });
  if (before && components) change.record(id, 'components_changed', components);
  return { id, code, isNew: !before, changes, components };
}
