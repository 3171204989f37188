import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { may } from '@packaging-tracker/rules/roles';
import { forbidden, notFound, Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { changePortfolio } from '../core/change.js';
import { findSku } from '../core/skus/queries.js';
import { workspacesOf } from '../core/workspaces.js';
import { normalisePhoto } from './normalise.js';
import { findPhoto, wasDeleted } from './queries.js';
import { refuse } from './refuse.js';

/** The photo if this same upload has arrived before. Refuses a new one that can't be added. */
async function earlierArrival(db, { id, workspaceId, skuId, authorId }) {
  if ((await findSku(db, skuId))?.workspaceId !== workspaceId) throw notFound();
  const earlier = await findPhoto(db, id);
  if (earlier?.skuId === skuId && earlier.authorId === authorId) return earlier;
  if (earlier) throw refuse('id_in_use', 409);
  if (await wasDeleted(db, workspaceId, id)) throw refuse('photo_deleted', 410);
  const held = await db.selectFrom('photos').select('id').where('skuId', '=', skuId).execute();
  if (held.length >= PHOTO_LIMITS.perSku) throw refuse('too_many_photos', 409);
  return null;
}

/** An upload can take minutes, in which its author may lose the right to make it. */
async function requireUploader(db, { workspaceId, authorId }) {
  const role = (await workspacesOf(db, authorId)).find(({ id }) => id === workspaceId)?.role;
  if (!role) throw new Refusal(403, 'common:errors.not_a_member');
  if (!may(role, 'uploadPhoto')) throw forbidden();
}

function record(change, kind, { id, skuId, caption, authorId }) {
  change.keepReportsCurrent();
  change.touch([skuId]);
  change.record(skuId, kind, { photoId: id, caption, authorId });
}

/** Gives `{ photo, created }`. Sending the same `id` again adds nothing. */
export async function addPhoto(context, { user, workspace }, skuId, upload) {
  const { id = newId(), caption, takenAt, file } = upload;
  const row = { id, workspaceId: workspace.id, skuId, authorId: user.id, caption, takenAt };
  const earlier = await earlierArrival(context.db, row);
  if (earlier) return { photo: earlier, created: false };

  const { fileKey, bytes } = await context.files.put(await normalisePhoto(file));
  return changePortfolio(context, workspace.id, async (change) => {
    await requireUploader(change.trx, row);
    // Another upload may have finished while this one was being processed.
    const meanwhile = await earlierArrival(change.trx, row);
    if (meanwhile) return { photo: meanwhile, created: false };
    await change.trx
      .insertInto('photos')
      .values({ ...row, fileKey, bytes, createdAt: change.now })
      .execute();
    const photo = await findPhoto(change.trx, id);
    record(change, 'photo_added', photo);
    return { photo, created: true };
  });
}

/** With `unsent`, the photo need not have arrived. Either way, its id is refused from now on. */
export const deletePhoto = (context, { user, workspace, role }, id, { unsent }) =>
  changePortfolio(context, workspace.id, async (change) => {
    const photo = await findPhoto(change.trx, id);
    const arrived = photo?.workspaceId === workspace.id;
    if (!arrived && !unsent) throw notFound();
    if (arrived && photo.authorId !== user.id && !may(role, 'deleteAnyPhoto')) throw forbidden();
    await change.trx
      .insertInto('deletedPhotos')
      .values({ workspaceId: workspace.id, id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (!arrived) return;
    await change.trx.deleteFrom('photos').where('id', '=', id).execute();
    record(change, 'photo_deleted', photo);
  });
