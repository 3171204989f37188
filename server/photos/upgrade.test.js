import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { Kysely } from 'kysely';
import { applyMigrations, knownMigrations } from '../platform/db/migrate.js';
import { sqliteDialect } from '../platform/db/sqlite-dialect.js';
import { wasDeleted } from './queries.js';
import { atEnd } from '../testing/at-end.js';

describe('a photo that was deleted under release 1.0', () => {
  it('is known as deleted after the upgrade, also if it had come back once', async (t) => {
    const db = new Kysely({ dialect: sqliteDialect(':memory:', 1000) });
    atEnd(t, () => db.destroy());
    const all = await knownMigrations();
    const apply = (names) => db.transaction().execute((trx) => applyMigrations(trx, names));
    await apply(all.filter((name) => name < '100'));

    const events = [
      ['photo_deleted', 'gone'],
      ['photo_deleted', 'gone'],
      ['photo_added', 'kept'],
    ].map(([kind, photoId], index) => ({
      id: `e${index}`,
      workspaceId: 'w1',
      subject: 'jar',
      kind,
      detail: JSON.stringify({ photoId }),
      at: '2027-01-01T00:00:00.000Z',
    }));
    await db.insertInto('events').values(events).execute();
    await apply(all);

    const isKnown = (id) => db.transaction().execute((trx) => wasDeleted(trx, 'w1', id));
    assert.deepEqual([await isKnown('gone'), await isKnown('kept')], [{ id: 'gone' }, undefined]);
  });
});
