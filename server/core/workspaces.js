import { complianceBand, complianceLevel, RULES_VERSION } from '@packaging-tracker/rules';
import { precompiled } from '../platform/db/helpers.js';
import { InputError } from '../platform/errors.js';
import { newId } from '../platform/ids.js';

export async function createWorkspace({ db, clock }, name) {
  if (!name.trim() || name.length > 200)
    throw new InputError('A workspace needs a name of 1 to 200 characters.');
  const id = newId();
  await db
    .insertInto('workspaces')
    .values({
      id,
      name: name.trim(),
      revision: 0,
      syncEpoch: newId(),
      counts: '{}',
      assessedOn: clock.today(),
      rulesVersion: RULES_VERSION,
      createdAt: clock.instant(),
    })
    .execute();
  return { id };
}

export const noSuchWorkspace = (id) =>
  new InputError(
    `No workspace has the id "${id}". "packaging-tracker workspace list" shows the ids.`,
  );

const workspaceRows = precompiled((db, id) =>
  db.selectFrom('workspaces').selectAll().where('id', '=', id),
);

export async function requireWorkspace(db, id) {
  const [workspace] = await workspaceRows(db, id);
  if (!workspace) throw noSuchWorkspace(id);
  return workspace;
}

export const allWorkspaces = (db) =>
  db.selectFrom('workspaces').selectAll().orderBy('createdAt').execute();

export const workspacesOf = (db, userId) =>
  db
    .selectFrom('memberships')
    .innerJoin('workspaces', 'id', 'workspaceId')
    .selectAll('workspaces')
    .select('role')
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/** A workspace's size and level, as of its row. */
export function levelOf(workspace) {
  const { skus: skuCount = 0, compliant: compliantCount = 0 } = JSON.parse(workspace.counts);
  const level = complianceLevel(compliantCount, skuCount);
  return {
    skuCount,
    compliantCount,
    complianceLevel: level,
    complianceBand: complianceBand(level),
  };
}
