import { createReadStream } from 'node:fs';
import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { guardFormula } from '../platform/tables/formula-guard.js';
import { csvFor } from './csv.js';
import { SKU_LIST, SKU_LIST_COLUMNS } from './sku-list.js';

const COLUMNS = [
  ...['market', 'year', 'sku_code', 'sku_name', 'component', 'material', 'material_category'],
  ...['packaging_level', 'units', 'weight_g', 'weight_source', 'quantity', 'weight_share'],
  'weight_kg',
];

/**
 * Runs `work(workings)`. The workings have a row for every SKU, component and market, which is more
 * than memory should hold, so they go to temporary files. `add(lines)` takes a Map of lines by
 * market, as `openSheets` makes them, and `read(market)` gives the CSV as a stream. The list of all
 * SKUs goes the same way, through `addSkus(rows)` and `readSkus()`.
 */
export async function withWorkings(language, work) {
  const folder = await mkdtemp(path.join(tmpdir(), 'workings-'));
  const csv = csvFor(language);
  const begun = new Set();
  const rowOf = ({ market, year, sku, units, part }) => [
    market,
    year,
    ...[sku.code, sku.name, part?.name, part?.material].map((text) => guardFormula(text ?? '')),
    part && (part.category ?? 'unclassified'),
    part?.level,
    units,
    csv.number(part?.weight),
    part?.weightSource,
    csv.number(part?.quantity),
    csv.number(part?.share),
    csv.number(part?.grams == null ? null : (units * part.grams) / 1000),
  ];

  async function append(name, rows) {
    const columns = name === SKU_LIST ? SKU_LIST_COLUMNS : COLUMNS;
    const start = begun.has(name) ? '' : csv.header(columns);
    begun.add(name);
    await appendFile(path.join(folder, name), start + csv.rows(rows));
  }

  try {
    return await work({
      async add(linesByMarket) {
        for (const [market, lines] of linesByMarket) await append(market, lines.map(rowOf));
      },
      addSkus: (rows) => append(SKU_LIST, rows),
      readSkus: () => createReadStream(path.join(folder, SKU_LIST)),
      async read(market) {
        await append(market, []);
        return createReadStream(path.join(folder, market));
      },
    });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
