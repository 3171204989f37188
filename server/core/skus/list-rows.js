import { groupBy, selectAll } from '../../platform/db/helpers.js';
import { arrayOf, nullable, number, object, text } from '../../platform/schemas.js';
import { isCountedIn } from '../findings/counted-in.js';
import { presentSku } from './queries.js';
import { skuSchema } from './schemas.js';
import { withStanding } from './standing.js';

export const listRowSchema = object({
  ...skuSchema.properties,
  suppliers: { ...arrayOf(text), description: 'The names of its components’ suppliers' },
  partCodes: arrayOf(text),
  breach: {
    ...nullable(
      object({
        resultId: text,
        part: text,
        measure: text,
        value: number,
        unit: text,
        limit: number,
        article: text,
      }),
    ),
    description: 'Its first result beyond a limit',
  },
});

async function sourcesBySku(db, ids) {
  const parts = await selectAll(ids, (chunk) =>
    db
      .selectFrom('components')
      .leftJoin('suppliers', 'suppliers.id', 'supplierId')
      .select(['skuId', 'partCode', 'suppliers.name as supplier'])
      .where('skuId', 'in', chunk)
      .where('retiredAt', 'is', null),
  );
  return groupBy(parts, ({ skuId }) => skuId);
}

async function firstBreaches(db, rows, today) {
  const failing = rows.filter((row) => isCountedIn(row, 'beyond-limit'));
  const first = ({ components }) =>
    components.flatMap(({ name, breaches }) => breaches.map((one) => ({ ...one, part: name })))[0];
  return new Map((await withStanding(db, failing, today)).map((sku) => [sku.id, first(sku)]));
}

const distinct = (parts, name) =>
  [...new Set(parts.map((part) => part[name]))].filter(Boolean).sort();

/** Stored SKUs as the list shows them, with what a device needs to search and warn offline. */
export async function presentListRows(db, rows, today) {
  const sources = await sourcesBySku(
    db,
    rows.map(({ id }) => id),
  );
  const breaches = await firstBreaches(db, rows, today);
  return rows.map((row) => {
    const parts = sources.get(row.id) ?? [];
    return Object.assign(presentSku(row, today), {
      suppliers: distinct(parts, 'supplier'),
      partCodes: distinct(parts, 'partCode'),
      breach: breaches.get(row.id) ?? null,
    });
  });
}
