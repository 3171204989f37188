import { seriesOf } from '@packaging-tracker/rules/documents/versions';
import { notifyMembers } from '../notifications/notify.js';
import { chunksOf, groupBy, insertAll } from '../platform/db/helpers.js';
import { newId } from '../platform/ids.js';
import { documentsBySku } from './queries.js';
import { recordInHistory, restate, storeStatuses } from './statuses.js';

/**
 * A withdrawn version counts for the source that filed it, so that importing the same table
 * again does not bring a misfiled document back.
 */
const isRepeatOf = (filing) => (row) =>
  row.fileKey === filing.fileKey &&
  (!filing.issuedOn || filing.issuedOn === row.issuedOn) &&
  (row.status !== 'withdrawn' || row.sourceId === (filing.sourceId ?? null));

function newVersion(change, filing, series, earlier) {
  const { skuId, kind, fileKey, bytes, mime } = filing;
  return {
    id: newId(),
    workspaceId: change.workspaceId,
    skuId,
    kind,
    partKey: filing.partKey ?? null,
    component: filing.component ?? null,
    title: filing.title ?? null,
    language: filing.language ?? null,
    series,
    version: earlier.length + 1,
    issuedOn: filing.issuedOn ?? (kind === 'doc' ? null : change.today),
    status: null,
    fileKey,
    bytes,
    mime,
    sourceId: filing.sourceId ?? null,
    createdAt: change.now,
  };
}

/** Adds the new versions to one SKU's `rows`, and sorts its filings into `outcome`. */
function addVersions(change, rows, filings, outcome) {
  for (const filing of filings) {
    const series = seriesOf(filing);
    const earlier = rows.filter((row) => row.series === series);
    const repeated = earlier.findLast(isRepeatOf(filing));
    if (repeated) outcome.unchanged.push(repeated);
    else {
      rows.push(newVersion(change, filing, series, earlier));
      outcome.created.push(rows.at(-1));
    }
  }
}

/** One notice however many DoCs came in. Drafts and backdated versions are no news. */
async function announceIssuedDocs(change, created) {
  const issued = created.filter((row) => row.kind === 'doc' && row.status === 'current');
  if (issued.length === 0) return;
  const [{ skuId }] = issued;
  const count = new Set(issued.map((row) => row.skuId)).size;
  const sku = await change.trx
    .selectFrom('skus')
    .select(['code', 'name'])
    .where('id', '=', skuId)
    .executeTakeFirstOrThrow();
  await notifyMembers(change.context, {
    workspaceId: change.workspaceId,
    message: `documents:notifications.${count === 1 ? 'issued' : 'issuedMany'}`,
    values: { ...sku, count },
    ...(count === 1 ? { targetType: 'sku', targetId: skuId } : { targetType: 'portfolio' }),
  });
}

/**
 * Files documents, in order, inside a portfolio change. Each filing is
 * `{ skuId, kind, fileKey, bytes, mime, title?, language?, issuedOn?, partKey?, component?,
 * sourceId? }`, for a SKU of the change's workspace and a file that is already stored.
 * Gives the stored rows as `{ created, unchanged }`.
 */
export async function fileDocuments(change, filings) {
  const outcome = { created: [], unchanged: [] };
  const filingsBySku = groupBy(filings, (filing) => filing.skuId);
  for (const skuIds of chunksOf(filingsBySku.keys())) {
    const stored = await documentsBySku(change.trx, skuIds);
    const createdBefore = outcome.created.length;
    const restated = skuIds.flatMap((skuId) => {
      const rows = stored.get(skuId) ?? [];
      addVersions(change, rows, filingsBySku.get(skuId), outcome);
      return restate(rows);
    });
    const created = new Set(outcome.created.slice(createdBefore));
    await insertAll(change.trx, 'documents', [...created]);
    await storeStatuses(
      change.trx,
      restated.filter((row) => !created.has(row)),
    );
    for (const row of created) recordInHistory(change, 'document_filed', row);
    change.touch(restated.map((row) => row.skuId));
    await change.flush();
  }
  await announceIssuedDocs(change, outcome.created);
  return outcome;
}
