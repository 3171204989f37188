import { setImmediate as letOthersRun } from 'node:timers/promises';
import { requireWorkspace } from '../accounts/workspaces.js';
import { inSnapshot, insertAll } from '../platform/db/helpers.js';
import { translator } from '../platform/i18n.js';
import { baselineReport, wholePlan } from './baseline.js';
import { addToSheets, eprReports, openSheets } from './epr.js';

export const editionOf = ({ workspace, language }) =>
  `${workspace.syncEpoch}-${workspace.revision}-${language}`;

const reportsOf = (db, { workspace }) =>
  db.selectFrom('reports').select('detail').where('workspaceId', '=', workspace.id);

/** Reads from one snapshot, in small pages so that other requests get their turns. */
const gather = (context, caller) =>
  inSnapshot(context.db, async (db) => {
    const workspace = await requireWorkspace(db, caller.workspace.id);
    const sheets = await openSheets(db, workspace);
    const pageAfter = (codeKey) =>
      db
        .selectFrom('skus')
        .selectAll()
        .where('workspaceId', '=', workspace.id)
        .where('codeKey', '>', codeKey)
        .orderBy('codeKey')
        .limit(50)
        .execute();
    const skus = [];
    for (let page = await pageAfter(''); page.length; page = await pageAfter(page.at(-1).codeKey)) {
      await addToSheets(db, sheets, page);
      skus.push(...page.filter(({ archivedAt }) => !archivedAt));
      await letOthersRun();
    }
    const steps = await wholePlan({ ...context, db }, caller);
    return { workspace, sheets, skus, steps, generatedAt: context.clock.instant() };
  });

async function makeReports(context, caller) {
  const { language } = caller;
  const facts = await gather(context, caller);
  const { workspace, generatedAt } = facts;
  const t = translator(language);
  const edition = editionOf({ workspace, language });
  const made = [await baselineReport(facts, t, language), ...eprReports(facts.sheets, t, language)];
  const rows = [];
  for (const [position, { content, ...report }] of made.entries()) {
    const { fileKey, bytes } = await context.files.put(content);
    const keys = { id: `${edition}-${position}`, workspaceId: workspace.id, fileKey };
    const detail = JSON.stringify({ ...report, ...keys, bytes, generatedAt });
    rows.push({ ...keys, edition, position, detail });
  }
  await insertAll(context.db, 'reports', rows, (query) =>
    query.onConflict((conflict) => conflict.doNothing()),
  );
  return edition;
}

/** The reports for the workspace as it stands, made first if need be. */
export async function currentReports(context, caller) {
  const stored = (edition) =>
    reportsOf(context.db, caller).where('edition', '=', edition).orderBy('position').execute();
  let rows = await stored(editionOf(caller));
  if (rows.length === 0) rows = await stored(await makeReports(context, caller));
  return rows.map(({ detail }) => JSON.parse(detail));
}

export async function findFile({ db }, fileKey, caller) {
  const row = await reportsOf(db, caller).where('fileKey', '=', fileKey).executeTakeFirst();
  return row && JSON.parse(row.detail);
}
