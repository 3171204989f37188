import { stringify } from 'csv-stringify/sync';
import { guardFormula } from '../imports/tables/formula-guard.js';
import { groupBy } from '../platform/db/helpers.js';
import { suppliedByPart, weightInForce } from '../portfolio/part-values.js';
import { componentsBySku } from '../portfolio/sku-rows.js';

const CODES_NAMED = 20;
const COLUMNS = ['market', 'year', 'material_category', 'material', 'weight_kg'];

/** An empty sheet for each market's latest finished year with volumes, or else the running year. */
export async function openSheets(db, workspace) {
  const running = Number(workspace.assessedOn.slice(0, 4));
  const years = await db
    .selectFrom('volumes')
    .select(['market', 'year'])
    .distinct()
    .where('workspaceId', '=', workspace.id)
    .where('year', '<', running)
    .orderBy('year')
    .execute();
  const finished = new Map(years.map(({ market, year }) => [market, year]));
  return { running, finished, byMarket: new Map() };
}

function sheetFor({ running, finished, byMarket }, market) {
  if (!byMarket.has(market)) {
    const year = finished.get(market) ?? running;
    byMarket.set(market, { year, partial: year === running, grams: new Map(), omitted: [] });
  }
  return byMarket.get(market);
}

/** Adds some SKUs. One that lacks a volume or any weight is counted as omitted. */
export async function addToSheets(db, sheets, skus) {
  const ids = skus.map(({ id }) => id);
  const components = await componentsBySku(db, ids);
  const partKeys = new Set([...components.values()].flat().map(({ partKey }) => partKey));
  const supplied = await suppliedByPart(db, partKeys);
  const rows = await db.selectFrom('volumes').selectAll().where('skuId', 'in', ids).execute();
  const volumes = groupBy(rows, ({ skuId }) => skuId);
  for (const sku of skus) {
    const sold = (volumes.get(sku.id) ?? []).filter(
      ({ market, year }) => year === (sheets.finished.get(market) ?? sheets.running),
    );
    const parts = components.get(sku.id) ?? [];
    const weights = parts.map((part) => weightInForce(part, supplied.get(part.partKey)));
    const listed = sku.archivedAt ? [] : JSON.parse(sku.markets);
    for (const market of new Set([...listed, ...sold.map((volume) => volume.market)])) {
      const { grams, omitted } = sheetFor(sheets, market);
      const units = sold.find((volume) => volume.market === market)?.units;
      if (units === 0) continue;
      if (!units || parts.length === 0 || weights.includes(null)) omitted.push(sku.code);
      parts.forEach(({ materialCategory, quantity, weightShare }, index) => {
        if (!units || weights[index] === null) return;
        const weight = (units * weights[index] * (quantity ?? 1) * (weightShare ?? 100)) / 100;
        grams.set(materialCategory, (grams.get(materialCategory) ?? 0) + weight);
      });
    }
  }
}

function csvOf({ market, year, rows, omittedCount }, t, language) {
  const [decimal, delimiter] = language === 'en' ? ['.', ','] : [',', ';'];
  const lines = rows.map(({ category, material, weightKg }) => [
    category,
    guardFormula(material),
    weightKg.toFixed(3).replace('.', decimal),
  ]);
  if (omittedCount > 0) lines.push(['omitted', t('reports:omitted', { number: omittedCount }), '']);
  const table = [COLUMNS, ...lines.map((line) => [market, year, ...line])];
  return Buffer.from(stringify(table, { bom: true, delimiter, record_delimiter: 'windows' }));
}

/** The finished sheets, by market, each with its file's `content`. */
export const eprReports = ({ byMarket }, t, language) =>
  [...byMarket.keys()].sort().map((market) => {
    const { year, partial, grams, omitted } = byMarket.get(market);
    const report = {
      kind: 'epr_csv',
      market,
      year,
      partial,
      title: `EPR ${market} ${year}${partial ? ` (${t('reports:partial')})` : ''}`,
      mime: 'text/csv',
      fileName: `EPR_${market}_${year}${partial ? '_partial' : ''}.csv`,
      rows: [...grams]
        .sort(([a], [b]) => (a ?? Infinity) - (b ?? Infinity))
        .map(([number, weight]) => {
          const category = String(number ?? 'unclassified');
          const material = t(`reports:categories.${category}`);
          return { category, material, weightKg: Math.round(weight) / 1000 };
        }),
      omittedCount: omitted.length,
      omittedCodes: omitted.slice(0, CODES_NAMED),
    };
    return { ...report, content: csvOf(report, t, language) };
  });
