import { monthsOf } from '@packaging-tracker/rules/periods';
import { acceptedWeights, suppliedByPart, weightInForce } from '../core/parts/weights.js';
import { componentsIn, pastComponentsBySku } from '../core/skus/past-components.js';
import { componentsBySku } from '../core/skus/queries.js';
import { groupBy } from '../platform/db/helpers.js';

const OMISSIONS_LISTED = 100;

/** By market, its latest finished year with volumes, or else the running year. */
async function reportedYears(db, workspaceId, running) {
  const stated = await db
    .selectFrom('volumes')
    .select(['market', 'year'])
    .distinct()
    .where('workspaceId', '=', workspaceId)
    .where('year', '<=', running)
    .orderBy('year')
    .execute();
  const years = new Map();
  for (const { market, year } of stated) {
    if (year < running || !years.has(market)) years.set(market, year);
  }
  return years;
}

/** A supplier's weights as they stood at the end of a year, or else the first that was given. */
function weightsOf(year, component, results) {
  const weights = acceptedWeights(component, results);
  const inTime = weights.filter(({ arrivedAt }) => Number(arrivedAt.slice(0, 4)) <= year);
  return inTime.length > 0 ? inTime : weights.slice(0, 1);
}

/** What a component adds to one unit of its SKU in a year. Its `grams` are null with no weight. */
function perUnit(component, year, supplied) {
  const { name, material, materialCategory: category, weightG } = component;
  const weight = weightInForce(
    component,
    weightsOf(year, component, supplied.get(component.partKey)),
  );
  const [quantity, share] = [component.quantity ?? 1, component.weightShare ?? 100];
  // With a spread here, V8 would keep a new shape for each of a million objects.
  return {
    name,
    material,
    category,
    weight,
    quantity,
    share,
    level: component.packagingLevel ?? 'sales',
    weightSource: weight === null ? null : weight === weightG ? 'company' : 'supplier',
    grams: weight && (weight * quantity * share) / 100,
  };
}

const addTo = (sums, key, amount) => sums.set(key, (sums.get(key) ?? 0) + amount);

const newSheet = (year, isInterim) => ({
  year,
  isInterim,
  months: new Set(),
  grams: new Map(),
  gramsByLevel: new Map(),
  omitted: [],
  omittedCount: 0,
  // A SKU need not sell in every month, but a month that no SKU has is most likely missing.
  get partial() {
    return this.isInterim || (this.months.size > 0 && this.months.size < 12);
  },
});

/**
 * Adds up packaging weight by market. `add(skus)` takes stored SKUs, a page at a time, and fills
 * `byMarket` with `{ year, partial, grams, gramsByLevel, omitted, omittedCount }`, where `grams` is
 * a Map by material category. It gives the page's workings by market: `{ market, year, sku, units, part? }`.
 */
export async function openSheets(db, workspace) {
  const running = Number(workspace.assessedOn.slice(0, 4));
  const years = await reportedYears(db, workspace.id, running);
  const byMarket = new Map();
  function sheetFor(market) {
    const year = years.get(market) ?? running - 1;
    if (!byMarket.has(market)) byMarket.set(market, newSheet(year, year === running));
    return byMarket.get(market);
  }

  function addSku(sku, volumes, partsIn, lines) {
    const named = { skuId: sku.archivedAt ? null : sku.id, code: sku.code };
    function omit(market, lacks) {
      const sheet = sheetFor(market);
      sheet.omittedCount += 1;
      if (sheet.omitted.length < OMISSIONS_LISTED) sheet.omitted.push({ ...named, lacks });
    }
    for (const { market, year, units, interim, periods } of volumes) {
      const sheet = sheetFor(market);
      const parts = partsIn(year);
      if (interim) sheet.isInterim = true;
      for (const month of Object.keys(JSON.parse(periods ?? '{}')).flatMap(monthsOf)) {
        sheet.months.add(month);
      }
      for (const part of parts.length > 0 ? parts : [undefined]) {
        lines.push({ market, year, sku, units, part });
      }
      if (units === 0) continue;
      const weighed = parts.filter(({ grams }) => grams !== null);
      if (parts.length === 0 || weighed.length < parts.length) omit(market, 'weight');
      for (const { category, level, grams } of weighed) {
        addTo(sheet.grams, category, units * grams);
        addTo(sheet.gramsByLevel, level, units * grams);
      }
    }
    // An archived SKU counts for what it sold, but is not expected to have sold anything.
    for (const market of sku.archivedAt ? [] : JSON.parse(sku.markets)) {
      if (!volumes.some((volume) => volume.market === market)) omit(market, 'volume');
    }
  }

  async function add(skus) {
    const rows = await db
      .selectFrom('volumes')
      .select(['skuId', 'market', 'year', 'units', 'interim', 'periods'])
      .where(
        'skuId',
        'in',
        skus.map(({ id }) => id),
      )
      .execute();
    const volumes = groupBy(
      rows.filter(({ market, year }) => year === years.get(market)),
      ({ skuId }) => skuId,
    );
    const sold = [...volumes.keys()];
    const [current, past] = [await componentsBySku(db, sold), await pastComponentsBySku(db, sold)];
    const earlier = [...past.values()].flat().map(({ components }) => components);
    const partKeys = [...current.values(), ...earlier].flat().map(({ partKey }) => partKey);
    const supplied = await suppliedByPart(db, partKeys);
    const lines = [];
    for (const sku of skus) {
      const partsIn = (year) =>
        componentsIn(year, past.get(sku.id), current.get(sku.id)).map((component) =>
          perUnit(component, year, supplied),
        );
      addSku(sku, volumes.get(sku.id) ?? [], partsIn, lines);
    }
    return groupBy(lines, ({ market }) => market);
  }

  return { byMarket, add };
}
