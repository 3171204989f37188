import { TABLE_LIMITS } from './limits.js';
import { firstFew, ImportError, quoted } from './problems.js';

/** What two headings share when they differ only in case, accents, spaces or punctuation. */
export const headingKey = (heading) =>
  heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '') || heading.trim();

export const headingsOf = (cells) => Array.from(cells, (cell) => String(cell ?? '').trim());

export function checkMap(map, columns) {
  const isName = (name) => name === null || (typeof name === 'string' && name !== '');
  const isNames = (value) => Object.values(value).every(isName);
  if (map?.constructor !== Object || !isNames(map)) {
    throw new ImportError(
      'The map must be a JSON object from our column names to the file\'s, such as {"sku_code": "Article no."}.',
    );
  }
  const unknown = Object.keys(map).filter((name) => !Object.hasOwn(columns, name));
  if (unknown.length > 0) {
    throw new ImportError(
      `The map names ${firstFew(unknown.map(quoted), ', ')}, which the import does not have. Its keys are our column names: ${Object.keys(columns).join(', ')}.`,
    );
  }
}

/**
 * For each of our columns that the headings hold, the positions that could be it. A null in the map
 * says that the table has no such column. A column's `isHeading(heading, headings)` may know it
 * under other headings than its name.
 */
export function matchHeadings(headings, columns, map) {
  const keys = headings.map(headingKey);
  const matches = new Map();
  const wanted = Object.keys(columns).filter((name) => map[name] !== null);
  for (const name of wanted) {
    const key = headingKey(map[name] ?? name);
    const alike = [...keys.keys()].filter((index) => keys[index] === key);
    // A map may tell "Weight" from "Weight %" by spelling one out exactly.
    const exact = alike.filter((index) => headings[index] === map[name]);
    if (alike.length > 0) matches.set(name, exact.length > 0 ? exact : alike);
  }
  const taken = new Set([...matches.values()].flat());
  for (const name of wanted.filter((one) => !map[one] && !matches.has(one))) {
    const known = [...keys.keys()].filter(
      (index) => !taken.has(index) && columns[name].isHeading?.(headings[index], headings),
    );
    if (known.length > 0) matches.set(name, known);
  }
  return matches;
}

const filledCount = (headings) => headings.filter(Boolean).length;

/** The row, among the top rows of all sheets, that names most of our columns. */
export function findHeader(sheets, columns, map) {
  let best = null;
  for (const sheet of sheets) {
    sheet.top.forEach((cells, index) => {
      const headings = headingsOf(cells.slice(0, TABLE_LIMITS.columns));
      const matches = matchHeadings(headings, columns, map);
      const isBetter =
        matches.size > 0 || best?.matches.size > 0
          ? matches.size > (best?.matches.size ?? 0)
          : filledCount(headings) > filledCount(best?.headings ?? []);
      if (isBetter) best = { sheet, index, headings, matches };
    });
  }
  if (!best) throw new ImportError('The file is empty. Expected a row of column names, then data.');
  return best;
}

export function checkHeader({ headings, matches }, columns, map) {
  const faults = [];
  for (const [name, { required }] of Object.entries(columns)) {
    const positions = matches.get(name) ?? [];
    if (positions.length > 1) {
      const twins = firstFew(
        positions.map((index) => quoted(headings[index])),
        ' and ',
      );
      faults.push(`The columns ${twins} both read as ${name}. Remove or rename one.`);
    } else if (positions.length === 0 && map[name]) {
      faults.push(`The map takes ${name} from ${quoted(map[name])}, but there is no such column.`);
    } else if (positions.length === 0 && required) {
      faults.push(`There is no ${name} column. Add it, or name yours in a --map file.`);
    }
  }
  if (faults.length === 0) return;
  const found = headings.filter(Boolean).slice(0, 40).map(quoted).join(', ');
  throw new ImportError([...faults, `Columns found: ${found}.`].join('\n'));
}
