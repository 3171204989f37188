import { createWorkspace } from '../core/workspaces.js';
import { spend } from '../platform/rate-limit.js';
import { noteActivity } from './activity.js';
import { endLinks, linkEnded, newLink, requireLink, storeLink } from './links.js';
import { conflict } from './refusals.js';
import { newUser, storeUser } from './users.js';

const hasWorkspace = async (db) =>
  Boolean(await db.selectFrom('workspaces').select('id').limit(1).executeTakeFirst());

async function createWithAdmin(context, name, admin) {
  const { id: workspaceId } = await createWorkspace(context, name);
  await context.db
    .insertInto('memberships')
    .values({ userId: admin.id, workspaceId, role: 'admin' })
    .execute();
  await noteActivity(context, { workspaceId, by: admin, kind: 'created' });
  return { user: admin, workspaceId };
}

/** The link on which the first workspace and its admin are made, or null once there is one. */
export async function offerSetup(context) {
  if (await hasWorkspace(context.db)) return null;
  const { url, row } = newLink(context, 'setup');
  await storeLink(context.db, row);
  return url;
}

export async function requireSetupLink(context, token) {
  if (await hasWorkspace(context.db)) throw linkEnded();
  return requireLink(context, 'setup', token);
}

/** Gives `{ user, workspaceId }`. `account` is `{ email, name, password, locale }`. */
export async function finishSetup(context, token, { workspaceName, ...account }) {
  const link = await requireSetupLink(context, token);
  const user = await newUser(context, account);
  return context.db.transaction().execute(async (db) => {
    // Each start prints a link. Ending them all lets only one through, on any number of servers.
    const ended = await endLinks(db, { purpose: 'setup' });
    if (!ended.some(({ id }) => id === link.id) || (await hasWorkspace(db))) throw linkEnded();
    if (!(await storeUser(db, user))) throw conflict('account_made', { email: user.email });
    return createWithAdmin({ ...context, db }, workspaceName, user);
  });
}

/** A further workspace, with this user as its admin. */
export const addWorkspace = (context, name, admin) =>
  context.db.transaction().execute(async (db) => {
    const inner = { ...context, db };
    await spend(inner, { key: `new workspace ${admin.id}`, most: 20, windowMs: 86_400_000 });
    return createWithAdmin(inner, name, admin);
  });
