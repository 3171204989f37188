import assert from 'node:assert/strict';
import { readConfig } from '../platform/config.js';
import { openTracker } from '../open-tracker.js';
import { outageOf } from '../platform/errors.js';
import { changePortfolio } from '../core/change.js';
import { keyFor } from './backoffice.js';
import { call } from './client.js';
import { startServer } from './server.js';
import { sha256Of, skuToWriteTo, STORED, writesTo } from './writes.js';

export { sha256Of };

/** In one `killUnderLoad`. So few stay within the limits on photos and evidence. */
export const WRITES_OF_A_KIND = 3;

/** A server that only furnishes and reads the data. It leaves timed work to the process on trial. */
export async function startBystander(options) {
  const server = await startServer({ now: null, sandbox: false, ...options });
  await server.context.jobs.stop();
  return server;
}

/**
 * A new workspace, with one function for each kind of write, good for `rounds` of them. Each takes a
 * server's address, and notes what was acknowledged. `assertKept(url)` then looks for all of it there.
 */
export async function workspaceUnderLoad(bystander, { rounds = 2 } = {}) {
  const admin = await bystander.workspace([skuToWriteTo(rounds)]);
  const key = await keyFor(bystander, admin);
  const { skuId, request, writes: plain } = await writesTo(bystander, admin, key);
  const [writes, acknowledged] = [{}, {}];
  for (const [kind, write] of Object.entries(plain)) {
    acknowledged[kind] = [];
    writes[kind] = async (...given) => {
      const [reply, value] = await write(...given);
      if (reply.status < 400) acknowledged[kind].push(value);
      return reply;
    };
  }

  async function assertKept(url) {
    const { db } = bystander.context;
    const get = async (path) => (await call(url, 'GET', path, { headers: admin.headers() })).body;
    const own = (table) => db.selectFrom(table).where('workspaceId', '=', admin.workspaceId);
    const stored = {};
    for (const [kind, values] of Object.entries(acknowledged)) {
      stored[kind] = await STORED[kind]({ db, get, own });
      assert.ok(values.length > 0, `No ${kind} was acknowledged`);
      const lost = values.filter((value) => !stored[kind].includes(value));
      assert.deepEqual(lost, [], `An acknowledged ${kind} was lost`);
    }
    // A draft's files are the supplier's alone until they are sent.
    await db.updateTable('answerFiles').set({ sentAt: request.sentAt }).execute();
    // Acknowledged or not, no row may point to a file that is missing or cut short.
    for (const kind of ['photo', 'document', 'declaration', 'evidence'])
      for (const key of stored[kind]) assert.equal(sha256Of(await get(`/files/${key}`)), key);
    // A review is stored whole or not at all: its part's gap closes with it, and with it alone.
    const { components } = await get(`/skus/${skuId}`);
    const closed = components.filter(
      ({ name, missingFields }) => name.startsWith('Answered') && missingFields.length === 0,
    );
    assert.equal(closed.length, stored.review.length);
  }

  return { admin, key, skuId, writes, assertKept };
}

/** As the app does: many writers on a slow machine can be told to try again. */
export async function patiently(write, url, tries = 3) {
  const reply = await write(url);
  return reply.status === 503 && tries > 1 ? patiently(write, url, tries - 1) : reply;
}

/**
 * Keeps writes of every kind running on a server process, and kills it the moment that it
 * acknowledges one of the kind `trigger`.
 */
export async function killUnderLoad(victim, writes, trigger) {
  async function keepWriting([kind, write]) {
    for (let count = 0; count < WRITES_OF_A_KIND; count += 1) {
      const reply = await patiently(write, victim.url).catch((error) =>
        assert.ok(victim.child.killed, error),
      );
      if (!reply) return;
      assert.ok(reply.status < 400, `${kind} gave ${reply.status}: ${reply.body.message}`);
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
