import { insertAll } from '../platform/db/helpers.js';
import { baselineReport } from './baseline.js';
import { eprReports } from './epr.js';
import { loadReportData } from './report-data.js';

const KEPT_MS = 24 * 3_600_000;

/** Every change, and every new day, raises the revision and so calls for a new edition. */
export const editionOf = ({ workspace, language }) =>
  `${workspace.syncEpoch}-${workspace.revision}-${language}`;

const reportsOf = (db, { workspace }) =>
  db.selectFrom('reports').select('detail').where('workspaceId', '=', workspace.id);

async function makeEdition(context, caller) {
  const { language } = caller;
  const data = await loadReportData(context, caller);
  const { workspace, generatedAt } = data;
  const edition = editionOf({ workspace, language });
  const made = [await baselineReport(data, language), ...(await eprReports(data, language))];
  const rows = [];
  for (const [position, { content, ...report }] of made.entries()) {
    const { fileKey, bytes } = await context.files.put(content);
    const keys = { id: `${edition}-${position}`, workspaceId: workspace.id, fileKey, generatedAt };
    rows.push({
      ...keys,
      edition,
      position,
      detail: JSON.stringify({ ...report, ...keys, bytes }),
    });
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
  if (rows.length === 0) rows = await stored(await makeEdition(context, caller));
  return rows.map(({ detail }) => JSON.parse(detail));
}

/** A replaced edition stays a while, since someone may be about to download what it listed. */
export const forgetOldReports = ({ db, clock }) =>
  db.deleteFrom('reports').where('generatedAt', '<', clock.instant(-KEPT_MS)).execute();

export async function findFile({ db }, fileKey, caller) {
  const row = await reportsOf(db, caller).where('fileKey', '=', fileKey).executeTakeFirst();
  return row && JSON.parse(row.detail);
}
