import { addIndex, link, ownedBy, primary, required } from '../db/columns.js';

export async function up(db) {
  await db.schema
    .createTable('facts')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('rateCounts')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute();

  await db.schema
    .createTable('workspaces')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('syncEpoch', 'text', required)
    .addColumn('counts', 'text', required)
    .addColumn('assessedOn', 'text', required)
    .addColumn('rulesVersion', 'integer', required)
    .addColumn('wakeAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('locale', 'text', required)
    .addColumn('biometricsEnabled', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('memberships')
    .addColumn('userId', 'text', link('users'))
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('role', 'text', required)
    .addPrimaryKeyConstraint('memberships_key', ['userId', 'workspaceId'])
    .execute();
  await addIndex(db, 'memberships', 'workspace', ['workspaceId']);

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', link('users'))
    .addColumn('deviceId', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', 'device', ['userId', 'deviceId']);

  await db.schema
    .createTable('refreshTokens')
    .addColumn('hash', 'text', primary)
    .addColumn('sessionId', 'text', ownedBy('sessions'))
    .addColumn('parentHash', 'text')
    .execute();
  await addIndex(db, 'refreshTokens', 'session', ['sessionId']);

  await db.schema
    .createTable('accessTokens')
    .addColumn('hash', 'text', primary)
    .addColumn('sessionId', 'text', ownedBy('sessions'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'accessTokens', 'session', ['sessionId']);
}
