import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { importSkus } from '../../imports/import-skus.js';
import { signedIn } from '../../testing/client.js';
import { runCommand } from '../../testing/command.js';
import { skuByCode } from '../../testing/documents.js';
import { startServer } from '../../testing/server.js';
import { createStorage, describeOnBoth } from '../../testing/storage.js';
import { withdrawDocument } from './withdraw.js';

// A backup that release 1.0.0 wrote, with a SKU for each kind of evidence that it could hold.
const BACKUP = fileURLToPath(new URL('../../testing/upgrades/evidence-1.0.0.zip', import.meta.url));
const WORKSPACE = '01a300cf-4cc5-75b9-8504-5c80eebe83d1';
const COPY_ON_B = '01a300cf-4f98-707b-ad50-d5321b01d4ad';

describeOnBoth('the evidence of release 1.0.0', (engine) => {
  let storage, server, sku;
  before(async () => {
    storage = await createStorage(engine);
    const { code, stderr } = await runCommand(['restore', BACKUP], storage);
    assert.equal(code, 0, stderr);
    server = await startServer({ env: storage.env, now: '2027-06-15T12:00:00Z' });
    const admin = await signedIn(server.url, {
      email: 'admin@larkfield.example',
      workspaceId: WORKSPACE,
    });
    sku = (skuCode) => skuByCode(admin, skuCode);
  });
  after(() => server.close().then(storage.remove));

  const gaps = async (code) => (await sku(code)).components[0].missingFields;
  const standings = async (code, wanted) =>
    (await sku(code)).documents
      .filter(({ kind }) => kind === wanted)
      .map(({ standing, validUntil }) => `${standing} ${validUntil}`);

  it("keeps each DoC state, and gives the SKU's date to its versions", async () => {
    assert.deepEqual(
      [(await sku('WHOLE')).docState, (await sku('DRAFT')).docState],
      ['expired', 'draft'],
    );
    assert.deepEqual(await standings('WHOLE', 'doc'), [
      'expired 2027-03-31',
      'superseded 2027-03-31',
    ]);
    assert.deepEqual(await standings('DRAFT', 'doc'), ['not_issued null']);
  });

  it('lets a declaration cover the parts that its pack has, and a dossier replace an older one', async () => {
    assert.deepEqual(await gaps('WHOLE'), []);
    assert.deepEqual((await standings('WHOLE', 'dossier')).sort(), [
      'current null',
      'superseded null',
    ]);
  });

  it('raises a rejected failing answer, and keeps an override', async () => {
    assert.deepEqual(
      [(await sku('FAILED')).beyondLimit, (await sku('GLASS')).beyondLimit],
      [true, false],
    );
    assert.deepEqual(await gaps('GLASS'), []);
  });

  it('lets PFAS that passed for a non-food pack cover no food pack', async () => {
    assert.deepEqual(await gaps('CRATE'), []);
    await importSkus(server.context, WORKSPACE, {
      rows: [{ sku_code: 'CRATE', food_contact: 'yes' }],
    });
    assert.deepEqual((await sku('CRATE')).components[0].undeclaredFields, ['pfas']);
  });

  it('makes one record of the copies, which covers what was asked and answers to their ids', async () => {
    const [[onA], [onB]] = [(await sku('A')).documents, (await sku('B')).documents];
    assert.deepEqual([onB.id, onB.covers, await gaps('B')], [onA.id, ['heavy_metals'], ['pfas']]);
    await withdrawDocument(server.context, COPY_ON_B);
    assert.deepEqual(await standings('A', 'substance'), ['withdrawn null']);
  });
});
