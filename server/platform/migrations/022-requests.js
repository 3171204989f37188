import { sql } from 'kysely';
import { addIndex, link, primary, required, unique } from '../db/columns.js';
import { sortedText } from '../db/helpers.js';

const open = (index) => index.where(sql`"state" in ('sent', 'opened')`);
const withGap = (index) => index.where(sql`"missingFields" <> '[]' and "retiredAt" is null`);

export async function up(db) {
  // One mail and one link, for one request or a whole batch.
  await db.schema
    .createTable('answerLinks')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    // Not hashed, because the author can share the link at any time.
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('supplierId', 'text', link('suppliers'))
    .addColumn('authorId', 'text', link('users'))
    .addColumn('contactEmail', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('mailId', sortedText(db), link('mails'))
    .addColumn('referrals', 'text', required)
    .addColumn('sentAt', 'text', required)
    .addColumn('remindAt', 'text')
    .execute();
  await addIndex(db, 'answerLinks', 'reminder', ['remindAt']);
  await addIndex(db, 'answerLinks', 'mail', ['mailId']);

  await db.schema
    .createTable('requests')
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('linkId', 'text', link('answerLinks'))
    .addColumn('position', 'integer', required)
    .addColumn('componentId', 'text', link('components'))
    .addColumn('skuId', sortedText(db), link('skus'))
    .addColumn('supplierId', 'text', link('suppliers'))
    .addColumn('partKey', sortedText(db), required)
    // The part as the supplier was told of it, whatever later imports do.
    .addColumn('partName', 'text', required)
    .addColumn('partCode', 'text')
    .addColumn('fields', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('sentAt', 'text', required)
    .addColumn('dueAt', sortedText(db), required)
    .addColumn('answeredAt', 'text')
    .addColumn('answer', 'text')
    .addColumn('review', 'text')
    .addColumn('helpedCount', 'integer')
    // Set while an acceptance holds only because no pack with the part touches food.
    .addColumn('nonFoodOnly', 'integer')
    .addColumn('timeline', 'text', required)
    .execute();
  await addIndex(db, 'requests', 'one_open', ['partKey', 'supplierId'], (index) =>
    open(unique(index)),
  );
  await addIndex(db, 'requests', 'due', ['workspaceId', 'dueAt', 'id']);
  await addIndex(db, 'requests', 'open_due', ['workspaceId', 'dueAt', 'id'], open);
  await addIndex(db, 'requests', 'state_due', ['workspaceId', 'state', 'dueAt', 'id']);
  await addIndex(db, 'requests', 'review_due', ['workspaceId', 'review', 'dueAt', 'id']);
  await addIndex(db, 'requests', 'non_food', ['workspaceId', 'nonFoodOnly']);
  await addIndex(db, 'requests', 'link', ['linkId', 'position']);
  await addIndex(db, 'requests', 'part', ['partKey']);
  await addIndex(db, 'requests', 'sku', ['skuId']);

  await db.schema
    .createTable('answerDrafts')
    .addColumn('linkId', 'text', link('answerLinks'))
    .addColumn('sheet', 'text', required)
    .addColumn('content', 'text', required)
    .addPrimaryKeyConstraint('answerDrafts_key', ['linkId', 'sheet'])
    .execute();

  await db.schema
    .createTable('answerFiles')
    .addColumn('id', sortedText(db), primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('linkId', 'text', link('answerLinks'))
    .addColumn('fileKey', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('mime', 'text', required)
    .addColumn('bytes', 'integer', required)
    // Null while the file is only in a draft, which the buyer cannot read.
    .addColumn('sentAt', 'text')
    .execute();
  await addIndex(db, 'answerFiles', 'link', ['linkId', 'fileKey'], unique);
  await addIndex(db, 'answerFiles', 'key', ['fileKey']);

  await addIndex(db, 'components', 'part_gaps', ['partKey', 'missingFields'], withGap);
  await addIndex(db, 'components', 'supplier_gaps', ['supplierId', 'partKey'], withGap);
}
