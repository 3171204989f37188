import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { addIndex, link, primary, required } from '../db/columns.js';

const whereSet = (column) => (index) => index.where(column, 'is not', null);

async function addCampaigns(db) {
  await db.schema
    .createTable('campaigns')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    // What it sent and skipped. Null until it has been through every supplier.
    .addColumn('outcome', 'text')
    .execute();
  // `sentById` stays when the author changes. `mailDue` names a mail that a server has yet to write.
  for (const column of ['campaignId', 'sentById', 'mailDue'])
    await db.schema.alterTable('answerLinks').addColumn(column, 'text').execute();
  await sql`update "answerLinks" set "sentById" = "authorId"`.execute(db);
  for (const column of ['campaignId', 'mailDue'])
    await addIndex(db, 'answerLinks', column, [column], whereSet(column));
  await addIndex(db, 'answerLinks', 'supplier', ['supplierId']);
}

async function addOverdue(db) {
  // 1 on a part's last request while that has expired unanswered, and is still wanted.
  await db.schema.alterTable('requests').addColumn('overdue', 'integer').execute();
  await sql`
    update requests set overdue = 1
    where state = 'expired' and "answeredAt" is null and not exists (
      select 1 from requests later where later."partKey" = requests."partKey" and later."sentAt" > requests."sentAt"
    ) and exists (
      select 1 from components
      where components."partKey" = requests."partKey" and "missingFields" <> '[]' and "retiredAt" is null
    )
  `.execute(db);
  await addIndex(db, 'requests', 'overdue', ['workspaceId', 'supplierId'], whereSet('overdue'));
}

async function addAliases(db) {
  await db.schema
    .createTable('supplierAliases')
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('nameKey', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('supplierId', 'text', link('suppliers'))
    // The address that it had when it was merged, which old sheets go on repeating.
    .addColumn('contactEmail', 'text')
    .addPrimaryKeyConstraint('supplierAliases_key', ['workspaceId', 'nameKey'])
    .execute();
}

/** An admin takes over from each author who has left, and their links are replaced. */
async function handOverFromLeavers(db) {
  const { rows } = await sql`
    select id, (
      select min("userId") from memberships m where m."workspaceId" = l."workspaceId" and role = 'admin'
    ) as "adminId"
    from "answerLinks" l
    where not exists (
      select 1 from memberships m
      where m."workspaceId" = l."workspaceId" and "userId" = "authorId" and role <> 'viewer'
    )
  `.execute(db);
  for (const { id, adminId } of rows.filter((row) => row.adminId)) {
    const values = {
      authorId: adminId,
      token: randomBytes(20).toString('hex'),
      mailDue: 'newLink',
    };
    await db.updateTable('answerLinks').set(values).where('id', '=', id).execute();
  }
}

export async function up(db) {
  for (const step of [addCampaigns, addOverdue, addAliases, handOverFromLeavers]) await step(db);
}
