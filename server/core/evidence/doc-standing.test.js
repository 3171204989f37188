import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importSkus } from '../../imports/import-skus.js';
import { companyWith } from '../../testing/evidence.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';
import { withdrawDocument } from './withdraw.js';

const sheet = (doc_state, doc_valid_until = '') => ({
  sheet: { sku_code: 'A', sku_name: 'Jar', doc_state, doc_valid_until },
});
const doc = (issued_at, valid_until, language) => ({
  sku_code: 'A',
  kind: 'doc',
  issued_at,
  valid_until,
  language,
});
const file = (...docs) => ({ docs });
const withdraw = (issuedOn) => ({ withdrawn: issuedOn });

// Today is 15 June 2027. Each case is its steps, then the SKU's state and last day, then the
// standings of its DoCs in the order of filing, and what the last import must say.
const CASES = {
  'a dated DoC issues a missing one': [
    [sheet('missing'), file(doc('2027-01-01'))],
    'issued',
    'current',
  ],
  'a dated DoC issues a draft, and an undated one does not': [
    [sheet('draft'), file(doc('')), file(doc('2027-01-01'))],
    'issued',
    'draft current',
  ],
  "the newest first file takes the sheet's state and date": [
    [sheet('expired', '2028-01-01'), file(doc('2026-01-01'), doc('2027-01-01'))],
    'expired 2028-01-01',
    'superseded expired',
  ],
  'a first file keeps a last day of its own': [
    [sheet('expired', '2027-01-31'), file(doc('2027-01-01', '2029-01-01'))],
    'issued 2029-01-01',
    'current',
  ],
  "a first file dated after the sheet's day is a renewal": [
    [sheet('issued', '2027-01-31'), file(doc('2027-02-01'))],
    'issued',
    'current',
  ],
  'a renewal is current': [
    [sheet('issued', '2027-01-31'), file(doc('2026-02-01')), file(doc('2027-02-01'))],
    'issued',
    'superseded current',
  ],
  'a version from before the last day takes that day': [
    [sheet('issued', '2027-01-31'), file(doc('2026-02-01')), file(doc('2027-01-31'))],
    'expired 2027-01-31',
    'superseded expired',
  ],
  'an older version changes nothing': [
    [
      sheet('missing'),
      file(doc('2027-01-01', '2027-03-01')),
      file(doc('2026-01-01', '2030-01-01')),
    ],
    'expired 2027-03-01',
    'expired superseded',
  ],
  "a translation shares its original's last day": [
    [
      sheet('missing'),
      file(doc('2027-01-01', '2028-01-01', 'en')),
      file(doc('2027-01-01', '2030-01-01', 'de')),
    ],
    'issued 2028-01-01',
    'current current',
    /share their original's last day/,
  ],
  'withdrawing a renewal brings back the expired version as expired': [
    [
      sheet('issued', '2027-01-31'),
      file(doc('2026-02-01')),
      file(doc('2027-02-01')),
      withdraw('2027-02-01'),
    ],
    'expired 2027-01-31',
    'expired withdrawn',
  ],
  'an undated older version outlasts no successor': [
    [
      sheet('missing'),
      file(doc('2026-01-01'), doc('2027-01-01', '2027-03-01')),
      withdraw('2027-01-01'),
    ],
    'expired 2027-03-01',
    'expired withdrawn',
  ],
  'with no version left the DoC is missing, whatever the sheet repeats': [
    [sheet('issued'), file(doc('2027-01-01')), withdraw('2027-01-01'), sheet('issued')],
    'missing',
    'withdrawn',
    /repeats/,
  ],
  'a sheet that says something new holds': [
    [sheet('issued'), file(doc('2027-01-01')), sheet('draft')],
    'draft',
    'not_issued',
  ],
  "a sheet's new date goes to the version": [
    [
      sheet('issued'),
      file(doc('2026-01-01')),
      sheet('issued', '2027-03-01'),
      file(doc('2027-04-01')),
      withdraw('2027-04-01'),
    ],
    'expired 2027-03-01',
    'expired withdrawn',
  ],
  'a sheet never changes a filed last day': [
    [sheet('issued'), file(doc('2027-01-01', '2027-03-01')), sheet('issued', '2030-01-01')],
    'expired 2027-03-01',
    'expired',
    /last day of its own/,
  ],
  'a date before the issue is ignored, with its state': [
    [sheet('issued'), file(doc('2027-02-01')), sheet('expired', '2027-01-31')],
    'issued',
    'current',
    /before the current DoC/,
  ],
  'a repeated sheet undoes no renewal': [
    [sheet('expired', '2027-01-31'), file(doc('2027-02-01')), sheet('expired', '2027-01-31')],
    'issued',
    'current',
    /repeats/,
  ],
  'an edit by hand holds where a sheet would not': [
    [sheet('draft'), file(doc('2027-02-01')), { ...sheet('draft'), byHand: true }],
    'draft',
    'not_issued',
  ],
};

describeOnBoth("a DoC's standing", (engine) => {
  const server = useServer({ engine });

  async function take(company, { sheet: row, byHand, docs, withdrawn }) {
    if (row) return importSkus(server.context, company.workspaceId, { rows: [row] }, { byHand });
    if (docs) return company.file(...docs);
    const { id } = (await company.sku('A')).documents.find(
      ({ issuedOn }) => issuedOn === withdrawn,
    );
    return withdrawDocument(server.context, id);
  }

  for (const [name, [steps, state, standings, notice]] of Object.entries(CASES)) {
    it(name, async () => {
      const company = await companyWith(server);
      let last;
      for (const step of steps) last = await take(company, step);
      const sku = await company.sku('A');
      const [row] = await company.admin.all('/skus');
      for (const { docState, docValidUntil } of [sku, row])
        assert.equal(`${docState} ${docValidUntil ?? ''}`.trim(), state);
      const inOrder = sku.documents.toSorted((a, b) => a.id.localeCompare(b.id));
      assert.equal(inOrder.map(({ standing }) => standing).join(' '), standings);
      if (notice) assert.match(last.notices.join(), notice);
    });
  }

  it('stays with each SKU of a family that shares the file', async () => {
    const company = await companyWith(server, sheet('missing').sheet, {
      ...sheet('missing').sheet,
      sku_code: 'B',
    });
    await company.file({ ...doc('2027-01-01'), sku_code: 'A, B' });
    await withdrawDocument(server.context, (await company.sku('A')).documents[0].id);
    const states = (await company.admin.all('/skus')).map(
      ({ code, docState }) => `${code} ${docState}`,
    );
    assert.deepEqual(states.sort(), ['A missing', 'B issued']);
  });
});
