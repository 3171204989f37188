import { MEASURES } from '../fields.js';

const NOT_DETECTED =
  /^(?:below (?:the )?(?:detection limit|limit of detection)(?: of)?|not detected|n\.? ?[dn]\.?|bdl|< ?(?:lod|loq|dl))[ :=,]*/;
const BELOW = /^(?:<|below|less than) ?/;
const NUMBER_AND_UNIT = /^([\d.,' ’]*\d) ?([a-zμ%/]*)$/;

const PLAIN = /^(\d*)(?:[.,](\d+))?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const decimal = (whole, fraction = '0') => Number(`${whole.replace(/\D/g, '')}.${fraction}`);

function readNumber(digits, max) {
  const twoWays = THOUSANDS_OR_DECIMALS.exec(digits);
  if (twoWays && Number(twoWays[1] + twoWays[2]) <= max) {
    return { error: 'ambiguous', whole: twoWays[1] + twoWays[2], decimal: `${digits}0` };
  }
  const plain = PLAIN.exec(digits);
  if (plain) return { value: decimal(plain[1], plain[2]) };
  const grouped = GROUPED.exec(digits);
  return grouped ? { value: decimal(grouped[1], grouped[3]) } : { error: 'notANumber' };
}

/**
 * Reads a value as a laboratory report prints it: "12,5", "12.5 mg/kg", "< 2", "n.d. (<2)".
 * Gives `{value, belowLimit}`, where `belowLimit` makes `value` the detection limit, or
 * `{error, ...details}`. "1,250" is refused: a thousandfold error would pass for a clean result.
 */
export function parseMeasurement(typed, measureId) {
  const { unit, spellings, max, detectable, positive } = MEASURES[measureId];
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[()\s]+/g, ' ')
    .trim();
  const figure = text.replace(NOT_DETECTED, '').replace(BELOW, '');
  const belowLimit = figure !== text;
  if (belowLimit && !detectable) return { error: 'exactValueNeeded' };
  if (belowLimit && !figure) return { error: 'detectionLimitNeeded' };

  const [, digits, typedUnit] = NUMBER_AND_UNIT.exec(figure) ?? [];
  if (!digits) return { error: 'notANumber' };
  if (typedUnit && !spellings.includes(typedUnit)) return { error: 'wrongUnit', unit };

  const number = readNumber(digits, max);
  if (number.error) return number;
  if (number.value > max) return { error: 'tooLarge', max, unit };
  if (number.value === 0 && (belowLimit || positive)) return { error: 'aboveZeroNeeded' };
  return { value: number.value, belowLimit };
}
