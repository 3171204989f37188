// An upload passes through these states. The server works in the first of each pair, and then a
// person does: reading → matching, checking → preview, importing → done.
import { insertAll } from '../../platform/db/helpers.js';
import { notFound } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';

export const UPLOAD_JOB = 'uploads';
export const RUNNING_STATES = ['reading', 'checking', 'importing'];

const KEPT_MS = 7 * 86_400_000;

export const readUpload = (row) => ({ ...row, data: JSON.parse(row.data) });

const uploadsOf = (db, workspaceId, kinds) =>
  db.selectFrom('uploads').where('workspaceId', '=', workspaceId).where('kind', 'in', kinds);

export const requireUpload = async ({ db }, workspaceId, kinds, id) =>
  readUpload(
    await uploadsOf(db, workspaceId, kinds)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound),
  );

export const listUploads = ({ db }, workspaceId, kinds) =>
  uploadsOf(db, workspaceId, kinds)
    .select(['id', 'kind', 'name', 'state', 'createdAt'])
    .orderBy('createdAt', 'desc')
    .limit(10)
    .execute();

export const filesOf = (db, uploadId) =>
  db
    .selectFrom('uploadFiles')
    .selectAll()
    .where('uploadId', '=', uploadId)
    .orderBy('position')
    .execute();

/** Stores an upload of `files`, each `{ name, fileKey }`, and gives its id. */
export async function createUpload(context, { files, data = {}, ...values }) {
  const id = newId();
  const name = files[0].name + (files.length > 1 ? ` (+${files.length - 1})` : '');
  const createdAt = context.clock.instant();
  await context.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('uploads')
      .values({
        ...values,
        id,
        name,
        version: 1,
        attempts: 0,
        data: JSON.stringify(data),
        createdAt,
      })
      .execute();
    const rows = files.map(({ name, fileKey }, position) => ({
      uploadId: id,
      position,
      name,
      fileKey,
    }));
    await insertAll(trx, 'uploadFiles', rows);
  });
  context.jobs.nudge(UPLOAD_JOB);
  return id;
}

/**
 * Moves an upload to `state` and adds to its data. Gives it as it now is, or null if it is no longer
 * the version that the caller read.
 */
export async function moveUpload({ db, jobs }, { id, version, data }, state, more) {
  const row = await db
    .updateTable('uploads')
    .set({
      ...{ state, version: version + 1, attempts: 0, leasedUntil: null },
      data: JSON.stringify({ ...data, problem: null, isStale: false, ...more }),
    })
    .where('id', '=', id)
    .where('version', '=', version)
    .returningAll()
    .executeTakeFirst();
  if (!row) return null;
  if (state === 'done') await db.deleteFrom('uploadFiles').where('uploadId', '=', id).execute();
  if (RUNNING_STATES.includes(state)) jobs.nudge(UPLOAD_JOB);
  return readUpload(row);
}

/** Gives false for an upload that has been confirmed. */
export const discardUpload = async ({ db }, { id }) =>
  Boolean(
    await db
      .deleteFrom('uploads')
      .where('id', '=', id)
      .where('state', 'not in', ['importing', 'done'])
      .returning('id')
      .executeTakeFirst(),
  );

export const sweepUploads = ({ db, clock }) =>
  db
    .deleteFrom('uploads')
    .where('createdAt', '<', clock.instant(-KEPT_MS))
    .where('state', 'not in', RUNNING_STATES)
    .execute();
