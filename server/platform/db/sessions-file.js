import { sql } from 'kysely';
import { insertAll } from './helpers.js';

// SQLite has one writer, and an import can be it for half a minute. So what a sign-in writes has a
// file of its own. The main database keeps the same tables, empty: rows that arrive there, by an
// upgrade or a restore, are moved over.

/** Each after those that it refers to. */
export const SESSION_TABLES = ['sessions', 'refreshTokens', 'accessTokens'];

// `user_version` counts the statements that have been applied. Add to the end, and edit none.
const SCHEMA = [
  `create table sessions (id text primary key not null, userId text not null,
    deviceId text not null, createdAt text not null, lastUsedAt text not null, deviceName text,
    cookieHash text unique)`,
  'create index sessions_device on sessions (userId, deviceId)',
  `create table refreshTokens (hash text primary key not null,
    sessionId text not null references sessions (id) on delete cascade, parentHash text)`,
  'create index refreshTokens_session on refreshTokens (sessionId)',
  `create table accessTokens (hash text primary key not null,
    sessionId text not null references sessions (id) on delete cascade, expiresAt text not null)`,
  'create index accessTokens_session on accessTokens (sessionId)',
  `create table rateCounts (key text primary key not null, count integer not null,
    resetsAt text not null)`,
];

/** Where sessions and failed sign-ins are kept. On PostgreSQL that is `db`, even in a transaction. */
export const sessionsDb = ({ sessionsFile, db }) => sessionsFile ?? db;

const versionOf = async (db) =>
  (await sql`select user_version from pragma_user_version`.execute(db)).rows[0].user_version;

export async function migrateSessionsFile(file) {
  if ((await versionOf(file)) >= SCHEMA.length) return;
  await file.transaction().execute(async (trx) => {
    for (const statement of SCHEMA.slice(await versionOf(trx)))
      await sql.raw(statement).execute(trx);
    await sql`pragma user_version = ${sql.lit(SCHEMA.length)}`.execute(trx);
  });
}

export const holdsSessions = async (db) =>
  Boolean(await db.selectFrom('sessions').select('id').limit(1).executeTakeFirst());

/** Moves the main database's sessions to their file. They leave it last, so a crash loses none. */
export async function moveSessionsToFile({ db, sessionsFile }) {
  if (!sessionsFile || !(await holdsSessions(db))) return;
  await db.transaction().execute(async (from) => {
    await sessionsFile.transaction().execute(async (to) => {
      for (const table of SESSION_TABLES) {
        const rows = await from.selectFrom(table).selectAll().execute();
        await insertAll(to, table, rows, (query) => query.onConflict((clash) => clash.doNothing()));
      }
    });
    await from.deleteFrom('sessions').execute();
  });
}
