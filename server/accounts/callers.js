import { workspacesOf } from '../core/workspaces.js';
import { precompiled } from '../platform/db/helpers.js';
import { hashSecret } from '../platform/ids.js';
import { findBrowserSession } from './sessions.js';
import { presentUser } from './users.js';

const callerRows = precompiled((db, workspaceId, hash, now) =>
  db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'users.id')
        .on('memberships.workspaceId', '=', workspaceId),
    )
    .leftJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .selectAll('workspaces')
    .select(['users.id as userId', 'email', 'displayName', 'locale', 'biometricsEnabled', 'role'])
    .where('hash', '=', hash)
    .where('expiresAt', '>', now),
);

/** Token, membership and workspace in one read, on every request, so that revoking is instant. */
export async function findCaller({ db, clock }, accessToken, workspaceId) {
  const [row] = await callerRows(db, workspaceId, hashSecret(accessToken), clock.instant());
  if (!row) return null;
  const { userId, email, displayName, locale, biometricsEnabled, role, ...workspace } = row;
  return {
    user: presentUser({ id: userId, email, displayName, locale, biometricsEnabled }),
    role,
    workspace,
  };
}

/** Who holds a website cookie: `{ sessionId, user, workspaces }`, each with their `role`. */
export async function findVisitor(context, secret) {
  const session = await findBrowserSession(context, secret);
  if (!session) return null;
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow();
  const workspaces = await workspacesOf(context.db, user.id);
  return { sessionId: session.id, user: presentUser(user), workspaces };
}
