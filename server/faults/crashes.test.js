import assert from 'node:assert/strict';
import { once } from 'node:events';
import { utimes } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { fillerPdf, uploadForm } from '../testing/backoffice.js';
import { spawnCommand, spawnServer } from '../testing/command.js';
import { killUnderLoad, startBystander, watchLock, workspaceUnderLoad } from '../testing/load.js';
import { startUpload } from '../testing/slow-upload.js';
import { describeOnBoth, spooled, storedKeys } from '../testing/storage.js';
import { csvFile } from '../testing/table-files.js';
import { until } from '../testing/until.js';

const SERVER_KILLS = 10;
const IMPORT_KILLS = { sqlite: 20, postgres: 3 };
// More than one of the batches in which an import writes.
const SKUS = 1100;
const DAY_MS = 86_400_000;

// The test of several servers does this on PostgreSQL.
describe('kill -9 of a server', () => {
  it('during writes and uploads loses none that was acknowledged, and leaves no litter', async (test) => {
    const bystander = await startBystander();
    test.after(bystander.close);
    const { env, context } = bystander;
    const { key, writes, assertKept } = await workspaceUnderLoad(bystander);
    const kinds = Object.keys(writes);
    for (let kill = 0; kill < SERVER_KILLS; kill += 1) {
      const victim = await spawnServer({ env });
      const litter = spooled(env).length;
      const form = uploadForm({ sku_code: 'S1', kind: 'dossier' }, fillerPdf());
      await startUpload(
        `${victim.url}/backoffice/documents`,
        { authorization: `Bearer ${key}` },
        form,
      );
      await until(() => spooled(env).length > litter);
      await killUnderLoad(victim, writes, kinds[kill % kinds.length]);
    }
    await assertKept(bystander.url);

    const yesterday = new Date(Date.now() - DAY_MS);
    for (const file of spooled(env)) await utimes(file, yesterday, yesterday);
    await context.jobs.runDue();
    context.clock.set(context.clock.instant(2 * DAY_MS));
    await context.jobs.runDue();
    assert.deepEqual(spooled(env), []);
    const held = ['photos', 'documents', 'answerFiles'].map((table) =>
      context.db.selectFrom(table).select('fileKey').execute(),
    );
    const heldKeys = (await Promise.all(held)).flat().map(({ fileKey }) => fileKey);
    assert.deepEqual(new Set(await storedKeys(context)), new Set(heldKeys));
  });
});

describeOnBoth('kill -9 of an import', (engine) => {
  it('leaves all of it or none', async (test) => {
    const bystander = await startBystander({ engine });
    const admin = await bystander.workspace();
    const { env, context } = bystander;
    const lock = await watchLock(env, admin.workspaceId);
    test.after(() => lock.close().then(bystander.close));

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
});
