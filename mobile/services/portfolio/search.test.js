import { filterFor, find, inListOrder, narrow, NO_FILTER, search, toEntry } from './search';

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
  ['Box (50%) [new]', ' (50%)  ['],
])('finds “%s” by “%s”', (name, text) => {
  expect(codes(entries({ code: 'A', name }, { code: 'B', name: 'Tin' }), text)).toEqual(['A']);
});

it('finds a SKU by the digits under its barcode', () => {
  const list = entries({ code: 'A', gtins: ['09521234010012'] }, { code: 'B' });
  expect(codes(list, '9521234010012')).toEqual(['A']);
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
