import {
  filterFor,
  find,
  findFiltered,
  inListOrder,
  matchedSources,
  narrow,
  NO_FILTER,
  search,
  toEntry,
} from './search';

const entries = (...skus) =>
  skus.map((sku) => toEntry({ name: '', gtins: [], markets: [], ...sku })).sort(inListOrder);
const codes = (list, text = '') => search(list, text).map(({ code }) => code);

it.each([
  ['Crème fraîche', 'CREME FRAICHE'],
  ['Creme', 'crème'],
  ['Masło żółte', 'zolte maslo'],
  ['Weißbier', 'WEISSBIER'],
  ['Smørrebrød', 'smorre'],
  ['Huile d’olive', "d'olive"],
  ['Ħobż', 'hobz'],
  ['Pizza box 12"', '12”'],
  ['Pizza box 12”', '12"'],
  ['Cans 6 × 330\u00a0ml – red', '6 x 330 ml - red'],
  ['Box (50%) [new]', ' (50%)  ['],
])('finds “%s” by “%s”', (name, text) => {
  expect(codes(entries({ code: 'A', name }, { code: 'B', name: 'Tin' }), text)).toEqual(['A']);
});

it('finds a SKU by the digits under its barcode', () => {
  const list = entries({ code: 'A', gtins: ['09521234010012'] }, { code: 'B' });
  expect(codes(list, '9521234010012')).toEqual(['A']);
});

it('puts codes and names first, and looks inside a GTIN only for a long run of digits', () => {
  const list = entries(
    { code: 'A', name: 'Oil 250 ml', gtins: ['09521042500012'], grade: 'NR' },
    { code: 'B', name: 'Oil 250 ml', partCodes: ['L-1042', 'L-500'] },
    { code: 'C-10420', name: 'Oil 1500 ml' },
    { code: 'D-1042', name: 'Oil 500 ml' },
  );
  expect(codes(list, '1042')).toEqual(['D-1042', 'C-10420', 'B']);
  expect(codes(list, '500 ml')).toEqual(['D-1042', 'C-10420', 'B']);
  expect(codes(list, '2500012')).toEqual(['A']);
});

it('gives the same whatever was typed before', () => {
  const skus = [
    { code: 'A', name: 'Red jar', suppliers: ['Tin Ltd'] },
    { code: 'B', name: 'Red tin' },
    { code: 'C', name: 'Blue tin' },
  ];
  const list = entries(...skus);
  for (const text of ['red', 'red t', 'red j', 'blue j', 'blue', '', 'tin red', 'tin', 'red tin'])
    expect(codes(list, text)).toEqual(codes(entries(...skus), text));
});

it('finds a SKU by its suppliers and part codes, and says by which', () => {
  const jar = { code: 'A', name: 'Jar', suppliers: ['Würfel GmbH', 'Lids'], partCodes: ['C-28'] };
  const list = entries(jar, { code: 'B', name: 'Würfel box' });
  expect([codes(list, 'wurfel'), codes(list, 'jar c-28')]).toEqual([['B', 'A'], ['A']]);
  expect(matchedSources(jar, 'jar wurfel c-28')).toEqual(['Würfel GmbH', 'C-28']);
  expect(matchedSources(jar, 'jar')).toEqual([]);
});

it.each([
  ['A-1, B-1, Z-9', ['A-1'], ['B-1'], ['Z-9']],
  ['B-1 B-2', [], ['B-1', 'B-2'], []],
  ['tin', [], ['B-2'], []],
])('tells what a filter hides from what matches nothing: “%s”', (text, ...expected) => {
  const list = entries({ code: 'A-1', grade: 'A' }, { code: 'B-1' }, { code: 'B-2', name: 'Tin' });
  const filtered = narrow(list, { ...NO_FILTER, grades: ['A'] });
  const { skus, hidden, unmatched } = findFiltered(list, filtered, text);
  const codesOf = (found) => found.map(({ code }) => code);
  expect([codesOf(skus), codesOf(hidden), unmatched]).toEqual(expected);
});

it('finds a pasted list of whole codes and GTINs, and names those that match nothing', () => {
  const list = entries(
    { code: 'A-1' },
    { code: 'A-10' },
    { code: 'B 2', gtins: ['09521234010012'] },
  );
  const listed = (text) => {
    const { skus, unmatched } = find(list, text);
    return [skus.map(({ code }) => code), unmatched];
  };
  expect(listed('a-1, B 2; A-3,')).toEqual([['A-1', 'B 2'], ['A-3']]);
  expect(listed('A-10 9521234010012')).toEqual([['A-10', 'B 2'], []]);
  expect(listed('A-1 A-10')).toEqual([['A-1', 'A-10'], []]);
  expect(listed('red jar')).toEqual([[], []]);
});

it('lists NR, then gaps, then codes in counting order; an exact code jumps the queue', () => {
  const list = entries(
    { code: 'S-10' },
    { code: 'S-9' },
    { code: 'S-1' },
    { code: 'S-12', hasGaps: true },
    { code: 'S-13', grade: 'NR' },
  );
  expect(codes(list)).toEqual(['S-13', 'S-12', 'S-1', 'S-9', 'S-10']);
  expect(codes(list, 's-1')).toEqual(['S-1', 'S-13', 'S-12', 'S-10']);
});

it('counts a DoC as lapsing on its last day and as expired from the next, with no sync', () => {
  const list = entries({ code: 'A', docState: 'issued', docValidUntil: '2027-06-15' });
  const counts = (today) =>
    [filterFor('doc-lapsing'), { ...NO_FILTER, docStates: ['expired'] }].map(
      (filter) => narrow(list, filter, today).length,
    );
  expect(counts('2027-06-15')).toEqual([1, 0]);
  expect(counts('2027-06-16')).toEqual([0, 1]);
});
