import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createBucket, needsS3 } from '../testing/bucket.js';
import { signedIn } from '../testing/client.js';
import { runCommand, spawnServer } from '../testing/command.js';
import { skuByCode, withDocumentsTable } from '../testing/documents.js';
import { needsPostgres } from '../testing/needs.js';
import { startRelay } from '../testing/relay.js';
import { skuWith } from '../testing/requests.js';
import { startServer } from '../testing/server.js';

/** Cuts a server process off from the service that `setting` names, and connects it again. */
async function assertSurvivesOutage(test, setting, engine, more) {
  const seeded = await startServer({ engine, now: null, sandbox: false });
  test.after(seeded.close);
  const admin = await seeded.workspace([skuWith('S1', [])]);
  const env = { ...seeded.env, ...more };
  const imported = await withDocumentsTable([{ sku_code: 'S1', kind: 'dossier' }], (table) =>
    runCommand(['import', 'documents', table, '--workspace', admin.workspaceId], { env }),
  );
  assert.equal(imported.code, 0, imported.stderr);
  const relay = await startRelay(env[setting]);
  const server = await spawnServer({ env: { ...env, [setting]: relay.url } });
  try {
    const user = await signedIn(server.url, admin);
    const download = `/files/${(await skuByCode(user, 'S1')).documents[0].fileKey}`;
    const { body } = await user.get(download);
    relay.cut();
    assert.equal((await user.get(download)).status, 503, server.output());
    relay.mend();
    const again = await user.get(download);
    assert.deepEqual([again.status, again.body], [200, body]);
  } finally {
    await server.stop('SIGKILL');
  }
}

describe('a 503 and then the same download, still signed in', { concurrency: true }, () => {
  it('when PostgreSQL goes away and comes back', needsPostgres(), (test) =>
    assertSurvivesOutage(test, 'DATABASE_URL', 'postgres'),
  );

  it('when the file store goes away and comes back', needsS3(), async (test) =>
    assertSurvivesOutage(test, 'AWS_ENDPOINT_URL', 'sqlite', await createBucket()),
  );
});
