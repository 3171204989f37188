import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { describe } from 'node:test';
import pg from 'pg';
import { spoolFolder } from '../platform/files/spool.js';
import { atEnd } from './at-end.js';
import { needsPostgres } from './needs.js';

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty storage of its own, as `{ env, remove }`. `engine` is 'sqlite' or 'postgres'. */
export async function createStorage(engine = 'sqlite') {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'tracker-')) };
  const database = engine === 'postgres' && `test_${randomUUID().replaceAll('-', '')}`;
  if (database) {
    await onPostgres(`create database ${database}`);
    env.DATABASE_URL = new URL(`/${database}`, process.env.TEST_DATABASE_URL).href;
  }
  async function remove() {
    await rm(env.DATA_DIR, { recursive: true, force: true });
    if (database) await onPostgres(`drop database ${database} with (force)`);
  }
  return { env, remove };
}

/** Declares `suite(engine)` once for SQLite and once for PostgreSQL. */
export function describeOnBoth(name, suite) {
  describe(`${name}, on SQLite`, () => suite('sqlite'));
  describe(`${name}, on PostgreSQL`, needsPostgres(), () => suite('postgres'));
}

/** The keys of all that is in a context's file store. */
export const storedKeys = ({ files }) => Readable.from(files.keys()).toArray();

/** The settings for empty storage that lasts as long as one test. */
export async function storageFor(test, engine) {
  const { env, remove } = await createStorage(engine);
  atEnd(test, remove);
  return env;
}

/** The paths of the uploads that are on their way in, or were left half written. */
export function spooled({ DATA_DIR }) {
  const folder = spoolFolder({ dataDir: DATA_DIR });
  return existsSync(folder) ? readdirSync(folder).map((name) => path.join(folder, name)) : [];
}
