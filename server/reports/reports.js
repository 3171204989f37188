import { requireWorkspace } from '../core/workspaces.js';
import { insertAll } from '../platform/db/helpers.js';
import { baselineReport } from './baseline.js';
import { eprReports } from './epr.js';
import { loadReportData } from './report-data.js';
import { withWorkings } from './workings.js';

const KEPT_MS = 24 * 3_600_000;
// The position of a file that belongs to a report. It has a row so that it is kept and served.
const UNLISTED = -1;

/** Every change but a photo, and every new day, calls for a new edition. */
const editionOf = ({ workspace, language }) =>
  `${workspace.syncEpoch}-${workspace.recordRevision}-${language}`;

const reportsOf = (db, { workspace }) =>
  db.selectFrom('reports').select('detail').where('workspaceId', '=', workspace.id);

async function makeEdition(context, caller, workings) {
  const { language } = caller;
  const data = await loadReportData(context, caller, workings);
  const { workspace, generatedAt } = data;
  const edition = editionOf({ workspace, language });
  const made = [await baselineReport(data, language), ...(await eprReports(data, language))];
  const rows = [];
  function addRow(id, position, file) {
    const keys = { id, workspaceId: workspace.id, fileKey: file.fileKey, generatedAt };
    rows.push({ ...keys, edition, position, detail: JSON.stringify({ ...file, ...keys }) });
  }
  async function stored(file, content) {
    const { fileKey, bytes } = await context.files.put(content);
    return { ...file, fileKey, bytes };
  }
  for (const [position, { content, ...report }] of made.entries()) {
    const id = `${edition}-${position}`;
    if (report.workings) {
      report.workings = await stored(report.workings, await workings.read(report.market));
      addRow(`${id}-workings`, UNLISTED, report.workings);
    }
    if (report.skuList) {
      report.skuList = await stored(report.skuList, await workings.readSkus());
      addRow(`${id}-skus`, UNLISTED, report.skuList);
    }
    addRow(id, position, await stored(report, content));
  }
  await insertAll(context.db, 'reports', rows, (query) =>
    query.onConflict((conflict) => conflict.doNothing()),
  );
  return workspace;
}

/** The edition for the caller's workspace and language, or null if it has not been made. */
export async function storedReports(db, caller) {
  const rows = await reportsOf(db, caller)
    .where('edition', '=', editionOf(caller))
    .where('position', '<>', UNLISTED)
    .orderBy('position')
    .execute();
  return rows.length > 0 ? rows.map(({ detail }) => JSON.parse(detail)) : null;
}

/** The reports for the workspace as it stands now, made first if need be. */
export async function currentReports(context, caller) {
  const { db } = context;
  const storedFor = (workspace) => storedReports(db, { ...caller, workspace });
  const make = (workings) => makeEdition(context, caller, workings);
  return (
    (await storedFor(await requireWorkspace(db, caller.workspace.id))) ??
    storedFor(await withWorkings(caller.language, make))
  );
}

/** A replaced edition stays a while, since someone may be about to download what it listed. */
export const forgetOldReports = ({ db, clock }) =>
  db.deleteFrom('reports').where('generatedAt', '<', clock.instant(-KEPT_MS)).execute();

export async function findFile({ db }, fileKey, caller) {
  const row = await reportsOf(db, caller).where('fileKey', '=', fileKey).executeTakeFirst();
  return row && JSON.parse(row.detail);
}
