import { isFilled } from '../platform/tables/cells.js';
import { checkMap, findHeader } from '../platform/tables/header.js';
import { openSheets } from '../platform/tables/open-table.js';
import { shortened } from '../platform/tables/problems.js';
import { readBelowHeader } from '../platform/tables/read-table.js';
import { wordKey } from '../platform/tables/words.js';
import { USUAL_HEADINGS } from './usual-headings.js';

const EXAMPLES = 3;

// "Gewicht (kg)" is a weight, whatever stands in its brackets.
const isUsualFor = (name, heading) =>
  [heading, heading.replace(/[([][^%([]*[)\]]/, '')].some((words) =>
    USUAL_HEADINGS.get(name)?.has(wordKey(words)),
  );

const withSuggestions = (columns) =>
  Object.fromEntries(
    Object.entries(columns).map(([name, column]) => {
      const isHeading = (heading, headings) =>
        column.isHeading?.(heading, headings) || isUsualFor(name, heading);
      return [name, { ...column, isHeading }];
    }),
  );

/**
 * What a person needs to match a file's columns to ours, before importing it. `source` and
 * `columns` are as for `readTable`. Gives `{ sheet, sheets, headings, map, asRead }`, where `map`
 * is the source's own, completed by suggestions. Only a file that cannot be read is refused.
 */
export async function previewImport({ map: chosen = {}, ...file }, columns) {
  checkMap(chosen, columns);
  const { sheets, names } = await openSheets(file);
  const header = findHeader(sheets, withSuggestions(columns), chosen);
  const { sheet, index, headings } = header;
  const examplesOf = (position) =>
    [
      ...new Set(
        sheet.top
          .slice(index + 1)
          .flatMap((cells) => (isFilled(cells[position]) ? shortened(cells[position]) : [])),
      ),
    ].slice(0, EXAMPLES);
  const { asRead, headingOf } = await readBelowHeader(header, columns, chosen);
  const matched = Object.keys(columns).filter(headingOf);
  return {
    sheet: sheet.name ?? null,
    sheets: names,
    headings: headings.flatMap((heading, position) =>
      heading ? { heading, examples: examplesOf(position) } : [],
    ),
    map: Object.fromEntries(matched.map((name) => [name, headingOf(name)])),
    asRead,
  };
}
