import { workspacesOf } from '../core/workspaces.js';
import { precompiled } from '../platform/db/helpers.js';
import { findBrowserSession, holderOfToken } from './sessions.js';
import { presentUser } from './users.js';

const callerRows = precompiled((db, workspaceId, userId) =>
  db
    .selectFrom('users')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'users.id')
        .on('memberships.workspaceId', '=', workspaceId),
    )
    .leftJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .selectAll('workspaces')
    .select(['email', 'displayName', 'locale', 'biometricsEnabled', 'role'])
    .where('users.id', '=', userId),
);

/** Token, membership and workspace are read on every request, so that revoking is instant. */
export async function findCaller(context, accessToken, workspaceId) {
  const userId = await holderOfToken(context, accessToken);
  const [row] = userId ? await callerRows(context.db, workspaceId, userId) : [];
  if (!row) return null;
  const { email, displayName, locale, biometricsEnabled, role, ...workspace } = row;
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
    .executeTakeFirst();
  if (!user) return null;
  const workspaces = await workspacesOf(context.db, user.id);
  return { sessionId: session.id, user: presentUser(user), workspaces };
}
