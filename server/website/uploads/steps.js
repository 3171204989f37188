// What the server does for an upload in each running state.
import { createHash } from 'node:crypto';
import { noteActivity } from '../../accounts/activity.js';
import { matchFileNames } from '../../documents/match-file-names.js';
import { previewImport } from '../../imports/preview.js';
import { changeLine } from '../../imports/sku-report.js';
import { rememberedMatch, rememberMatch } from './column-matches.js';
import { IMPORTERS, TABLES } from './kinds.js';
import { moveUpload } from './rows.js';

const SHOWN_CHANGES = { updated: 50, created: 10 };
const MOST_TRIES = 3;

class Outdated extends Error {}

const stampOf = ({ workspace, today }) => `${workspace.revision} ${today}`;

/** `paths` gives each uploaded file's place on disk, by its name. */
function sourceOf({ kind, data: { rows, map, sheet, encoding } }, paths) {
  return kind in TABLES ? { path: [...paths.values()][0], map, sheet, encoding } : { rows };
}

function runImporter({ context, upload, paths, onProgress }, aroundChange, options) {
  const { kind, workspaceId, data } = upload;
  return IMPORTERS[kind].run({ ...context, aroundChange }, workspaceId, sourceOf(upload, paths), {
    ...{ onProgress, weightsFrom: data.weightsFrom, locate: (name) => paths.get(name) },
    ...options,
  });
}

/** What the import would do now: its `result`, some `changes`, and a `fingerprint` of all of them. */
async function tryOut(task) {
  const hash = createHash('sha256');
  const changes = { updated: [], created: [] };
  let stamp;
  function onChange(change) {
    const [line, group] = [changeLine(change), change.isNew ? 'created' : 'updated'];
    hash.update(`${line}\n`);
    if (changes[group].length < SHOWN_CHANGES[group]) changes[group].push(line.slice(0, 600));
  }
  async function neverCommit(change, work) {
    stamp = stampOf(change);
    await work(change);
    throw new Error('A dry run was about to be saved.');
  }
  const result = await runImporter(task, neverCommit, { dryRun: true, onChange });
  const fingerprint = hash.update(JSON.stringify(result)).digest('hex');
  return { result, changes: [...changes.updated, ...changes.created], stamp, fingerprint };
}

/** Imports, unless the workspace has moved on from `stamp`. The upload is done in the same commit. */
async function commit(task, stamp) {
  const { context, upload } = task;
  const { workspaceId, kind, name, data } = upload;
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .where('id', '=', data.confirmedById)
    .executeTakeFirst();
  async function ifUnchanged(change, work) {
    if (stampOf(change) !== stamp) throw new Outdated();
    const saved = await work(change);
    if (!(await moveUpload(change.context, upload, 'done', { rows: null })))
      throw new Error('Another server has finished this upload.');
    if (kind in TABLES) await rememberMatch(change.context, upload, data);
    const done = kind in TABLES ? 'imported' : 'filed';
    await noteActivity(change.context, { workspaceId, by: user, kind: done, subject: name });
    return saved;
  }
  await runImporter(task, ifUnchanged, { by: { name: user.displayName, email: user.email } });
}

async function proposeColumns({ context, upload, paths }) {
  const source = { ...sourceOf(upload, paths), map: {} };
  const { headings, sheets, sheet, map } = await previewImport(source, TABLES[upload.kind].columns);
  const remembered = await rememberedMatch(context, upload, headings);
  return {
    headings,
    sheets,
    sheet,
    map: { ...map, ...remembered },
    isRemembered: Boolean(remembered),
  };
}

async function proposeRows({ context, upload, paths }) {
  const proposed = await matchFileNames(context.db, upload.workspaceId, [...paths.keys()]);
  return {
    rows: proposed.map(({ unclear, ...row }) => row),
    unclear: proposed.filter(({ unclear }) => unclear.length > 0).map(({ file }) => file),
  };
}

export const STEPS = {
  async reading(task) {
    const propose = task.upload.kind in TABLES ? proposeColumns : proposeRows;
    await moveUpload(task.context, task.upload, 'matching', await propose(task));
  },

  async checking(task) {
    const { context, upload, paths } = task;
    const preview = await tryOut(task);
    const table = TABLES[upload.kind];
    const read = table && (await previewImport(sourceOf(upload, paths), table.columns));
    await moveUpload(context, upload, 'preview', { preview, asRead: read?.asRead });
  },

  /** Any change to the workspace calls for a new try. Only one that alters the outcome is shown. */
  async importing(task) {
    const shown = task.upload.data.preview;
    let preview = shown;
    for (
      let tries = 0;
      tries < MOST_TRIES && preview.fingerprint === shown.fingerprint;
      tries += 1
    ) {
      try {
        return await commit(task, preview.stamp);
      } catch (error) {
        if (!(error instanceof Outdated)) throw error;
        preview = await tryOut(task);
      }
    }
    await moveUpload(task.context, task.upload, 'preview', { preview, isStale: true });
  },
};
