import { isQueued } from './outbox.js';
import { handOver, isPermanent } from './transport.js';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 15 * 60_000;
/** About three days of trying. */
const MOST_ATTEMPTS = 300;
const LEASE_MS = 12_000;
const AT_ONCE = 4;

// Leases run on real time: moving the sandbox's clock must not free a mail that is being sent.
const leaseEnd = () => new Date(Date.now() + LEASE_MS).toISOString();

const waitAfter = (attempts) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (attempts - 1)) * (0.8 + Math.random() * 0.2);

const isFree = (is) =>
  is('leasedUntil', 'is', null).or('leasedUntil', '<', new Date().toISOString());

/** This attempt at a mail. A later one, by any server, raises `attempts` and so takes it over. */
const updateAttempt = (db, { id, attempts }, values) =>
  db.updateTable('mails').set(values).where('id', '=', id).where('attempts', '=', attempts);

const dueMails = ({ db, clock }, after) =>
  db
    .selectFrom('mails')
    .select(['id', 'attempts'])
    .where(isQueued)
    .where(isFree)
    .where('id', '>', after)
    // A retry further off than any wait means that the clock was set back.
    .where((is) =>
      is('retryAt', '<=', clock.instant()).or('retryAt', '>', clock.instant(LONGEST_WAIT_MS)),
    )
    .orderBy('id')
    .limit(AT_ONCE)
    .execute();

const claim = (db, due) =>
  updateAttempt(db, due, { attempts: due.attempts + 1, leasedUntil: leaseEnd() })
    .where(isQueued)
    .where(isFree)
    .returningAll()
    .executeTakeFirst();

async function tryToSend({ config, clock, log }, mail) {
  try {
    return { status: await handOver(config, mail), message: null, error: null };
  } catch (failure) {
    log.warn(
      { mailId: mail.id, code: failure.code, smtpCode: failure.responseCode },
      'a mail was not sent',
    );
    // A spam filter's refusal may quote the link that it objects to.
    const error = (failure.response ?? failure.message)
      .replace(/\S*\/answer\/\S*|\0/g, '…')
      .slice(0, 300);
    return isPermanent(failure) || mail.attempts >= MOST_ATTEMPTS
      ? { status: 'failed', message: null, error }
      : {
          retryAt: clock.instant(waitAfter(mail.attempts)),
          error,
          unreachable: !failure.responseCode,
        };
  }
}

/** Gives true if the mail server could not be reached at all. */
async function deliver(context, due) {
  const { db, log } = context;
  const mail = await claim(db, due);
  if (!mail) return false;
  const renewal = setInterval(() => {
    updateAttempt(db, mail, { leasedUntil: leaseEnd() })
      .where('leasedUntil', 'is not', null)
      .execute()
      .catch((err) => log.warn({ err }, "a mail's lease was not renewed"));
  }, LEASE_MS / 3);
  const { unreachable = false, ...outcome } = await tryToSend(context, mail).finally(() =>
    clearInterval(renewal),
  );

  await db.transaction().execute(async (trx) => {
    const saved = await updateAttempt(trx, mail, { ...outcome, leasedUntil: null })
      .returning('id')
      .executeTakeFirst();
    if (!saved || outcome.status !== 'failed') return;
    for (const mailFailed of context.hooks.mailFailed)
      await mailFailed({ ...context, db: trx }, mail.id);
  });
  return unreachable;
}

/** Tries each mail that is due once. Safe on any number of servers at a time. */
export async function deliverDueMail(context) {
  let due = await dueMails(context, '');
  while (due.length > 0) {
    const results = await Promise.allSettled(due.map((mail) => deliver(context, mail)));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    // The rest would each wait out the same timeout, and hold up a shutdown meanwhile.
    if (results.every(({ value: unreachable }) => unreachable)) return;
    due = await dueMails(context, due.at(-1).id);
  }
}
