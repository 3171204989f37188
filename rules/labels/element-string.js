const GROUP_SEPARATOR = '\u001d';

// Fields that need no separator after them: total length by the identifier's first two digits
// (GS1 General Specifications, element strings with predefined length).
const FIXED_LENGTHS = new Map([
  ['00', 20],
  ...['01', '02', '03', '41'].map((prefix) => [prefix, 16]),
  ['04', 18],
  ...['11', '12', '13', '14', '15', '16', '17', '18', '19'].map((prefix) => [prefix, 8]),
  ['20', 4],
  ...['31', '32', '33', '34', '35', '36'].map((prefix) => [prefix, 10]),
]);

/** The digits of the GTIN field in a GS1 element string, raw or bracketed, or null. */
export function gtinInElementString(text) {
  if (text.startsWith('(')) {
    return /\(01\)(\d+)(?:\(|$)/.exec(text.replace(/\s/g, ''))?.[1] ?? null;
  }
  for (const run of text.split(GROUP_SEPARATOR)) {
    let position = 0;
    for (;;) {
      const prefix = run.slice(position, position + 2);
      const length = FIXED_LENGTHS.get(prefix);
      const field = run.slice(position, position + length);
      if (field.length !== length || !/^\d+$/.test(field)) break;
      if (prefix === '01') return field.slice(2);
      position += length;
    }
  }
  return null;
}
