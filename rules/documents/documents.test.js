import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { documentFileName, skuFolderName, uniqueNames } from './file-names.js';
import { AUDIENCES, packFlaws } from './pack.js';
import { shelveDocuments } from './shelf.js';
import { newerVersion, shareWarnings } from './sharing.js';
import { seriesOf, versionStates } from './versions.js';

/** Documents as they would stand after being filed in this order. */
function filed(...entries) {
  const documents = [];
  for (const entry of entries) {
    const document = { kind: 'doc', language: 'en', issuedOn: '2026-01-01', ...entry };
    const series = seriesOf(document);
    const version = documents.filter((other) => other.series === series).length + 1;
    documents.push({ ...document, id: documents.length, series, version });
  }
  return versionStates(documents).map((state, index) => ({ ...documents[index], ...state }));
}
const statuses = (...entries) => filed(...entries).map(({ status }) => status);
const [march, june] = [{ issuedOn: '2026-03-01' }, { issuedOn: '2026-06-01' }];
const draft = { issuedOn: null };

test('the latest date is current, and the later filing wins a tie', () => {
  assert.deepEqual(statuses(june, march), ['current', 'superseded']);
  assert.deepEqual(statuses(june, june), ['superseded', 'current']);
});

test('a draft supersedes nothing, and a withdrawal brings the version before back', () => {
  assert.deepEqual(statuses(march, draft), ['current', 'draft']);
  assert.deepEqual(statuses(march, { ...june, withdrawn: true }), ['current', 'withdrawn']);
});

test('only a DoC is outdated by another language', () => {
  const german = { ...march, language: 'de' };
  assert.deepEqual(statuses(german, june), ['superseded', 'current']);
  assert.deepEqual(statuses(german, march), ['current', 'current']);
  const dossiers = [german, june].map((entry) => ({ ...entry, kind: 'dossier' }));
  assert.deepEqual(statuses(...dossiers), ['current', 'current']);
});

test('a version with no language replaces each named one, or is replaced by it, by date', () => {
  const dossier = (dated, language) => ({ ...dated, kind: 'dossier', language });
  assert.deepEqual(statuses(dossier(march, 'de'), dossier(march, 'fr'), dossier(june, null)), [
    'superseded',
    'superseded',
    'current',
  ]);
  assert.deepEqual(statuses(dossier(march, null), dossier(june, 'de')), ['superseded', 'current']);
  assert.deepEqual(statuses(dossier(june, null), dossier(june, 'de')), ['current', 'current']);
});

test('a declaration supersedes another only for what both cover', () => {
  const declaration = (dated, ...covers) => ({ ...dated, kind: 'substance', covers });
  const both = declaration({}, 'heavy_metals', 'pfas');
  assert.deepEqual(
    filed(both, declaration(march, 'heavy_metals')).map(({ countsFor }) => countsFor),
    [['pfas'], ['heavy_metals']],
  );
  assert.deepEqual(statuses(both, declaration(march, 'heavy_metals'), declaration(june, 'pfas')), [
    'superseded',
    'current',
    'current',
  ]);
});

test('declarations differ by part and title, and a DoC by neither', () => {
  const pfas = { kind: 'substance', title: 'PFAS' };
  assert.deepEqual(
    statuses(
      pfas,
      { ...pfas, title: 'Metals' },
      { ...pfas, partKey: 'cap' },
      { ...pfas, title: 'pfas ' },
    ),
    ['superseded', 'current', 'current', 'current'],
  );
  assert.deepEqual(statuses({ title: 'Old' }, { title: 'New' }), ['superseded', 'current']);
});

const components = [
  { name: 'Bottle', partKey: 'bottle', breaches: [] },
  { name: 'Cap', partKey: 'cap', breaches: [] },
];
const skuWith = (...entries) => ({ docState: 'missing', components, documents: filed(...entries) });

test('papers about one part do not pass for the whole pack', () => {
  const cap = { kind: 'substance', partKey: 'cap' };
  const flawsOf = (sku) => packFlaws(sku, AUDIENCES.authority, '2027-06-15');
  assert.deepEqual(flawsOf(skuWith(draft, cap, { kind: 'dossier', partKey: 'cap' })), [
    { kind: 'doc', reason: 'draft-only', parts: [] },
    { kind: 'dossier', reason: 'none', parts: [] },
    { kind: 'substance', reason: 'parts-uncovered', parts: ['Bottle'] },
  ]);
  const complete = skuWith(june, { kind: 'dossier' }, cap, { ...cap, partKey: 'bottle' });
  assert.deepEqual(flawsOf({ ...complete, docState: 'issued' }), []);
});

test('the shelf folds older versions away and names a DoC that is issued with no file', () => {
  const [docs] = shelveDocuments(skuWith(draft, march, june, draft));
  assert.deepEqual(
    [docs.shown, docs.older].map((list) => list.map(({ version }) => version)),
    [
      [3, 4],
      [2, 1],
    ],
  );
  const [none] = shelveDocuments({ ...skuWith(), docState: 'issued' });
  assert.equal(none.absence.reason, 'issued-without-file');
});

test('a superseded, draft or expired DoC and a dossier warn before they are shared', () => {
  const documents = filed(march, june, draft, { kind: 'dossier' }, { kind: 'dpp' });
  const sku = { docState: 'issued', docValidUntil: '2026-12-31' };
  const warningsOn = (today) => documents.map((document) => shareWarnings(document, sku, today));
  assert.deepEqual(warningsOn('2026-12-31'), [['superseded'], [], ['draft'], ['confidential'], []]);
  assert.deepEqual(warningsOn('2027-01-01')[1], ['expired']);
});

test('a newer version is offered, in another language if need be', () => {
  const documents = filed(march, { ...march, language: 'de' }, june, draft);
  assert.deepEqual(
    documents.map((document) => newerVersion(document, documents)?.id ?? null),
    [2, 2, null, null],
  );
});

test('a file name tells the recipient what it is', () => {
  const document = { kind: 'doc', version: 3, language: 'de', mime: 'application/pdf', ...june };
  assert.equal(
    documentFileName('SKU-1042', document),
    'SKU-1042_Declaration-of-Conformity_v3_de.pdf',
  );
  assert.equal(
    documentFileName('A/7', { ...document, kind: 'substance', component: 'Füße', title: 'PFAS' }),
    'A-7_Substance-Declaration_Füße_PFAS_v3_de.pdf',
  );
  assert.deepEqual(
    ['МЛЯКО 7', 'Δήλωση', '牛乳/1', 'Fu\u0308ße', 'a\u202eb'].map((code) => skuFolderName(code)),
    ['МЛЯКО-7', 'Δήλωση', '牛乳-1', 'Füße', 'a-b'],
  );
});

test('no text makes an unsafe file name, and names never collide', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('..', '../a', 'NUL', '-r', '牛'.repeat(200), '𠮷'.repeat(200)),
  );
  fc.assert(
    fc.property(text, text, (code, title) => {
      const name = documentFileName(code, {
        kind: 'substance',
        title,
        component: title,
        version: 1,
      });
      assert.match(name, /^(?![.-])[\p{L}\p{M}\w.-]+$/u);
      assert.ok(Buffer.byteLength(name) <= 230);
      assert.doesNotMatch(skuFolderName(code), /\.\.|^nul$|^$/i);
    }),
    { seed: 40 },
  );
  const unique = uniqueNames(['index.pdf']);
  assert.deepEqual(
    [unique('INDEX', '.pdf'), unique('a'), unique('A')],
    ['INDEX_2.pdf', 'a', 'A_2'],
  );
});
