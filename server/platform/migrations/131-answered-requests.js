import { sql } from 'kysely';
import { addIndex } from '../db/columns.js';

export const up = (db) =>
  addIndex(db, 'requests', 'answered_due', ['workspaceId', 'dueAt', 'id'], (index) =>
    index.where(sql`("state" = 'answered' or "answeredAt" is not null)`),
  );
