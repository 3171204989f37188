import { createReadStream } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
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
  const handles = new Map();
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
    const start = handles.has(name) ? '' : csv.header(columns);
    if (start) handles.set(name, await open(path.join(folder, name), 'a'));
    await handles.get(name).appendFile(start + csv.rows(rows));
  }

  async function read(name) {
    await append(name, []);
    return createReadStream(path.join(folder, name));
  }

  try {
    return await work({
      async add(linesByMarket) {
        for (const [market, lines] of linesByMarket) await append(market, lines.map(rowOf));
      },
      addSkus: (rows) => append(SKU_LIST, rows),
      readSkus: () => read(SKU_LIST),
      read,
    });
  } finally {
    await Promise.allSettled(Array.from(handles.values(), (handle) => handle.close()));
    await rm(folder, { recursive: true, force: true });
  }
}
