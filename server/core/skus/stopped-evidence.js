import {
  declarationsInForce,
  materialKey,
  speaksFor,
} from '@packaging-tracker/rules/evidence/coverage';
import { isInForce } from '@packaging-tracker/rules/evidence/results';
import { isAnotherPart } from '../parts/place-parts.js';
import { supplierCodeOf } from '../parts/queries.js';
import { withStanding } from './standing.js';

const counts = (result) => isInForce(result) || result.standing === 'beyond_limit';

/** What counts for or against each of a SKU's components, by a key that survives a split or merge of parts. */
function evidenceThatCounts(sku, today) {
  const papers = [
    ...declarationsInForce(sku, today),
    ...sku.documents.filter(
      ({ kind, partKey, standing }) => partKey && kind !== 'substance' && standing === 'current',
    ),
  ];
  return sku.components.map((component) => ({
    component,
    evidence: new Map([
      ...component.results
        .filter(counts)
        .map((result) => [
          JSON.stringify([result.requestId, result.field, result.value]),
          { result },
        ]),
      ...papers
        .filter((document) => speaksFor(document, component))
        .map((document) => [document.filingId ?? document.id, { document }]),
    ]),
  }));
}

function causeOf(before, after) {
  if (!after) return 'removed';
  if (isAnotherPart(before, after)) return 'anotherPart';
  const hasJoined = !supplierCodeOf(before) && supplierCodeOf(after);
  return hasJoined && materialKey(before) === materialKey(after) ? 'joined' : 'material';
}

function stoppedIn(skuCode, before, after) {
  const stopped = [];
  for (const { component, evidence } of before) {
    const now = after.find((one) => one.component.id === component.id);
    for (const [key, item] of evidence) {
      const isWholePack = item.document && !item.document.partKey;
      if (now ? now.evidence.has(key) : isWholePack || after.some((one) => one.evidence.has(key)))
        continue;
      stopped.push({
        skuCode,
        component: component.name,
        cause: causeOf(component, now?.component),
        ...item,
      });
    }
  }
  const onWholePack = new Map(
    before.flatMap(({ evidence }) =>
      [...evidence].filter(([, { document }]) => document && !document.partKey),
    ),
  );
  for (const { component, evidence } of after) {
    if (before.some((one) => one.component.id === component.id)) continue;
    for (const [key, item] of onWholePack)
      if (!evidence.has(key))
        stopped.push({ skuCode, component: component.name, cause: 'added', ...item });
  }
  return stopped;
}

/**
 * Notes what counts for these stored SKUs. The function that it gives lists, once their components
 * have changed, what no longer does: `[{ skuCode, component, cause, result | document }]`.
 */
export async function watchEvidence({ trx, today }, rows) {
  const counted = async (some) =>
    (await withStanding(trx, some, today)).map((sku) => evidenceThatCounts(sku, today));
  const before = await counted(rows);
  const hasAny = (_, index) => before[index].some(({ evidence }) => evidence.size > 0);
  const [watched, watchedBefore] = [rows.filter(hasAny), before.filter(hasAny)];
  return async () =>
    (await counted(watched)).flatMap((after, index) =>
      stoppedIn(watched[index].code, watchedBefore[index], after),
    );
}
