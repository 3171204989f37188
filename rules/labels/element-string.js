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

// The product's GTIN, that of the goods on a pallet, and the maker's own product code.
const WANTED = ['01', '02', '240'];

function bracketedFields(text) {
  const fields = text.matchAll(/\(\s*(\d{2,4})\s*\)((?:(?!\(\s*\d{2,4}\s*\)).)*)/g);
  return Array.from(fields, ([, key, value]) => [
    key,
    key === '240' ? value.trim() : value.replace(/\s/g, ''),
  ]);
}

/** The fields up to a separator. One of variable length takes the rest. */
function fieldsOfRun(run) {
  const fields = [];
  for (let position = 0; ;) {
    const prefix = run.slice(position, position + 2);
    const length = FIXED_LENGTHS.get(prefix);
    const field = run.slice(position, position + length);
    if (field.length !== length || !/^\d+$/.test(field))
      return [...fields, [run.slice(position, position + 3), run.slice(position + 3)]];
    fields.push([prefix, field.slice(2)]);
    position += length;
  }
}

/** The identifying fields of a GS1 element string, raw or bracketed, by application identifier. */
export function readElementString(text) {
  const fields = text.startsWith('(')
    ? bracketedFields(text)
    : text.split(GROUP_SEPARATOR).flatMap(fieldsOfRun);
  return Object.fromEntries(
    fields.filter(([key, value]) => WANTED.includes(key) && value).reverse(),
  );
}
