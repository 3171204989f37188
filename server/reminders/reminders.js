import { fireAtProblem, REMINDER_LIMITS } from '@packaging-tracker/rules/reminders';
import { DEADLINES } from '../core/deadlines.js';
import { skusById } from '../core/skus/queries.js';
import { workspacesOf } from '../core/workspaces.js';
import { notFound, Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';

const refuse = (code, status = 400) =>
  new Refusal(status, `reminders:errors.${code}`, { values: REMINDER_LIMITS });

/** Those of these SKUs that are in one of the user's workspaces, by id. */
async function visibleSkus(db, userId, skuIds) {
  const workspaceIds = (await workspacesOf(db, userId)).map(({ id }) => id);
  const skus = await skusById(db, skuIds);
  return new Map([...skus].filter(([, sku]) => workspaceIds.includes(sku.workspaceId)));
}

const remindersOf = (db, userId) =>
  db
    .selectFrom('reminders')
    .select(['id', 'userId', 'title', 'fireAt', 'leadMinutes', 'deadlineId', 'skuId'])
    .where('userId', '=', userId);

/** A reminder outlives its owner's membership, but then no longer names the SKU. */
async function withSkus(db, userId, reminders) {
  const skus = await visibleSkus(db, userId, reminders.map(({ skuId }) => skuId).filter(Boolean));
  return reminders.map((reminder) => {
    const { id = null, code = null, workspaceId = null } = skus.get(reminder.skuId) ?? {};
    return { ...reminder, skuId: id, skuCode: code, workspaceId };
  });
}

async function requireReminder(db, userId, id) {
  const row = await remindersOf(db, userId).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  return (await withSkus(db, userId, [row]))[0];
}

/** The columns for `input`. A time that `before` already had may be in the past. */
async function checked({ db, clock }, userId, input, before) {
  const { leadMinutes = 0, skuId = null, deadlineId = null } = input;
  const title = input.title.trim();
  if (!title) throw refuse('title_needed');

  const problem = fireAtProblem(input.fireAt, clock.now());
  if (problem && Date.parse(input.fireAt) !== Date.parse(before?.fireAt)) throw refuse(problem);

  if (skuId && deadlineId) throw refuse('one_link');
  if (deadlineId && !DEADLINES.some(({ id }) => id === deadlineId)) throw notFound();
  if (skuId && !(await visibleSkus(db, userId, [skuId])).has(skuId)) throw notFound();
  return { title, fireAt: new Date(input.fireAt).toISOString(), leadMinutes, skuId, deadlineId };
}

/** Runs `work(context)` in a transaction that holds the user's row, so their writes take turns. */
const inTurn = (context, userId, work) =>
  context.db.transaction().execute(async (db) => {
    await db
      .updateTable('users')
      .set(({ ref }) => ({ locale: ref('locale') }))
      .where('id', '=', userId)
      .execute();
    return work({ ...context, db });
  });

export const listReminders = async ({ db }, userId) =>
  withSkus(db, userId, await remindersOf(db, userId).orderBy('fireAt').orderBy('id').execute());

async function replace(context, before, input) {
  const { db } = context;
  const { id, userId } = before;
  const row = await checked(context, userId, input, before);
  await db.updateTable('reminders').set(row).where('id', '=', id).execute();
  return requireReminder(db, userId, id);
}

/** A caller that names the `id` can send again after a lost reply, and still has one reminder. */
export const createReminder = (outer, userId, { id = newId(), ...input }) =>
  inTurn(outer, userId, async (context) => {
    const { db } = context;
    const before = await db
      .selectFrom('reminders')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (before && before.userId !== userId) throw notFound();
    if (before) return replace(context, before, input);

    const row = { id, userId, ...(await checked(context, userId, input)) };
    const { held } = await db
      .selectFrom('reminders')
      .select(({ fn }) => fn.countAll().as('held'))
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (Number(held) >= REMINDER_LIMITS.perUser) throw refuse('too_many_reminders', 409);
    await db.insertInto('reminders').values(row).execute();
    return { ...(await requireReminder(db, userId, id)), created: true };
  });

export const changeReminder = (outer, userId, id, changes) =>
  inTurn(outer, userId, async (context) => {
    const before = await requireReminder(context.db, userId, id);
    return replace(context, before, { ...before, ...changes });
  });

export async function deleteReminder({ db }, userId, id) {
  await db
    .deleteFrom('reminders')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
