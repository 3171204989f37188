import assert from 'node:assert/strict';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { readConfig } from '../platform/config.js';
import { openTracker } from '../open-tracker.js';
import { outageOf } from '../platform/errors.js';
import { changePortfolio } from '../core/change.js';
import { fillerPdf, holderOf, keyFor, uploadForm } from './backoffice.js';
import { call } from './client.js';
import { skuByCode } from './documents.js';
import { cap, newSupplier, postAnswer, skuWith } from './requests.js';
import { startServer } from './server.js';

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A server that only furnishes and reads the data. It leaves timed work to the process on trial. */
export async function startBystander(options) {
  const server = await startServer({ now: null, sandbox: false, ...options });
  await server.context.jobs.stop();
  return server;
}

const noisyPhoto = () =>
  sharp(randomBytes(32 * 32 * 3), { raw: { width: 32, height: 32, channels: 3 } })
    .jpeg()
    .toBuffer();

/**
 * A new workspace, with one function for each kind of write. Each takes a server's address, and
 * notes what was acknowledged. `assertKept(url)` then looks for all of it there.
 */
export async function workspaceUnderLoad(bystander) {
  const admin = await bystander.workspace([skuWith('S1', [cap(newSupplier())])]);
  const key = await keyFor(bystander, admin);
  const { id: skuId, components } = await skuByCode(admin, 'S1');
  const [{ id: componentId, supplierId }] = components;
  const { body: request } = await admin.post('/supplier-requests', { componentId, supplierId });
  const acknowledged = { reminders: [], skus: [], photos: [], documents: [], evidence: [] };
  const send = (url, method, path, body) =>
    call(url, method, path, { headers: admin.headers(), body });

  function noting(kind, reply, value) {
    if (reply.status < 400) acknowledged[kind].push(value);
    return reply;
  }

  const writes = {
    async reminder(url) {
      const body = { title: 'Check the labels', fireAt: '2090-01-01T00:00:00.000Z' };
      const reply = await send(url, 'POST', '/reminders', body);
      return noting('reminders', reply, reply.body.id);
    },
    async sku(url) {
      const row = { sku_code: randomUUID(), sku_name: 'Jar' };
      return noting(
        'skus',
        await holderOf({ url }, key).put('/skus', { rows: [row] }),
        row.sku_code,
      );
    },
    async photo(url) {
      const form = uploadForm({}, await noisyPhoto());
      const reply = await send(url, 'POST', `/skus/${skuId}/photos`, form);
      return noting('photos', reply, reply.body.fileKey);
    },
    async document(url, bytes = 100_000) {
      const pdf = fillerPdf(bytes);
      const form = uploadForm({ sku_code: 'S1', kind: 'dossier' }, pdf);
      return noting(
        'documents',
        await holderOf({ url }, key).post('/documents', form),
        sha256Of(pdf),
      );
    },
    async evidence(url) {
      const pdf = fillerPdf(100_000);
      const page = url + new URL(request.answerUrl).pathname;
      const reply = await postAnswer(page, { intent: 'save' }, { 'report.pdf': pdf });
      return noting('evidence', reply, sha256Of(pdf));
    },
  };

  async function assertKept(url) {
    const { db } = bystander.context;
    const column = async (table, name) =>
      (await db.selectFrom(table).select(name).execute()).map((row) => row[name]);
    const stored = {
      reminders: await column('reminders', 'id'),
      skus: await column('skus', 'code'),
      photos: await column('photos', 'fileKey'),
      documents: await column('documents', 'fileKey'),
      evidence: await column('answerFiles', 'fileKey'),
    };
    for (const [kind, values] of Object.entries(acknowledged)) {
      assert.ok(values.length > 0, `No ${kind} were acknowledged`);
      const lost = values.filter((value) => !stored[kind].includes(value));
      assert.deepEqual(lost, [], `Acknowledged ${kind} were lost`);
    }
    // A draft's files are the supplier's alone until they are sent.
    await db.updateTable('answerFiles').set({ sentAt: request.sentAt }).execute();
    // Acknowledged or not, no row may point to a file that is missing or cut short.
    for (const fileKey of [...stored.photos, ...stored.documents, ...stored.evidence])
      assert.equal(sha256Of((await send(url, 'GET', `/files/${fileKey}`)).body), fileKey);
  }

  return { admin, key, skuId, writes, assertKept };
}

/**
 * Keeps writes of every kind running on a server process, and kills it the moment that it
 * acknowledges one of the kind `trigger`.
 */
export async function killUnderLoad(victim, writes, trigger) {
  async function keepWriting([kind, write]) {
    // Three a round stay within the limits on photos and evidence.
    for (let count = 0; count < 3; count += 1) {
      const reply = await write(victim.url).catch((error) => assert.ok(victim.child.killed, error));
      if (!reply) return;
      assert.ok(reply.status < 400, `${kind} gave ${reply.status}`);
      if (kind === trigger) return victim.stop('SIGKILL');
    }
  }
  await Promise.all(Object.entries(writes).map(keepWriting)).finally(() => victim.stop('SIGKILL'));
}

/** Gives `isLocked()`: whether another process is in the middle of changing the workspace. */
export async function watchLock(env, workspaceId) {
  const probe = await openTracker({ ...readConfig(env), lockWaitMs: 1 });
  const isLocked = () =>
    changePortfolio(probe, workspaceId, () => false).catch((error) => {
      if (outageOf(error)?.code !== 'busy') throw error;
      return true;
    });
  return { isLocked, close: probe.close };
}
