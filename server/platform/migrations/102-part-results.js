import { v7 } from 'uuid';
import { addIndex, link, primary, required } from '../db/columns.js';
import { insertAll, selectAll, sortedText } from '../db/helpers.js';

// The limits as they stood, since a migration must not change with the rules.
const FAILS_FROM = { pfas_single: 25, pfas_sum: 250, pfas_total: 50 };
const isFlagged = ({ id, value, belowLimit }) =>
  id === 'heavy_metals'
    ? value > 100
    : value > FAILS_FROM[id] || (value === FAILS_FROM[id] && !belowLimit);

function neededOverride({ field, status, measures = [] }, { nonFoodOnly, review }) {
  if (field === 'pfas' ? nonFoodOnly || review !== 'accepted' : field !== 'heavy_metals')
    return false;
  return status === 'not_applicable' || measures.some(isFlagged);
}

function resultsOf(request, materials, suppliedFields) {
  const { id: requestId, partKey, workspaceId, answeredAt } = request;
  const { entries, respondent } = JSON.parse(request.answer);
  const acceptance = JSON.parse(request.timeline).findLast(({ kind }) => kind === 'accepted');
  return entries
    .filter(({ status }) => status !== 'not_available')
    .map((entry) => {
      const { field, ...value } = entry;
      // An answer that went back to review for its PFAS still supplies its other fields.
      const review = suppliedFields.has(`${requestId} ${field}`) ? 'accepted' : request.review;
      const isOverridden =
        review === 'accepted' && acceptance.overridden && neededOverride(entry, request);
      return {
        id: v7(),
        workspaceId,
        partKey,
        field,
        requestId,
        value: JSON.stringify(value),
        material: materials.get(partKey) ?? null,
        arrivedAt: answeredAt,
        givenBy: `${respondent.name} (${respondent.email})`,
        review,
        acceptedAt: review === 'accepted' ? acceptance.at : null,
        resolution: isOverridden
          ? JSON.stringify({ kind: 'override', reason: null, by: null, at: acceptance.at })
          : null,
      };
    });
}

/** The material of each of these parts that has no code, as evidence names it. */
export async function materialsOf(db, partKeys) {
  const unshared = [...new Set(partKeys)].filter((key) => !key.includes(':'));
  const rows = await selectAll(unshared, (keys) =>
    db.selectFrom('components').select(['partKey', 'material']).where('partKey', 'in', keys),
  );
  return new Map(
    rows.map(({ partKey, material }) => [
      partKey,
      (material ?? '').trim().normalize('NFC').toLowerCase(),
    ]),
  );
}

export async function up(db) {
  await db.schema
    .createTable('partResults')
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('partKey', sortedText(db), required)
    .addColumn('field', 'text', required)
    // Null for the company's own result.
    .addColumn('requestId', 'text')
    .addColumn('value', 'text', required)
    .addColumn('material', 'text')
    .addColumn('arrivedAt', 'text', required)
    // When a merge of two parts kept a failure standing. Only a pass after that ends it.
    .addColumn('standsSince', 'text')
    .addColumn('givenBy', 'text')
    // pending, accepted or rejected; or replaced, for an own result that the sheet no longer has.
    .addColumn('review', 'text', required)
    .addColumn('acceptedAt', 'text')
    .addColumn('acceptedBy', 'text')
    .addColumn('validUntil', 'text')
    .addColumn('resolution', 'text')
    .execute();
  await addIndex(db, 'partResults', 'part', ['partKey']);
  await addIndex(db, 'partResults', 'request', ['requestId'], (index) =>
    index.where('requestId', 'is not', null),
  );

  const supplied = await db.selectFrom('partValues').select(['requestId', 'field']).execute();
  const suppliedFields = new Set(supplied.map(({ requestId, field }) => `${requestId} ${field}`));
  const requests = await db
    .selectFrom('requests')
    .selectAll()
    .where('answer', 'is not', null)
    .execute();
  const materials = await materialsOf(
    db,
    requests.map(({ partKey }) => partKey),
  );
  const results = requests.flatMap((request) => resultsOf(request, materials, suppliedFields));
  await insertAll(db, 'partResults', results);
  await db.schema.dropTable('partValues').execute();
}
