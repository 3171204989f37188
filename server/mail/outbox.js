import { sql } from 'kysely';
import { insertAll, precompiled, updateOne } from '../platform/db/helpers.js';
import { newId } from '../platform/ids.js';

export const MAIL_JOB = 'mail';
export const DELIVERIES = ['queued', 'sent', 'failed', 'not_configured', 'withdrawn'];

// Written out, so that both databases see that the partial index applies.
export const isQueued = sql`"status" = 'queued'`;

/**
 * Queues `{ to, replyTo, subject, text, html }` in the caller's transaction, and gives its id.
 * Call `sendSoon` after the commit. An `urgent` mail, which a person is waiting for, goes ahead of
 * the others. The admins of `workspaceId` are told if it is held up.
 */
export async function queueMail(
  { db, clock },
  message,
  { topic = null, workspaceId = null, urgent } = {},
) {
  const [id, now] = [newId(), clock.instant()];
  await insertAll(db, 'mails', [
    {
      id,
      topic,
      workspaceId,
      rank: urgent ? 0 : 1,
      message: JSON.stringify(message),
      status: 'queued',
      attempts: 0,
      retryAt: now,
      createdAt: now,
    },
  ]);
  return id;
}

export const sendSoon = ({ jobs }) => jobs.nudge(MAIL_JOB);

const deleteQueued = precompiled((db, topic) =>
  db.deleteFrom('mails').where(isQueued).where('topic', '=', topic),
);

/** Takes back the mail on this topic that has not left yet. */
export const discardMail = ({ db }, topic) => deleteQueued(db, topic);

/** The topic of a mail that is dropped unless the attempt now being made at another succeeds. */
export const onlyIfSent = (mailId) => `if-sent/${mailId}`;

const lockMail = precompiled((db, id) =>
  db
    .updateTable('mails')
    .set((column) => ({ rank: column.ref('rank') }))
    .where('id', '=', id)
    .returning(['status', 'message', 'leasedUntil']),
);

/**
 * Gives a queued mail the letter that `write()` makes, or withdraws it if that is null. Says how
 * far the mail had got: `unsent`, `leaving` while an attempt is under way, or `left`.
 */
export async function reviseMail({ db }, id, write) {
  // Locked, so that no attempt starts or ends before this change is committed.
  const [{ status, message, leasedUntil }] = await lockMail(db, id);
  if (status !== 'queued') return status === 'failed' ? 'unsent' : 'left';
  const letter = await write();
  await updateOne(
    db,
    'mails',
    id,
    letter
      ? { message: JSON.stringify({ ...JSON.parse(message), ...letter }) }
      : { status: 'withdrawn', message: null },
  );
  return leasedUntil ? 'leaving' : 'unsent';
}

const queuedOn = precompiled((db, topic) =>
  db.selectFrom('mails').select('id').where(isQueued).where('topic', '=', topic),
);

/** `reviseMail` for the mail on this topic that has not left yet. */
export async function reviseMailOn(context, topic, write) {
  for (const { id } of await queuedOn(context.db, topic)) await reviseMail(context, id, write);
}

/** What to tell a user of a stored status. With no mail server, nothing is really waiting. */
export const deliveryOf = ({ smtpUrl }, status) =>
  status === 'queued' && !smtpUrl ? 'not_configured' : status;
