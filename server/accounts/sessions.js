import { precompiled } from '../platform/db/helpers.js';
import { sessionsDb } from '../platform/db/sessions-file.js';
import { Refusal } from '../platform/errors.js';
import { hashSecret, newId, newSecret } from '../platform/ids.js';

const ACCESS_TOKEN_MS = 15 * 60_000;
const IDLE_SESSION_MS = 90 * 86_400_000;
// Counted from the sign-in, so that reading a page writes nothing.
export const BROWSER_SESSION_MS = 7 * 86_400_000;

async function issueTokens(trx, clock, sessionId, parentHash) {
  const tokens = { accessToken: newSecret(), refreshToken: newSecret() };
  await trx
    .insertInto('accessTokens')
    .values({
      hash: hashSecret(tokens.accessToken),
      sessionId,
      expiresAt: clock.instant(ACCESS_TOKEN_MS),
    })
    .execute();
  await trx
    .insertInto('refreshTokens')
    .values({ hash: hashSecret(tokens.refreshToken), sessionId, parentHash })
    .execute();
  return tokens;
}

const sessionOfToken = (db, hash) =>
  db.selectFrom('refreshTokens').select('sessionId').where('hash', '=', hash);

/** A device has one session for a user: signing in again replaces it. */
export const startSession = (context, userId, deviceId, deviceName = null) =>
  sessionsDb(context)
    .transaction()
    .execute(async (trx) => {
      const { clock } = context;
      const [id, now] = [newId(), clock.instant()];
      await trx
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('deviceId', '=', deviceId)
        .execute();
      await trx
        .insertInto('sessions')
        .values({ id, userId, deviceId, deviceName, createdAt: now, lastUsedAt: now })
        .execute();
      return issueTokens(trx, clock, id, null);
    });

/**
 * A refresh token works until one of its successors is used, so a lost reply signs nobody out.
 * Using a token retires all others of the session but its own successors.
 */
export async function refreshSession(context, refreshToken) {
  const [db, clock] = [sessionsDb(context), context.clock];
  const hash = hashSecret(refreshToken);
  const refused = () => new Refusal(401, 'accounts:errors.session_ended');
  if (!(await sessionOfToken(db, hash).executeTakeFirst())) throw refused();
  return db.transaction().execute(async (trx) => {
    const session = await trx
      .updateTable('sessions')
      .set({ lastUsedAt: clock.instant() })
      .where('id', 'in', sessionOfToken(trx, hash))
      .where('lastUsedAt', '>', clock.instant(-IDLE_SESSION_MS))
      .returning('id')
      .executeTakeFirst();
    // Asked again, since the token may have been retired while this waited for the session's lock.
    if (!session || !(await sessionOfToken(trx, hash).executeTakeFirst())) throw refused();
    await trx
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', session.id)
      .where('hash', '!=', hash)
      .where((is) => is('parentHash', 'is', null).or('parentHash', '!=', hash))
      .execute();
    return issueTokens(trx, clock, session.id, hash);
  });
}

export const endSession = (context, refreshToken) =>
  sessionsDb(context)
    .deleteFrom('sessions')
    .where('id', 'in', sessionOfToken(sessionsDb(context), hashSecret(refreshToken)))
    .execute();

const holdersOf = precompiled((db, hash, now) =>
  db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select('userId')
    .where('hash', '=', hash)
    .where('expiresAt', '>', now),
);

/** The id of the user whose access token this is, while it lasts. */
export async function holderOfToken(context, accessToken) {
  const now = context.clock.instant();
  return (await holdersOf(sessionsDb(context), hashSecret(accessToken), now))[0]?.userId;
}

/** A session on the website. Gives the secret for its cookie, which no route of the API takes. */
export async function startBrowserSession(context, userId, deviceName) {
  const [id, now, secret] = [newId(), context.clock.instant(), newSecret()];
  const cookieHash = hashSecret(secret);
  await sessionsDb(context)
    .insertInto('sessions')
    .values({ id, userId, deviceId: id, deviceName, cookieHash, createdAt: now, lastUsedAt: now })
    .execute();
  return secret;
}

export const findBrowserSession = (context, secret) =>
  sessionsDb(context)
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('cookieHash', '=', hashSecret(secret))
    .where('createdAt', '>', context.clock.instant(-BROWSER_SESSION_MS))
    .executeTakeFirst();

const hasEnded = (clock) => (is) =>
  is('lastUsedAt', '<=', clock.instant(-IDLE_SESSION_MS)).or(
    is('cookieHash', 'is not', null).and('createdAt', '<=', clock.instant(-BROWSER_SESSION_MS)),
  );

/** Where a user is signed in, the latest first. */
export async function listDevices(context, userId) {
  const rows = await sessionsDb(context)
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'cookieHash', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .where((is) => is.not(hasEnded(context.clock)(is)))
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return rows.map(({ cookieHash, ...device }) => ({ ...device, isWebsite: cookieHash !== null }));
}

/** Gives whether the user had such a session. */
export const signOutDevice = async (context, userId, sessionId) =>
  Boolean(
    await sessionsDb(context)
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '=', sessionId)
      .returning('id')
      .executeTakeFirst(),
  );

export const endSessionsOf = (context, userId, keepSessionId = '') =>
  sessionsDb(context)
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', keepSessionId)
    .execute();

export const expireAccessTokens = (context) =>
  sessionsDb(context).deleteFrom('accessTokens').execute();

export async function sweepSessions(context) {
  const [db, clock] = [sessionsDb(context), context.clock];
  await db.deleteFrom('accessTokens').where('expiresAt', '<=', clock.instant()).execute();
  await db.deleteFrom('sessions').where(hasEnded(clock)).execute();
}
