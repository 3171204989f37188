import { addIndex, link, primary, required } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

export async function up(db) {
  await db.schema
    .createTable('findings')
    .addColumn('skuId', sortedText(db), required)
    .addColumn('ruleId', 'text', required)
    .addColumn('subject', sortedText(db), required)
    // What the finding is ranked within: a workspace's rule, or the part that it is about.
    .addColumn('queue', 'text', required)
    .addColumn('rank', sortedText(db), required)
    .addColumn('lifts', 'integer', required)
    .addPrimaryKeyConstraint('findings_key', ['skuId', 'ruleId', 'subject'])
    .execute();
  await addIndex(db, 'findings', 'order', ['queue', 'rank']);

  await db.schema
    .createTable('partSteps')
    .addColumn('subject', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('skuCount', 'integer', required)
    .addColumn('lifts', 'integer', required)
    .addColumn('firstRank', sortedText(db), required)
    .addColumn('rank', sortedText(db), required)
    .execute();
  await addIndex(db, 'partSteps', 'order', ['workspaceId', 'rank', 'subject']);

  await db.schema
    .createTable('partProgress')
    .addColumn('partKey', sortedText(db), primary)
    .addColumn('stage', 'text', required)
    .addColumn('requestId', 'text', required)
    .addColumn('supplierId', 'text', link('suppliers'))
    .addColumn('dueAt', 'text')
    .execute();
}
