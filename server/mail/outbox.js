import { sql } from 'kysely';
import { newId } from '../platform/ids.js';

export const MAIL_JOB = 'mail';
export const DELIVERIES = ['queued', 'sent', 'failed', 'not_configured'];

// Written out, so that both databases see that the partial index applies.
export const isQueued = sql`"status" = 'queued'`;

/**
 * Queues `{ to, replyTo, subject, text, html }` in the caller's transaction, and gives its id.
 * Call `sendSoon` after the commit.
 */
export async function queueMail({ db, clock }, message, { topic = null } = {}) {
  const [id, now] = [newId(), clock.instant()];
  await db
    .insertInto('mails')
    .values({
      id,
      topic,
      message: JSON.stringify(message),
      status: 'queued',
      attempts: 0,
      retryAt: now,
      createdAt: now,
    })
    .execute();
  return id;
}

export const sendSoon = ({ jobs }) => jobs.nudge(MAIL_JOB);

/** Takes back the mail on this topic that has not left yet. */
export const discardMail = ({ db }, topic) =>
  db.deleteFrom('mails').where(isQueued).where('topic', '=', topic).execute();

/** What to tell a user of a stored status. With no mail server, nothing is really waiting. */
export const deliveryOf = ({ smtpUrl }, status) =>
  status === 'queued' && !smtpUrl ? 'not_configured' : status;
