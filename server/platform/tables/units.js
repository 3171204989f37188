// Where a table states its units: in a heading, in a row below the header, or in a column.
import { hasContent, isFilled } from './cells.js';
import { ImportError, quoted } from './problems.js';
import { isUnitHeading, UNIT_HEADINGS, WEIGHT_UNIT_HEADINGS, weightUnitNamed } from './weights.js';
import { wordKey, wordSet } from './words.js';

// These describe a column without changing what its numbers mean.
const PLAIN_UNITS = wordSet(
  '%, #, pc, pcs, piece, pieces, ea, each, unit, units, St, Stk, Stück, pce, pièces, ud, uds',
  'unidades, pz, pezzi, stuks, szt, un',
);
const OTHER_UNITS = /^(?:[mµμu]g\/kg|pp[mb]|k?(?:1[.,]?000|tsd|thousands?)\p{L}*)$/u;

const bare = (cell) => wordKey(cell).replace(/^[([]|[)\]]$/g, '');

/**
 * The position of a column that gives the units of the weights at `position`, though not under our
 * name. It holds units of weight, and its heading says so or it stands next to the weights.
 */
export function findUnitColumn(headings, rows, position, used) {
  const free = [...headings.keys()].filter((index) => !used.includes(index));
  const headed = (words) => free.filter((index) => words.has(wordKey(headings[index])));
  const unitsIn = (index) => new Set(rows.map((cells) => cells[index]).filter(isFilled));
  const hasAUnit = (index) => [...unitsIn(index)].some(weightUnitNamed);
  // A column of single letters, such as G and T, may be about anything.
  const isAllUnits = (index) =>
    [...unitsIn(index)].every(weightUnitNamed) &&
    [...unitsIn(index)].some((cell) => !/^[A-Zt]$/.test(cell));
  return (
    headed(WEIGHT_UNIT_HEADINGS)[0] ??
    free.find((index) => index === position + 1 && isAllUnits(index)) ??
    headed(UNIT_HEADINGS).find(hasAUnit)
  );
}

/** In a bill of materials, "Unit" after the quantity is the quantity's: 0.2 kg of glue. */
export function refuseUnitOfAnother(heading, name, other) {
  if (WEIGHT_UNIT_HEADINGS.has(wordKey(heading))) return;
  throw new ImportError(
    `The column ${quoted(heading)} holds units of weight, and follows ${other}. If they are the weights' units, name it ${name}. If not, remove it.`,
  );
}

const isUnit = (cell) =>
  typeof cell === 'string' &&
  (PLAIN_UNITS.has(bare(cell)) || OTHER_UNITS.test(bare(cell)) || Boolean(weightUnitNamed(cell)));

/** Whether a row has units, and nothing else but dashes and a label, in the columns that are read. */
export function isRowOfUnits(cells, used, key) {
  const filled = used
    .filter((position) => position !== key || !isUnitHeading(String(cells[key])))
    .map((position) => cells[position])
    .filter(hasContent);
  return filled.length > 0 && filled.every(isUnit) && !filled.includes(cells[key]);
}

/** Adds to `units` what a row of units gives. A unit that its column cannot take is a problem. */
export function takeRowOfUnits(cells, row, { columns, positions, units, problems }) {
  for (const [name, position] of positions) {
    const cell = cells[position];
    if (!isUnit(cell)) continue;
    const unit = columns[name].read.unitIn?.(cell);
    if (unit) units.set(name, unit);
    else if (!PLAIN_UNITS.has(bare(cell))) {
      const message = `is in a row of units, but the column cannot be read in ${quoted(cell)}. Convert its values, and remove the row.`;
      problems.add(row, name, cell, message);
    }
  }
}
