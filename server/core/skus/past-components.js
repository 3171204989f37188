// A finished year keeps the components that a SKU had at its end. They are copied only when they
// are about to change: a copy holds for its year and for earlier ones that have none of their own,
// and today's components hold for every year after the last copy.
import { materialKey } from '@packaging-tracker/rules/evidence/coverage';
import { chunksOf, groupBy, insertAll, selectAll } from '../../platform/db/helpers.js';
import { isAnotherPart } from '../parts/place-parts.js';
import { supplierCodeOf } from '../parts/queries.js';
import { acceptedWeights, lacksWeight, suppliedByPart } from '../parts/weights.js';
import { componentsBySku } from './queries.js';

const KEPT = [
  ...[
    'id',
    'partKey',
    'supplierId',
    'partCode',
    'name',
    'material',
    'materialCategory',
    'packagingLevel',
  ],
  ...['weightG', 'quantity', 'weightShare'],
];

const copyOf = (component) => ({
  ...Object.fromEntries(KEPT.map((field) => [field, component[field]])),
  listedFields: component.listedFields.filter((field) => field === 'weight'),
});

/** By SKU id, its copies as `{ year, components }`, oldest first. */
export async function pastComponentsBySku(db, skuIds) {
  const rows = await selectAll(skuIds, (ids) =>
    db
      .selectFrom('pastComponents')
      .selectAll()
      .where('skuId', 'in', ids)
      .orderBy('year')
      .orderBy('position'),
  );
  const copiesOf = (some) =>
    Array.from(
      groupBy(some, ({ year }) => year),
      ([year, kept]) => ({
        year,
        components: kept.map(({ component, partKey }) => ({ ...JSON.parse(component), partKey })),
      }),
    );
  return new Map(
    Array.from(
      groupBy(rows, ({ skuId }) => skuId),
      ([id, some]) => [id, copiesOf(some)],
    ),
  );
}

/** The components that count for `year`, given the SKU's copies and today's components. */
export const componentsIn = (year, copies = [], current = []) =>
  copies.find((copy) => copy.year >= year)?.components ?? current;

/** What two lists of components share when they give the same tonnes. */
const tonnageKey = (components, mayBeSupplied = lacksWeight) =>
  components
    .map((one) =>
      [
        one.weightG,
        one.quantity ?? 1,
        one.weightShare ?? 100,
        one.materialCategory,
        one.packagingLevel ?? 'sales',
        // Its supplier's figure may stand in, and that belongs to the part.
        mayBeSupplied(one) && [one.partKey, materialKey(one)],
      ].join(),
    )
    .sort()
    .join(';');

const hasSuppliersWeight = (component, supplied) =>
  lacksWeight(component) && acceptedWeights(component, supplied.get(component.partKey)).length > 0;

function isSamePart(past, one) {
  if (one.partKey !== past.partKey && (one.id !== past.id || isAnotherPart(past, one)))
    return false;
  // Under a supplier's code, a material may be reworded. With none, another wording is another thing.
  const isReworded = one.id === past.id && Boolean(supplierCodeOf(past));
  return isReworded || !past.material || materialKey(one) === materialKey(past);
}

/** A past component, with what it lacked taken from the same part as it is today. */
function filledIn(past, current, supplied) {
  const same = current.filter((one) => isSamePart(past, one));
  const today = same.find(({ id }) => id === past.id) ?? (same.length === 1 ? same[0] : null);
  if (!today) return past;
  const takesWeight =
    lacksWeight(past) &&
    !hasSuppliersWeight(past, supplied) &&
    (past.weightG === null || !lacksWeight(today));
  const { weightG, listedFields } = takesWeight ? copyOf(today) : past;
  return {
    ...past,
    weightG,
    listedFields,
    material: past.material ?? today.material,
    materialCategory: past.materialCategory ?? today.materialCategory,
    packagingLevel: past.packagingLevel ?? today.packagingLevel,
  };
}

/** A SKU's copies once its components have gone from `before` to `after`. */
function copiesAfter({ copies, before, after }, { firstChanged, supplied }) {
  const lastKept = firstChanged - 1;
  const kept = componentsIn(lastKept, copies, before).map(copyOf);
  const all = [
    ...copies.filter(({ year }) => year < lastKept),
    ...(kept.length > 0 ? [{ year: lastKept, components: kept }] : []),
  ].map(({ year, components }) => ({
    year,
    components: components.map((one) => filledIn(one, after, supplied)),
  }));
  const isNew = !copies.some(({ year }) => year === lastKept);
  const isNeedless =
    isNew && kept.length > 0 && tonnageKey(all.at(-1).components) === tonnageKey(after);
  return isNeedless ? all.slice(0, -1) : all;
}

const rowsOf = (workspaceId, skuId, copies) =>
  copies.flatMap(({ year, components }) =>
    components.map(({ partKey, ...component }, position) => ({
      workspaceId,
      skuId,
      year,
      position,
      partKey,
      component: JSON.stringify(component),
    })),
  );

/**
 * To call once the components of these SKUs, each `{ id, code, before }`, are stored. The new ones
 * count from the running year, or with `weightsFrom` from that year. Gives the codes of the SKUs
 * whose tonnes changed for this year and not the last, as `kept`, and of those whose past `changed`.
 */
export async function keepPastComponents(change, skus, weightsFrom) {
  const { trx, workspaceId } = change;
  const running = Number(change.today.slice(0, 4));
  const ids = skus.map(({ id }) => id);
  const [past, current] = [await pastComponentsBySku(trx, ids), await componentsBySku(trx, ids)];
  const earlier = [...past.values()].flat().flatMap(({ components }) => components);
  const lacking = [...earlier, ...skus.flatMap(({ before }) => before)].filter(lacksWeight);
  const supplied = await suppliedByPart(
    trx,
    lacking.map(({ partKey }) => partKey),
  );

  const knownTonnage = (components) =>
    tonnageKey(components, (one) => hasSuppliersWeight(one, supplied));
  const [kept, changed, staleIds, rows] = [[], [], [], []];
  for (const { id, code, before } of skus) {
    const [copies, after] = [past.get(id) ?? [], current.get(id) ?? []];
    const next = copiesAfter(
      { copies, before, after },
      { firstChanged: weightsFrom ?? running, supplied },
    );
    const [oldRows, newRows] = [copies, next].map((some) => rowsOf(workspaceId, id, some));
    if (JSON.stringify(oldRows) !== JSON.stringify(newRows)) {
      staleIds.push(id);
      rows.push(...newRows);
    }
    const differs = (components) => knownTonnage(components) !== knownTonnage(after);
    if (differs(before) && differs(componentsIn(running - 1, next, after))) kept.push(code);
    if (weightsFrom < running && differs(componentsIn(weightsFrom, copies, before)))
      changed.push(code);
  }
  for (const some of chunksOf(staleIds)) {
    await trx.deleteFrom('pastComponents').where('skuId', 'in', some).execute();
  }
  await insertAll(trx, 'pastComponents', rows);
  if (staleIds.length > 0) change.touchWorkspace();
  return { kept, changed };
}
