import { groupBy } from '../platform/db/helpers.js';
import { suppliedByPart, weightInForce } from '../core/parts/weights.js';
import { componentsBySku } from '../core/skus/queries.js';

/**
 * Adds up packaging weight by market, for the market's latest finished year with volumes, or else
 * the running year. `add(skus)` takes stored SKUs, a page at a time, and fills `byMarket` with
 * `{ year, partial, grams, omitted }`, where `grams` is a Map by material category.
 */
export async function openSheets(db, workspace) {
  const running = Number(workspace.assessedOn.slice(0, 4));
  const stated = await db
    .selectFrom('volumes')
    .select(['market', 'year'])
    .distinct()
    .where('workspaceId', '=', workspace.id)
    .where('year', '<=', running)
    .orderBy('year')
    .execute();
  const years = new Map();
  for (const { market, year } of stated) {
    if (year < running || !years.has(market)) years.set(market, year);
  }

  const byMarket = new Map();
  function sheetFor(market) {
    if (!byMarket.has(market)) {
      const year = years.get(market) ?? running - 1;
      byMarket.set(market, { year, partial: year === running, grams: new Map(), omitted: [] });
    }
    return byMarket.get(market);
  }

  function addSku(sku, parts, volumes) {
    const weighed = parts.filter(({ grams }) => grams !== null);
    const named = { skuId: sku.archivedAt ? null : sku.id, code: sku.code };
    const omit = (market, lacks) => sheetFor(market).omitted.push({ ...named, lacks });
    for (const { market, units, interim } of volumes) {
      const sheet = sheetFor(market);
      if (interim) sheet.partial = true;
      if (units === 0) continue;
      if (parts.length === 0 || weighed.length < parts.length) omit(market, 'weight');
      for (const { category, grams } of weighed) {
        sheet.grams.set(category, (sheet.grams.get(category) ?? 0) + units * grams);
      }
    }
    // An archived SKU counts for what it sold, but is not expected to have sold anything.
    for (const market of sku.archivedAt ? [] : JSON.parse(sku.markets)) {
      if (!volumes.some((volume) => volume.market === market)) omit(market, 'volume');
    }
  }

  async function add(skus) {
    const ids = skus.map(({ id }) => id);
    const components = await componentsBySku(db, ids);
    const partKeys = new Set([...components.values()].flat().map(({ partKey }) => partKey));
    const supplied = await suppliedByPart(db, partKeys);
    const rows = await db
      .selectFrom('volumes')
      .select(['skuId', 'market', 'year', 'units', 'interim'])
      .where('skuId', 'in', ids)
      .execute();
    const volumes = groupBy(
      rows.filter(({ market, year }) => year === years.get(market)),
      ({ skuId }) => skuId,
    );
    const perUnit = (part) => {
      const weight = weightInForce(part, supplied.get(part.partKey));
      const grams = weight && (weight * (part.quantity ?? 1) * (part.weightShare ?? 100)) / 100;
      return { category: part.materialCategory, grams };
    };
    for (const sku of skus) {
      addSku(sku, (components.get(sku.id) ?? []).map(perUnit), volumes.get(sku.id) ?? []);
    }
  }

  return { byMarket, add };
}
