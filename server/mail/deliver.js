import { claimMails, LEASE_MS, leaseEnd, MOST_CONNECTIONS } from './claim.js';
import { faultOf, isSenderFault } from './faults.js';
import { discardMail, onlyIfSent } from './outbox.js';
import { forgetPause, lockQueue, LONGEST_WAIT_MS, pauseQueue } from './pause.js';
import { tellAdmins } from './tell-admins.js';
import { handOver } from './transport.js';

const FIRST_WAIT_MS = 1000;
/** About three days of trying. */
const MOST_ATTEMPTS = 300;
/** About a quarter of an hour, which outlasts a mail server's restart. */
const ATTEMPTS_BEFORE_TELLING = 11;

const waitAfter = (attempts) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (attempts - 1)) * (0.8 + Math.random() * 0.2);

/** This attempt at a mail. A later one, by any server, raises `attempts` and so takes it over. */
const updateAttempt = (db, { id, attempts }, values) =>
  db.updateTable('mails').set(values).where('id', '=', id).where('attempts', '=', attempts);

/** Gives what to store of the attempt, and its `fault` if it failed. */
async function tryToSend({ config, clock, log }, mail) {
  try {
    const status = await handOver(config, mail);
    const offeredAt = status === 'sent' ? clock.instant() : null;
    return { status, message: null, error: null, offeredAt };
  } catch (failure) {
    const fault = faultOf(failure);
    log[isSenderFault(fault) ? 'error' : 'warn'](
      { mailId: mail.id, fault, code: failure.code, smtpCode: failure.responseCode },
      'a mail was not sent',
    );
    // A spam filter's refusal may quote the link that it objects to.
    const error = (failure.response ?? failure.message)
      .replace(/\S*(?:\/answer\/|\/manage\/)\S*|\0/g, '…')
      .slice(0, 300);
    const givenUp =
      fault === 'refused' || (mail.attempts >= MOST_ATTEMPTS && !isSenderFault(fault));
    return {
      fault,
      error,
      offeredAt: failure.responseCode ? clock.instant() : null,
      ...(givenUp
        ? { status: 'failed', message: null }
        : { retryAt: clock.instant(waitAfter(mail.attempts)) }),
    };
  }
}

async function storeAttempt(context, mail, { fault, ...outcome }) {
  // Claiming takes this lock before a mail's, so the same order here rules out a deadlock.
  await lockQueue(context.db);
  const saved = await updateAttempt(context.db, mail, { ...outcome, leasedUntil: null })
    .returning('id')
    .executeTakeFirst();
  if (!saved) return;
  if (!fault) return forgetPause(context);
  await discardMail(context, onlyIfSent(mail.id));
  if (isSenderFault(fault)) await pauseQueue(context);
  if (isSenderFault(fault) || (fault === 'unreachable' && mail.attempts >= ATTEMPTS_BEFORE_TELLING))
    await tellAdmins(context, fault);
  if (outcome.status === 'failed')
    for (const mailFailed of context.hooks.mailFailed) await mailFailed(context, mail.id);
}

/** Gives the attempt's fault, if it had one. */
async function deliver(context, mail) {
  const { db, log } = context;
  const renewal = setInterval(() => {
    updateAttempt(db, mail, { leasedUntil: leaseEnd() })
      .where('leasedUntil', 'is not', null)
      .execute()
      .catch((err) => log.warn({ err }, "a mail's lease was not renewed"));
  }, LEASE_MS / 3);
  const outcome = await tryToSend(context, mail).finally(() => clearInterval(renewal));
  await db.transaction().execute((trx) => storeAttempt({ ...context, db: trx }, mail, outcome));
  return outcome.fault;
}

/**
 * Tries each mail that is due once, as far as the rate allows; it never waits for more room.
 * Safe on any number of servers at a time.
 */
export async function deliverDueMail(context) {
  const dueBy = context.clock.instant();
  // One mail goes alone first, so that a wrong password is offered only once.
  let mails = await claimMails(context, dueBy, 1);
  while (mails.length > 0) {
    const results = await Promise.allSettled(mails.map((mail) => deliver(context, mail)));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    // The rest would each wait out the same timeout, and hold up a shutdown meanwhile.
    if (results.every(({ value: fault }) => fault === 'unreachable')) return;
    mails = await claimMails(context, dueBy, MOST_CONNECTIONS);
  }
}
