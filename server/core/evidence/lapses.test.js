import assert from 'node:assert/strict';
import { it } from 'node:test';
import { skuOn } from '@packaging-tracker/rules/evidence/standing';
import { acceptAnswer } from '../../requests/review.js';
import { fillerPdf } from '../../testing/backoffice.js';
import { capRow, companyWith } from '../../testing/evidence.js';
import { useServer } from '../../testing/server.js';
import { describeOnBoth } from '../../testing/storage.js';

const statement = (valid_until, more) => ({
  supplier: 'Capsula',
  kind: 'substance',
  issued_at: '2022-01-10',
  valid_until,
  ...more,
});

describeOnBoth('evidence with a last day', (engine) => {
  const server = useServer({ engine });
  const lapseNotices = async ({ admin }) =>
    (await admin.all('/notifications')).filter(({ title }) => /lapsed/.test(title));

  it('counts for nothing once it has ended, also when the day comes with a second import', async () => {
    const company = await companyWith(server, capRow('A'));
    const content = fillerPdf();
    await company.file(statement('', { content }));
    assert.equal(await company.level(), 100);
    const { created, updated } = await company.file(statement('2023-01-09', { content }));
    const { documents } = await company.sku('A');
    assert.deepEqual(
      [created, updated, documents.map(({ standing }) => standing)],
      [0, 1, ['expired']],
    );
    assert.equal(await company.level(), 0);
  });

  it('warns for 30 days, ends at midnight in Brussels, and is announced once', async () => {
    const company = await companyWith(
      server,
      capRow('A'),
      capRow('B'),
      capRow('C', { part_code: 'C-2', doc_valid_until: '2027-07-31' }),
    );
    await company.file(
      statement('2027-07-31', { part_code: 'C-1' }),
      statement('', { part_code: 'C-2' }),
    );
    const readEarlier = await company.sku('A');
    await company.goTo('2027-06-30T21:59:00Z');
    assert.equal((await company.advisories())['evidence-lapsing'], undefined);
    await company.goTo('2027-06-30T22:00:00Z');
    assert.equal((await company.advisories())['evidence-lapsing'], 2);
    const preview = await company.admin.get(
      `/components/${readEarlier.components[0].id}/request-preview`,
    );
    assert.deepEqual(preview.body.fields, ['heavy_metals', 'pfas']);
    await company.goTo('2027-07-31T21:59:00Z');
    assert.equal(await company.level(), 100);

    await company.goTo('2027-07-31T22:00:00Z');
    assert.equal(await company.level(), 0);
    const [notice, ...others] = await lapseNotices(company);
    assert.match(notice.body, /3 SKUs.*31 July 2027/);
    assert.deepEqual(others, []);
    const lapses = (await company.history('B')).filter(({ kind }) => kind === 'evidence_lapsed');
    assert.deepEqual(
      lapses.map(({ at }) => at),
      ['2027-08-01T00:00:00.000Z'],
    );
    const offline = skuOn(readEarlier, '2027-08-01');
    assert.deepEqual([offline.hasGaps, offline.documents[0].standing], [true, 'expired']);
  });

  it('lapses on its own day even if the server was off', async () => {
    const company = await companyWith(
      server,
      capRow('A', {
        heavy_metals: '3',
        results_valid_until: '2027-08-10',
        doc_valid_until: '2027-09-10',
      }),
    );
    await company.goTo('2028-01-01T12:00:00Z');
    const history = await company.history('A');
    assert.deepEqual(
      history.slice(0, 2).map(({ kind, at }) => `${kind} ${at.slice(0, 10)}`),
      ['doc_lapsed 2027-09-11', 'evidence_lapsed 2027-08-11'],
    );
    assert.equal((await lapseNotices(company)).length, 2);
  });

  it('counts until its renewal is accepted, and then ends with no alarm', async () => {
    const company = await companyWith(server, capRow('A', { food_contact: 'no' }));
    await company.file(statement('2027-06-30'));
    const id = await company.answered(
      'A',
      undefined,
      { heavy_metals: '4' },
      { 'new.pdf': fillerPdf() },
    );
    assert.deepEqual(
      [await company.level(), (await company.advisories())['evidence-lapsing']],
      [100, 1],
    );
    const { answer } = await acceptAnswer(server.context, id, { validUntil: '2029-06-30' });
    assert.deepEqual([answer.validUntil, answer.files[0].validUntil], ['2029-06-30', '2029-06-30']);
    assert.equal((await company.advisories())['evidence-lapsing'], undefined);
    await company.goTo('2027-07-02T12:00:00Z');
    assert.deepEqual([await company.level(), await lapseNotices(company)], [100, []]);
    await company.goTo('2029-07-01T12:00:00Z');
    assert.deepEqual(await company.gaps('A'), ['heavy_metals']);
  });
});
