import { Ambiguous, fromFixedWords, Invalid } from './cells.js';
import { readNumber } from './numbers.js';
import { withPlaceholders } from './placeholders.js';
import { figure } from './problems.js';
import { synonymsFrom, wordKey, wordSet } from './words.js';
import { LabelledNumber, withoutNoise } from './workbook-cells.js';

const GRAMS = { mg: 0.001, g: 1, kg: 1e3, t: 1e6, oz: 28.349523125, lb: 453.59237 };

// With the codes that ERP systems take from UN/ECE Recommendation 20.
const UNITS = new Map(
  Object.entries(
    synonymsFrom({
      mg: 'mg, mgm, milligram, milligrams',
      g: 'g, gr, grm, gram, grams, gramm, gramme, grammes, gramo, gramos, grammo, grammi, gramy, gramów, grama, gramas',
      kg: 'kg, kgs, kgm, kilo, kilos, kilogram, kilograms, kilogramm, kilogramme, kilogrammes, kilogramo, kilogramos, chilogrammi, kilogramy, quilograma, quilogramas',
      t: 't, tne, tonne, tonnes, tonnen, toneladas, tonnellate',
      oz: 'oz, onz, ounce, ounces',
      lb: 'lb, lbs, lbr, pounds',
    }),
  ).map(([word, unit]) => [wordKey(word), unit]),
);

/** The unit of weight that a cell names, also as "[kg]" or "g/piece". */
export const weightUnitNamed = (cell) =>
  UNITS.get(wordKey(cell).replace(/^[([]|[)\]]$|\/(?:pcs?|piece|unit|ea|st|stk|stuck)\b/g, ''));

const wordsOf = (heading) => heading.match(/\p{Lu}?\p{Ll}+|\p{L}+/gu) ?? [];

/** The unit in a heading such as "Weight (kg)", "weight_kg" or "kg per piece". */
function unitIn(heading) {
  const units = new Set(wordsOf(heading).map(weightUnitNamed).filter(Boolean));
  // A lone T among other units is more likely an initial than tonnes.
  if (units.size > 1) units.delete('t');
  return units.size === 1 ? [...units][0] : undefined;
}

export const WEIGHT_UNIT_HEADINGS = wordSet(
  'weight unit, weight uom, unit of weight, weight units, mass unit, Gewichtseinheit, Einheit Gewicht',
  'unité de poids, unidad de peso, unità di peso, gewichtseenheid, jednostka wagi, jednostka masy',
  'unidade de peso',
);
export const UNIT_HEADINGS = wordSet(
  'unit, units, uom, unit of measure, Einheit, Maßeinheit, unité, unité de mesure, unidad',
  'unidad de medida, unità, unità di misura, eenheid, jednostka, jednostka miary, j.m., unidade',
);

export const isUnitHeading = (heading) =>
  WEIGHT_UNIT_HEADINGS.has(wordKey(heading)) || UNIT_HEADINGS.has(wordKey(heading));

const WEIGHT_WORDS = wordSet('weight, mass, Gewicht, Masse, poids, peso, waga, masa');

/** Whether a heading says "weight" and no more, and it or another heading gives the unit. */
export function isWeightHeading(heading, headings) {
  const words = wordsOf(heading).filter(
    (word) => !weightUnitNamed(word) && !/^(in|en|em|w)$/.test(word),
  );
  if (words.length !== 1 || !WEIGHT_WORDS.has(wordKey(words[0])) || heading.includes('%'))
    return false;
  return Boolean(unitIn(heading)) || headings.some(isUnitHeading);
}

export const weightUnit = fromFixedWords(
  (cell) =>
    weightUnitNamed(cell) ??
    new Invalid(
      `is not a unit of weight. Expected one of ${Object.keys(GRAMS).join(', ')}. If the column is not the weight's unit, rename it.`,
    ),
);

const ONLY_A_UNIT = new Invalid(
  'is a unit with no number. A row of units stands right below the header, and holds nothing else.',
);

/** The number in a cell, and the `label` that is written with it. */
function split(cell) {
  if (cell instanceof LabelledNumber) {
    return { number: cell.amount, label: (cell.before + cell.after).trim() };
  }
  const match = typeof cell === 'string' && /^(.*\d) ?(\p{L}\D*)$/u.exec(cell);
  return match ? { number: match[1], label: match[2] } : { number: cell };
}

/**
 * A weight in grams, from 0 to `max`. Its unit is the cell's own, or else that of its row or its
 * column, or else grams. A cell and a row that name different units are refused.
 */
export function grams({ max }) {
  const invalid = new Invalid(
    `is not valid. Expected a number from 0 to ${figure(max)} g, such as 12.5, 12,5 or 0.25 kg.`,
  );
  function read(cell, conventions, { ofRow, ofColumn } = {}) {
    if (typeof cell === 'string' && !/\d/.test(cell) && weightUnitNamed(cell)) return ONLY_A_UNIT;
    const { number, label } = split(cell);
    const own = label && weightUnitNamed(label);
    if (label && !own) return invalid;
    if (own && ofRow && own !== ofRow) {
      return new Invalid(`is in ${own}, but the row's unit is ${ofRow}. Expected one unit.`);
    }
    const inGrams = (amount) => withoutNoise(amount * GRAMS[own ?? ofRow ?? ofColumn ?? 'g']);
    // The limit is checked afterwards: it must not decide whether 12.500 kg has a decimal mark.
    const value = readNumber(
      number,
      conventions,
      (amount) => amount >= 0 && amount <= max,
      invalid,
    );
    if (value instanceof Invalid) return value;
    if (!(value instanceof Ambiguous)) return inGrams(value) <= max ? inGrams(value) : invalid;
    const readings = Object.entries(value.readings)
      .map(([convention, amount]) => [convention, inGrams(amount)])
      .filter(([, amount]) => amount <= max);
    return Object.assign(value, { readings: Object.fromEntries(readings) });
  }
  return Object.assign(withPlaceholders(read), { unitIn });
}
