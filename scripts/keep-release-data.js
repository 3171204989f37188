// Writes server/testing/releases/VERSION: a data folder and a backup as this version writes them,
// and what the API said about them. Run it once for each release, and never for an earlier one.
import assert from 'node:assert/strict';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import prettier from 'prettier';
import { backUp } from '../server/backup/back-up.js';
import manifest from '../server/manifest.js';
import { knownMigrations } from '../server/platform/db/migrate.js';
import { schemaOf } from '../server/platform/db/schema.js';
import { SESSION_TABLES, sessionsDb } from '../server/platform/db/sessions-file.js';
import { furnishRelease } from '../server/testing/furnish-release.js';
import { startServer } from '../server/testing/server.js';
import { root } from './run.js';

const folder = path.join(root, 'server/testing/releases', manifest.version);

// These replies repeat what was stored. A later release may add to them, but not take away.
const LISTS = [
  ...['/me', '/workspaces', '/skus', '/suppliers', '/supplier-requests', '/reminders'],
  ...['/notifications', '/certificates', '/progress', '/assistant/messages', '/articles/5'],
];
// What is worded or worked out afresh for each reply, and so may change with any release.
const DERIVED =
  /^(findings|citations|summary|title|body|fileName|answerUrl|revision|syncToken|complian.*)$/;

async function repliesTo(admin) {
  const details = (await admin.all('/skus')).flatMap(({ id }) => [
    `/skus/${id}`,
    `/skus/${id}/history`,
  ]);
  const replies = {};
  for (const route of [...LISTS, ...details]) replies[route] = (await admin.get(route)).body;
  return JSON.parse(
    JSON.stringify(replies, (name, value) => (DERIVED.test(name) ? undefined : value)),
  );
}

async function assertNoTableIsEmpty(context) {
  const empty = [];
  for (const table of (await schemaOf(await knownMigrations())).tables) {
    const db = SESSION_TABLES.includes(table) ? sessionsDb(context) : context.db;
    if (!(await db.selectFrom(table).selectAll().executeTakeFirst())) empty.push(table);
  }
  assert.deepEqual(empty, [], 'Give these tables a row in server/testing/furnish-release.js.');
}

const server = await startServer();
try {
  const { context, env } = server;
  const { admin, key, page } = await furnishRelease(server);
  await assertNoTableIsEmpty(context);
  const { email, password, workspaceId, refreshToken } = admin;
  const expected = {
    now: context.clock.instant(),
    user: { email, password, workspaceId, refreshToken },
    key,
    page,
    syncToken: (await admin.get('/skus')).body.syncToken,
    replies: await repliesTo(admin),
  };

  await context.jobs.stop();
  await rm(folder, { recursive: true, force: true });
  await mkdir(path.join(folder, 'data'), { recursive: true });
  await backUp(context, path.join(folder, 'backup.zip'));
  for (const db of [context.db, context.sessionsFile])
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  for (const name of ['tracker.sqlite', 'sessions.sqlite', 'files'])
    await cp(path.join(env.DATA_DIR, name), path.join(folder, 'data', name), { recursive: true });
  const filepath = path.join(folder, 'expected.json');
  const style = await prettier.resolveConfig(filepath);
  await writeFile(
    filepath,
    await prettier.format(JSON.stringify(expected), { ...style, filepath }),
  );
  console.log(`Wrote ${path.relative(root, folder)}.`);
} finally {
  await server.close();
}
