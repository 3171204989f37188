import { excessesOf } from '@packaging-tracker/rules/evidence/results';
import { groupBy, selectingAll, upsertAll } from '../../platform/db/helpers.js';
import { newId } from '../../platform/ids.js';
import { onceEach } from '../../platform/once-each.js';

const readResult = (row) =>
  Object.assign(row, { value: JSON.parse(row.value), resolution: JSON.parse(row.resolution) });

const writeResult = ({ standing, ...result }) => ({
  ...result,
  value: JSON.stringify(result.value),
  resolution: result.resolution && JSON.stringify(result.resolution),
});

const resultsWith = onceEach((column) =>
  selectingAll((db, values) =>
    db.selectFrom('partResults').selectAll().where(column, 'in', values),
  ),
);

/** Stored results by their value in a column, `partKey` or `requestId`, oldest first. */
export async function resultsBy(db, column, values) {
  const rows = await resultsWith(column)(db, new Set(values));
  rows.sort((a, b) => (a.arrivedAt + a.id < b.arrivedAt + b.id ? -1 : 1));
  return groupBy(rows.map(readResult), (row) => row[column]);
}

/** The caller touches the parts whose standing this can change. */
export const saveResults = (db, results) =>
  upsertAll(db, 'partResults', results.map(writeResult), ['id']);

/** Now, but after all of a part's `earlier` results: their order decides, and a clock can go back. */
export function instantAfter({ now }, earlier = []) {
  const times = earlier.map(
    ({ arrivedAt, standsSince }) => Date.parse(standsSince ?? arrivedAt) + 1,
  );
  return new Date(Math.max(Date.parse(now), ...times)).toISOString();
}

/** A result that arrives now. `part` is `{ partKey, material }`, as a document's covered parts are. */
export const newResult = (change, part, values) => ({
  id: newId(),
  workspaceId: change.workspaceId,
  partKey: part.partKey,
  material: part.material,
  requestId: null,
  arrivedAt: change.now,
  standsSince: null,
  givenBy: null,
  review: 'pending',
  acceptedAt: null,
  acceptedBy: null,
  validUntil: null,
  resolution: null,
  ...values,
});

/** Whether it is beyond a limit in a pack that touches food, and so in some pack at least. */
export const mayFail = (result) => excessesOf(result, true).length > 0;

export function recordResult(change, event, result, part, { at, ...more } = {}) {
  const { id: resultId, field, value, requestId, validUntil } = result;
  change.record(
    result.partKey,
    event,
    { resultId, part, field, value, requestId, validUntil, ...more },
    at,
  );
}
