import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { createStorage, describeOnBoth } from '../../testing/storage.js';
import { readConfig } from '../config.js';
import { insertAll, precompiled, selectingAll, updateAll, upsertAll } from './helpers.js';
import { openDatabase } from './open-database.js';

describeOnBoth('statements that are compiled once', (engine) => {
  let storage, db, other;
  const ids = Array.from({ length: 1200 }, (_, index) => String(index).padStart(4, '0'));
  const idsOf = (rows) => rows.map(({ id }) => id);

  before(async () => {
    storage = await createStorage(engine);
    const open = () => openDatabase(readConfig(storage.env), console);
    [db, other] = [await open(), await open()];
    await sql`create table things (id text primary key, kind text, note text)`.execute(db);
    const rows = ids.map((id) => ({ id, kind: id % 2 ? 'odd' : 'even', note: null }));
    await insertAll(db, 'things', rows);
  });
  after(async () => {
    await Promise.all([db.destroy(), other.destroy()]);
    await storage.remove();
  });

  test('take new values in any order, more than once and beside constants', async () => {
    const between = precompiled((from, high, low) =>
      from
        .selectFrom('things')
        .select('id')
        .where('id', '>=', low)
        .where('kind', '=', 'odd')
        .where('id', '<=', high)
        .where('id', '<>', low)
        .orderBy('id'),
    );
    assert.deepEqual(idsOf(await between(db, '0005', '0001')), ['0003', '0005']);
    assert.deepEqual(idsOf(await between(db, '0012', '0008')), ['0009', '0011']);
  });

  test('take lists of any length', async () => {
    const among = selectingAll((from, some, kind) =>
      from
        .selectFrom('things')
        .select('id')
        .where('kind', '=', kind)
        .where('id', 'in', some)
        .orderBy('id'),
    );
    for (const length of [0, 1, 2, 64, 65, 1100]) {
      for (const [start, kind] of ['even', 'odd'].entries()) {
        const some = ids.slice(start, start + length);
        const expected = some.filter((id) => id % 2 === start);
        assert.deepEqual(idsOf(await among(db, some, kind)), expected);
      }
    }
  });

  test('write the values of each call', async () => {
    const stored = (id) =>
      db.selectFrom('things').selectAll().where('id', '=', id).executeTakeFirst();
    for (const [id, kind, note] of [
      ['a', 'one', 'first'],
      ['b', 'two', null],
    ]) {
      await upsertAll(db, 'things', [{ id, kind, note }], ['id']);
      assert.deepEqual(await stored(id), { id, kind, note });
      await updateAll(db, 'things', [{ id, kind: `${kind}!` }], { note: id });
      assert.deepEqual(await stored(id), { id, kind: `${kind}!`, note: id });
    }
  });

  test('name their columns rightly after another process has changed them', async () => {
    await sql`create table pairs (a text, b text)`.execute(other);
    await sql`insert into pairs values ('A', 'B')`.execute(other);
    const all = precompiled((from) => from.selectFrom('pairs').selectAll());
    const readThrice = async () => [await all(db), await all(db), await all(db)].flat();
    assert.deepEqual(await readThrice(), Array(3).fill({ a: 'A', b: 'B' }));

    await sql`alter table pairs drop column a`.execute(other);
    await sql`alter table pairs add column c text default 'C'`.execute(other);
    assert.deepEqual(await readThrice(), Array(3).fill({ b: 'B', c: 'C' }));
  });
});
