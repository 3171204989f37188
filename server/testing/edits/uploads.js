import assert from 'node:assert/strict';
import { fillerPdf } from '../backoffice.js';
import { skuByCode } from '../documents.js';
import { watchLock } from '../load.js';
import { until } from '../until.js';
import { fileNamed, onWebsite, settled } from '../website.js';
import { sending, stageOn, uniqueName } from './stage.js';

function skuFile(count) {
  const rows = Array.from({ length: count }, () => `${uniqueName()},Jar`);
  return fileNamed('skus.csv', ['sku_code,sku_name', ...rows].join('\n'));
}

const idOf = ({ path }) => path.split('/').at(-1);

/** Takes a file of one new SKU to its matching page, and with `/match` on to its preview. */
async function uploaded({ bystander, site }, ...steps) {
  let page = await site.at('import');
  for (const form of [['/new/skus', { file: skuFile(1) }], ...steps.map((step) => [step])])
    page = await settled(bystander, site, await page.submit(...form));
  return { page, id: idOf(page) };
}

const skuCountOf = async ({ admin }) => (await admin.all('/workspaces'))[0].skuCount;

async function withSku({ bystander, admin }) {
  const code = uniqueName();
  await bystander.save(admin.workspaceId, [{ code, name: 'Jar' }]);
  return skuByCode(admin, code);
}

export const UPLOAD_EDITS = {
  async 'confirming an import'({ bystander }) {
    // Any other change to its workspace could lead to a new preview.
    const stage = await stageOn(bystander);
    const { page } = await uploaded(stage, '/match');
    return [sending(stage.site, page, '/confirm'), async () => (await skuCountOf(stage)) === 1];
  },
  async 'matching columns'(stage) {
    const { page, id } = await uploaded(stage);
    return [sending(stage.site, page, '/match'), stage.lacks('uploads', { id, state: 'matching' })];
  },
  async 'discarding an upload'(stage) {
    const { page, id } = await uploaded(stage);
    return [sending(stage.site, page, '/discard'), stage.lacks('uploads', { id })];
  },
  async 'uploading documents'(stage) {
    const name = `${uniqueName()}.pdf`;
    const send = await stage.form(['documents'], '/documents', {
      files: fileNamed(name, fillerPdf()),
    });
    return [send, stage.has('uploadFiles', { name })];
  },
  async 'uploading a new DoC'(stage) {
    const [{ id }, name] = [await withSku(stage), `${uniqueName()}.pdf`];
    const doc = { file: fileNamed(name, fillerPdf()), issued_at: '2026-01-01' };
    return [await stage.form(['skus', id], '/doc', doc), stage.has('uploadFiles', { name })];
  },
};

// More than one of the batches in which an import writes.
const SKUS = 2200;

/**
 * Confirms an import on the server at `url`, and lets a fault `begin` while it is being saved, or
 * else at once. After its `end`, the import goes on by itself or asks to be confirmed again, and is
 * then there once.
 */
export async function assertImportSurvives(bystander, url, { begin, end, beginsAtOnce }) {
  const stage = await stageOn(bystander);
  const site = await onWebsite({ url }, stage.admin);
  async function next(page, ...form) {
    const { path } = await page.submit(...form);
    await until(async () => !(await site.send('GET', `${path}/progress`)).body.isRunning);
    return site.open(path);
  }
  const matching = await next(await site.at('import'), '/new/skus', { file: skuFile(SKUS) });
  const preview = await next(matching, '/match');
  const isIn = (state) => stage.row('uploads', { id: idOf(preview), state });
  const lock = await watchLock(bystander.env, stage.admin.workspaceId);
  try {
    if (beginsAtOnce) begin();
    assert.equal((await sending(site, preview, '/confirm')(url)).status, 303);
    await until(async () => !(await isIn('importing')) || lock.isLocked());
    begin();
    // On a full disk, taking the lock may fail too.
    await until(async () => !(await lock.isLocked().catch(() => false)));
    assert.equal(await skuCountOf(stage), (await isIn('done')) ? SKUS : 0);
  } finally {
    end();
    await lock.close();
  }

  await until(async () => {
    // As if the failed attempt's lease had run out.
    await bystander.context.db.updateTable('uploads').set({ leasedUntil: null }).execute();
    return !(await isIn('importing'));
  });
  let page = await site.open(preview.path);
  if (!(await isIn('done'))) {
    assert.match(page.text, /disk is full|cannot reach its storage/);
    page = await next(await next(page, '/match'), '/confirm');
  }
  assert.match(page.text, /File imported/);
  assert.equal(await skuCountOf(stage), SKUS);
  assert.equal((await site.at('people', 'activity')).text.match(/File imported/g).length, 1);
}
