import { MEASURES } from '../fields.js';

/** Shares by weight, each as a power of ten. */
const SHARES = new Map([
  ...['ppb', 'μg/kg', 'ug/kg', 'ng/g'].map((unit) => [unit, -9]),
  ...['ppm', 'mg/kg', 'μg/g', 'ug/g'].map((unit) => [unit, -6]),
  ...['g/kg', 'mg/g'].map((unit) => [unit, -3]),
  ...['%', '%w/w', '%m/m', 'wt%'].map((unit) => [unit, -2]),
]);
const PER_AREA_OR_VOLUME = /\/(?:[cd]?m\^?2|m?l)$/;

// Limits of detection and quantification, as English, German and French reports shorten them.
const LIMIT = '(?:lo[dqr]|m?dl|[pm]?ql|rl|bg|nw?g|l[dq])';
const NOT_DETECTED = new RegExp(
  `^(?:below (?:the )?(?:detection limit|limit of detection)(?: of)?|not detected|n\\.? ?[dn]\\.?|b[dq]l|<(?= ?${LIMIT}))[ :=,]*(?:${LIMIT}[ :=]*)?`,
);
const BOUND = /^(?:(≤|⩽|≦|<=|max(?:imum|\.)?|at most)|<|below|less than) ?/;
const LIMIT_AFTER = new RegExp(`(?<=[\\d ])${LIMIT}$`);
const FIGURE =
  /^([\d.,' ’]*\d)(?:(?:e| ?[x×·*] ?10(?:\^|(?=-)))([+-]?\d{1,2}))? ?((?:[a-zμ%][a-zμ%/ ]*(?:m\^?2)?)?)$/;

const PLAIN = /^(\d*)(?:[.,](\d+))?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

// The decimal point is moved in the text, since multiplying makes 0.07 % 700.0000000000001 mg/kg.
const decimal = (whole, fraction = '0', power = 0) =>
  Number(`${whole.replace(/\D/g, '')}.${fraction}e${power}`);

function readNumber(digits, { power, max, isScientific }) {
  const twoWays = !isScientific && THOUSANDS_OR_DECIMALS.exec(digits);
  if (twoWays && decimal(digits, '0', power) <= max) {
    return { error: 'ambiguous', whole: twoWays[1] + twoWays[2], decimal: `${digits}0` };
  }
  const plain = PLAIN.exec(digits);
  if (plain) return { value: decimal(plain[1], plain[2], power) };
  const grouped = GROUPED.exec(digits);
  return grouped ? { value: decimal(grouped[1], grouped[3], power) } : { error: 'notANumber' };
}

/** The power of ten that turns a value in `typedUnit` into the measure's own, or null. */
function conversion(typedUnit, { unit, detectable }) {
  if (!typedUnit || typedUnit === unit) return 0;
  return detectable && SHARES.has(typedUnit) ? SHARES.get(typedUnit) - SHARES.get(unit) : null;
}

const normalized = (typed) =>
  typed
    // Without the mark, "10³" would become 103.
    .replace(/[⁺⁻⁰¹²³⁴-⁹]+/g, '^$&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/[()\s]+/g, ' ')
    .trim();

/**
 * Reads a value as a laboratory report prints it: "12,5", "0.001 %", "≤ 5", "ND (MDL=2)", "1e-5".
 * Gives `{value, belowLimit}` in the measure's unit, or `{error, ...details}`. `belowLimit` makes
 * `value` a bound or detection limit, and `orEqual` one that may be reached. "1,250" is refused: a
 * thousandfold error would pass for a clean result.
 */
export function parseMeasurement(typed, measureId) {
  const measure = MEASURES[measureId];
  const { unit, max, detectable, positive } = measure;
  const text = normalized(typed);
  const detected = text.replace(NOT_DETECTED, '');
  const [bound = '', orEqual] = BOUND.exec(detected) ?? [];
  const belowLimit = detected !== text || bound !== '';
  const figure = belowLimit ? detected.slice(bound.length).replace(LIMIT_AFTER, '').trim() : text;
  if (belowLimit && !detectable) return { error: 'exactValueNeeded' };
  if (belowLimit && !figure) return { error: 'detectionLimitNeeded' };

  const [, digits, exponent, spacedUnit] = FIGURE.exec(figure) ?? [];
  if (!digits) return { error: 'notANumber' };
  const typedUnit = spacedUnit.replaceAll(' ', '');
  if (detectable && PER_AREA_OR_VOLUME.test(typedUnit)) return { error: 'migrationUnit', unit };
  const shift = conversion(typedUnit, measure);
  if (shift === null) return { error: 'wrongUnit', unit };

  const power = shift + Number(exponent ?? 0);
  const number = readNumber(digits, { power, max, isScientific: Boolean(exponent) });
  if (number.error) return number;
  if (number.value > max) return { error: 'tooLarge', max, unit };
  if (number.value === 0 && (belowLimit || positive)) return { error: 'aboveZeroNeeded' };
  return { value: number.value, belowLimit, ...(orEqual && { orEqual: true }) };
}

/** A measurement as text that `parseMeasurement` reads back to the same. */
export function writeMeasurement({ value, belowLimit, orEqual }) {
  const bound = belowLimit ? (orEqual ? '≤' : '<') : '';
  return `${bound}${value}${THOUSANDS_OR_DECIMALS.test(value) ? '0' : ''}`;
}
