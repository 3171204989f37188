import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import manifest from '../manifest.js';
import { atEnd } from '../testing/at-end.js';
import { holderOf } from '../testing/backoffice.js';
import { signedIn } from '../testing/client.js';
import { runCommand } from '../testing/command.js';
import { sha256Of } from '../testing/load.js';
import { needsPostgres } from '../testing/needs.js';
import { startServer } from '../testing/server.js';
import { createStorage } from '../testing/storage.js';

// Written by scripts/keep-release-data.js. When a test here fails, mend the code or add a
// migration: customers hold data just like this.
const RELEASES = fileURLToPath(new URL('../testing/releases', import.meta.url));
const DAY_MS = 86_400_000;

// What the rules work out from the record, and so a release with other rules works out anew.
const ASSESSED = ['revision', 'syncToken', 'hasGaps', 'missingFields', 'findings', 'gapOpen'];
const byCode = (a, b) => (a.code ?? '').localeCompare(b.code ?? '');

/** `actual` with only the stored fields that `expected` has, and SKUs in the order of their codes. */
function asThen(actual, expected) {
  if (!actual || !expected || typeof expected !== 'object') return actual;
  if (Array.isArray(actual)) {
    const known = expected.toSorted(byCode);
    return actual.toSorted(byCode).map((item, index) => asThen(item, known[index]));
  }
  return Object.fromEntries(
    Object.entries(expected)
      .filter(([name]) => !ASSESSED.includes(name))
      .map(([name, value]) => [name, asThen(actual[name], value)]),
  );
}

async function assertAsReleased(server, { user, key, page, replies }) {
  const { refreshToken } = user;
  assert.equal((await server.anyone.post('/auth/refresh', { refreshToken })).status, 200);
  assert.equal((await holderOf(server, key).get('/next-step')).status, 200);
  assert.ok((await server.anyone.get(page.path)).body.includes(page.shows));
  const admin = await signedIn(server.url, user);
  for (const [route, expected] of Object.entries(replies))
    assert.deepEqual(
      asThen((await admin.get(route)).body, expected),
      asThen(expected, expected),
      route,
    );

  // Long enough for pruning to take any file that it wrongly thinks unused.
  for (const days of [0, 2]) await server.setClock(server.context.clock.instant(days * DAY_MS));
  for (const fileKey of new Set(JSON.stringify(replies).match(/(?<="fileKey":")\w+/g)))
    assert.equal(sha256Of((await admin.get(`/files/${fileKey}`)).body), fileKey);
}

async function serve(test, { env, remove }, now) {
  const server = await startServer({ env, now });
  atEnd(test, () => server.close().then(remove));
  return server;
}

it('this release has kept its data for later ones', () =>
  assert.ok(readdirSync(RELEASES).includes(manifest.version), 'Run scripts/keep-release-data.js'));

for (const version of readdirSync(RELEASES)) {
  const kept = (name) => path.join(RELEASES, version, name);
  const expected = JSON.parse(readFileSync(kept('expected.json')));

  async function assertRestores(test, engine) {
    const storage = await createStorage(engine);
    const { code, stderr } = await runCommand(['restore', kept('backup.zip')], storage);
    assert.equal(code, 0, stderr);
    await assertAsReleased(await serve(test, storage, expected.now), expected);
  }

  describe(`what release ${version} wrote`, () => {
    it('opens as a data folder, and phones sync on', async (test) => {
      const storage = await createStorage();
      await cp(kept('data'), storage.env.DATA_DIR, { recursive: true });
      const server = await serve(test, storage, expected.now);
      const phone = await signedIn(server.url, expected.user);
      assert.equal((await phone.get(`/skus?since=${expected.syncToken}`)).status, 200);
      await assertAsReleased(server, expected);
    });

    it('restores into SQLite', (test) => assertRestores(test, 'sqlite'));
    it('restores into PostgreSQL', needsPostgres(), (test) => assertRestores(test, 'postgres'));
  });
}
