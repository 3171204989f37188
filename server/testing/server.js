import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { addMember } from '../accounts/users.js';
import { createWorkspace } from '../core/workspaces.js';
import { listen } from '../http/listen.js';
import { createClock } from '../platform/clock.js';
import { readConfig } from '../platform/config.js';
import { openTracker } from '../open-tracker.js';
import { changePortfolio } from '../core/change.js';
import { saveSkus } from '../core/skus/save.js';
import { call, PASSWORD, signedIn, verbs } from './client.js';
import { runCommand } from './command.js';
import { createStorage } from './storage.js';

/** More than 30 days from any deadline, so that tests give the same answers on any date. */
export const QUIET_DAY = '2027-06-15T10:00:00.000Z';

/**
 * The real server on loopback, with the sandbox on and empty storage of its own. `now: null`
 * leaves it on the real clock, which commands run by.
 */
export async function startServer({
  engine,
  env = {},
  now = QUIET_DAY,
  sandbox = true,
  logTo,
} = {}) {
  const storage = await createStorage(engine);
  const settings = { LOG_LEVEL: 'error', MAIL_PER_MINUTE: '100000', ...storage.env, ...env };
  const clock = createClock();
  if (now) clock.set(now);
  const context = await openTracker({ ...readConfig(settings), sandbox }, { clock, logTo });
  const { app, url, close } = await listen(context);
  const anyone = verbs((...request) => call(url, ...request));

  async function member(
    workspaceId,
    role = 'admin',
    email = `${role}-${randomUUID().slice(0, 8)}@example.com`,
  ) {
    await addMember(context, { workspaceId, email, role, password: PASSWORD });
    return signedIn(url, { email, workspaceId });
  }

  const save = (workspaceId, records) =>
    changePortfolio(context, workspaceId, (change) => saveSkus(change, records));

  return {
    app,
    url,
    context,
    env: settings,
    /** Calls with no token. */
    anyone,
    /** A new member of a workspace, signed in. */
    member,
    /** Stores SKU records, as `saveSkus` takes them. */
    save,
    /** A new workspace with these SKU records. Gives its admin, who has `workspaceId`. */
    async workspace(records = [], name = 'Test company') {
      const { id } = await createWorkspace(context, name);
      await save(id, records);
      return member(id);
    },
    setClock: (instant) => anyone.post('/sandbox/clock', { now: instant }),
    /** Runs `packaging-tracker` on this server's data. */
    command: (args, options) =>
      runCommand(args, { ...options, env: { ...settings, ...options?.env } }),
    async close() {
      app.server.closeAllConnections();
      await close();
      await context.close();
      await storage.remove();
    },
  };
}

/** A server for the tests of the enclosing `describe`. It is filled in before the first runs. */
export function useServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startServer(options)));
  after(() => server.close());
  return server;
}
