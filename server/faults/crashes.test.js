import assert from 'node:assert/strict';
import { once } from 'node:events';
import { utimes } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { knownMigrations } from '../platform/db/migrate.js';
import { schemaOf } from '../platform/db/schema.js';
import { atEnd } from '../testing/at-end.js';
import { fillerPdf, uploadForm } from '../testing/backoffice.js';
import { spawnCommand, spawnServer } from '../testing/command.js';
import { assertEditsKept, isTaken, prepareEdits, SERVE } from '../testing/edits/index.js';
import {
  killUnderLoad,
  startBystander,
  watchLock,
  workspaceUnderLoad,
  WRITES_OF_A_KIND,
} from '../testing/load.js';
import { startUpload } from '../testing/slow-upload.js';
import { describeOnBoth, spooled, storedKeys } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';
import { until } from '../testing/until.js';
import { fileNamed, onWebsite, settled } from '../testing/website.js';
import { STORED } from '../testing/writes.js';

const IMPORT_KILLS = { sqlite: 12, postgres: 3 };
// More than one of the batches in which an import writes.
const SKUS = 1100;
const DAY_MS = 86_400_000;

// The test of several servers does this on PostgreSQL.
describe('kill -9 of a server', () => {
  it('during writes and uploads loses none that was acknowledged, and leaves no litter', async (test) => {
    const bystander = await startBystander();
    atEnd(test, bystander.close);
    const { env, context } = bystander;
    const kinds = Object.keys(STORED);
    const rounds = kinds.length * WRITES_OF_A_KIND;
    const { key, writes, assertKept } = await workspaceUnderLoad(bystander, { rounds });
    for (const kind of kinds) {
      const victim = await spawnServer({ env });
      const litter = spooled(env).length;
      const form = uploadForm({ sku_code: 'S1', kind: 'dossier' }, fillerPdf());
      await startUpload(
        `${victim.url}/backoffice/documents`,
        { authorization: `Bearer ${key}` },
        form,
      );
      await until(() => spooled(env).length > litter);
      await killUnderLoad(victim, writes, kind);
    }
    await assertKept(bystander.url);

    const yesterday = new Date(Date.now() - DAY_MS);
    for (const file of spooled(env)) await utimes(file, yesterday, yesterday);
    await context.jobs.runDue();
    context.clock.set(context.clock.instant(2 * DAY_MS));
    await context.jobs.runDue();
    assert.deepEqual(spooled(env), []);
    const { fileHolders } = await schemaOf(await knownMigrations());
    const held = fileHolders.map((table) =>
      context.db.selectFrom(table).select('fileKey').execute(),
    );
    const heldKeys = (await Promise.all(held)).flat().map(({ fileKey }) => fileKey);
    assert.deepEqual(new Set(await storedKeys(context)), new Set(heldKeys.filter(Boolean)));
  });

  it('during every kind of edit loses none that was acknowledged', async (test) => {
    const bystander = await startBystander();
    atEnd(test, bystander.close);

    /** Sends them all to a new server, and kills it as it acknowledges the `count`th. */
    async function killAfter(count, edits) {
      const victim = await spawnServer({ args: SERVE, env: bystander.env });
      const acknowledged = [];
      async function send(edit) {
        try {
          await until(() => isTaken(edit, victim.url));
        } catch (error) {
          return assert.ok(victim.child.killed, error);
        }
        if (acknowledged.push(edit) === count) await victim.stop('SIGKILL');
      }
      await Promise.all(edits.map(send)).finally(() => victim.stop('SIGKILL'));
      return acknowledged;
    }

    const edits = await prepareEdits(bystander);
    const first = await killAfter(Math.ceil(edits.length * 0.7), edits);
    const cutOff = edits.filter((edit) => !first.includes(edit)).map(({ name }) => name);
    const second = await killAfter(cutOff.length, await prepareEdits(bystander, cutOff));
    // As if the dead servers' leases had run out.
    await bystander.context.db.updateTable('uploads').set({ leasedUntil: null }).execute();
    const next = await spawnServer({ env: bystander.env });
    atEnd(test, () => next.stop('SIGKILL'));
    await assertEditsKept([...first, ...second]);
  });
});

describeOnBoth('kill -9 of an import', (engine) => {
  it('leaves all of it or none', async (test) => {
    const bystander = await startBystander({ engine });
    const admin = await bystander.workspace();
    const { env, context } = bystander;
    const lock = await watchLock(env, admin.workspaceId);
    atEnd(test, () => lock.close().then(bystander.close));

    /** Starts an import that renames and regrades every SKU, and waits until it is writing. */
    async function startImport(round) {
      const cells = `Round ${round},${round % 2 ? 'NR' : 'A'},DE`;
      const rows = Array.from({ length: SKUS }, (_, index) => `S${index},${cells}`);
      const file = csvFile('sku_code,sku_name,grade,markets', ...rows);
      const child = spawnCommand(['import', 'skus', file, '--workspace', admin.workspaceId], {
        env,
      });
      const exited = once(child, 'exit');
      await until(async () => child.exitCode !== null || (await lock.isLocked()));
      return { child, exited };
    }

    const first = await startImport(0);
    const start = performance.now();
    assert.deepEqual(await first.exited, [0, null]);
    const duration = performance.now() - start;
    const kills = IMPORT_KILLS[engine];
    let undone = 0;
    for (let round = 1; round <= kills; round += 1) {
      const { child, exited } = await startImport(round);
      // The kills are spread over the length of the transaction. Any moment must be safe.
      await Promise.race([exited, delay((duration * (round - 1)) / kills)]);
      child.kill('SIGKILL');
      await exited;
      await until(async () => !(await lock.isLocked()));
      const skus = await context.db.selectFrom('skus').select(['name', 'grade']).execute();
      assert.deepEqual([skus.length, new Set(skus.map(({ name }) => name)).size], [SKUS, 1]);
      const { ruleId } = (await admin.get('/next-step')).body;
      assert.equal(ruleId === 'not-recyclable', skus[0].grade === 'NR');
      if (skus[0].name !== `Round ${round}`) undone += 1;
    }
    assert.ok(undone > 0, 'No kill came in the middle of an import');
  });

  it('from the website leaves none, and the next server does it once', async (test) => {
    const bystander = await startBystander({ engine });
    const admin = await bystander.workspace();
    const { env, context } = bystander;
    atEnd(test, bystander.close);
    const site = await onWebsite(bystander, admin);
    const next = async (page, ...form) => settled(bystander, site, await page.submit(...form));
    const rows = Array.from({ length: 3 * SKUS }, (_, index) => `S${index},Jar`);
    const file = fileNamed('skus.csv', ['sku_code,sku_name', ...rows].join('\n'));
    const preview = await next(
      await next(await site.at('import'), '/new/skus', { file }),
      '/match',
    );
    const importing = await preview.submit('/confirm');
    const uploads = context.db.selectFrom('uploads').select(['state', 'leasedUntil']);

    const victim = await spawnServer({ env });
    const lock = await watchLock(env, admin.workspaceId);
    await until(async () => {
      const { state, leasedUntil } = await uploads.executeTakeFirst();
      return state !== 'importing' || (leasedUntil && (await lock.isLocked()));
    }).finally(() => victim.stop('SIGKILL').then(lock.close));
    const skuCount = async () => (await admin.all('/workspaces'))[0].skuCount;
    const { state } = await uploads.executeTakeFirst();
    assert.equal(await skuCount(), state === 'done' ? rows.length : 0);

    // As if the dead server's lease had run out.
    await context.db.updateTable('uploads').set({ leasedUntil: null }).execute();
    assert.match((await settled(bystander, site, importing)).text, /File imported/);
    assert.equal(await skuCount(), rows.length);
    assert.equal((await site.at('people', 'activity')).text.match(/File imported/g).length, 1);
  });
});
