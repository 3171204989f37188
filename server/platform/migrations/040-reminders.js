import { addIndex, link, optionalLink, primary, required } from '../db/columns.js';

export async function up(db) {
  await db.schema
    .createTable('reminders')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', link('users'))
    .addColumn('title', 'text', required)
    .addColumn('fireAt', 'text', required)
    .addColumn('leadMinutes', 'integer', required)
    .addColumn('skuId', 'text', optionalLink('skus'))
    .addColumn('deadlineId', 'text')
    .execute();
  await addIndex(db, 'reminders', 'user', ['userId', 'fireAt']);
}
