import { isFilled } from './cells.js';
import { wordKey, wordSet } from './words.js';

const TOTALS = wordSet(
  'total, totals, subtotal, grand total, sum, total general, total geral, totaux, sous-total, somme',
  'Summe, Gesamt, Gesamtsumme, Zwischensumme, Ergebnis, Gesamtergebnis, insgesamt',
  'suma, totale, subtotale, totale complessivo, somma, totaal, subtotaal, eindtotaal',
  'razem, ogółem, łącznie, suma końcowa, soma',
);

export const namesTotals = (cell) =>
  typeof cell === 'string' &&
  cell.length < 30 &&
  !/\d/.test(cell) &&
  TOTALS.has(wordKey(cell).replace(/:$/, ''));

// A spreadsheet labels a subtotal with its group, as in "A-100 Total" or "Summe DE".
export const labelsTotals = (cell) =>
  typeof cell === 'string' &&
  cell.length < 200 &&
  /\p{L}{3}/u.test(cell) &&
  [cell, ...cell.trim().match(/^\S+|\S+$/g)].some(namesTotals);

const isNumber = (cell) =>
  typeof cell === 'string'
    ? /^[\d\s.,'’]+(?:%|\p{L}{1,3})?$/u.test(cell.trim())
    : typeof (cell.number ?? cell) === 'number';

/**
 * Gives `(cells)`, which tells a row of sums: 'labelled' when it says so, and 'unlabelled' when it
 * only has numbers and no key. `key` is the position of the column that every other row fills.
 */
export function totalsCheck({ columns, positions, used }, key) {
  const others = used.filter((position) => position !== key);
  const texts = [...positions].flatMap(([name, position]) =>
    columns[name].read.takesShownText ? position : [],
  );
  return (cells) => {
    const hasKey = isFilled(cells[key]);
    if (hasKey && !labelsTotals(cells[key])) return null;
    const filled = others.filter((at) => isFilled(cells[at]) && !namesTotals(cells[at]));
    // A spreadsheet sums GTINs too, but elsewhere a number among names is more likely a name.
    const isSum = (at) => isNumber(cells[at]) && (!texts.includes(at) || namesTotals(cells[key]));
    if (filled.length === 0 || !filled.every(isSum)) return null;
    if (hasKey) return 'labelled';
    const isLabel = (cell, position) =>
      used.includes(position) ? namesTotals(cell) : labelsTotals(cell);
    return cells.some(isLabel) ? 'labelled' : 'unlabelled';
  };
}
