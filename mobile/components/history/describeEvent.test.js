import { i18n } from '../../localization';
import { formatsFor } from '../../localization/formats';
import { describeEvent } from './describeEvent';

const REQUEST = { part: 'Cap', supplier: 'Caps Ltd', fields: ['pfas', 'ink type'] };

function words(kind, detail = {}) {
  const { title, lines } = describeEvent(
    { kind, detail },
    i18n.getFixedT('en', 'history'),
    formatsFor('en'),
    { foodContact: true },
  );
  return [title, ...lines];
}

it('words each changed field, also one that was empty', () => {
  const changes = {
    grade: { from: null, to: 'NR' },
    markets: { from: [], to: ['DE', 'FR'] },
    docValidUntil: { from: '2027-01-31', to: null },
    foodContact: { from: null, to: false },
  };
  expect(words('sku_changed', { changes }).slice(1)).toEqual([
    'Recyclability: Not graded → Not recyclable',
    'Markets: none → Germany, France',
    'Valid until: 31 Jan 2027 → none',
    'Food contact: Not stated → No',
  ]);
});

it.each([
  [
    'request_sent',
    REQUEST,
    ['Request sent to the supplier', 'Cap · Caps Ltd', 'Asked for: PFAS and ink type'],
  ],
  ['answer_rejected', { ...REQUEST, fields: [] }, ['Supplier’s answer rejected', 'Cap · Caps Ltd']],
  ['photo_added', { caption: null, author: 'Ana' }, ['Photo added', 'Photo by Ana']],
  [
    'components_changed',
    { added: ['Lid'], changed: [], removed: [] },
    ['Components changed', 'Added: Lid'],
  ],
  [
    'doc_lapsed',
    { validUntil: '2027-05-31' },
    ['Declaration of Conformity expired', 'It was valid until 31 May 2027.'],
  ],
  [
    'document_amended',
    { kind: 'doc', version: 1, validUntil: '2027-12-31' },
    [
      'Document’s details changed',
      'Declaration of Conformity',
      'Version 1',
      'Valid until 31 Dec 2027',
    ],
  ],
  ['something_new', {}, ['Another change was recorded']],
])('words %s', (kind, detail, expected) => expect(words(kind, detail)).toEqual(expected));

it('gives a failing result with its value, limit and article', () => {
  const measures = [{ id: 'heavy_metals', value: 140, unit: 'mg/kg' }];
  const result = { part: 'Cap', field: 'heavy_metals', value: { status: 'given', measures } };
  expect(words('result_recorded', result)).toEqual([
    'Result beyond a legal limit',
    'Cap · Heavy metals',
    'Heavy metals, sum of all four: 140 mg/kg. The limit in Article 5(4) is 100 mg/kg.',
  ]);
  const resolution = { kind: 'not_this_part', reason: 'Wrong sample', by: 'Ana' };
  expect(words('result_resolved', { ...result, resolution }).slice(3)).toEqual([
    'A reviewer found that it is not about this part.',
    'Reason: Wrong sample',
    'Reviewed by Ana',
  ]);
});

it('names a waiver as such, with its reason', () => {
  const waivers = [{ field: 'pfas', reason: 'Outer carton' }];
  expect(words('answer_accepted', { ...REQUEST, waivers })).toContain(
    'Waiver for PFAS: Outer carton',
  );
});

it('says what lapsed, and when', () => {
  const declaration = { kind: 'substance', title: 'Lab report', version: 1 };
  expect(words('evidence_lapsed', { ...declaration, validUntil: '2027-05-31' })).toEqual([
    'Evidence expired',
    'Lab report',
    'Version 1',
    'It was valid until 31 May 2027.',
  ]);
});
