import { precompiled } from '../platform/db/helpers.js';

const answersToReview = precompiled((db, workspaceId) =>
  db
    .selectFrom('requests')
    .select(['linkId', 'answeredAt'])
    .distinct()
    .where('workspaceId', '=', workspaceId)
    .where('review', '=', 'pending'),
);

/** An answer that covers many parts counts once: it came through one link at one instant. */
export const countAnswersToReview = async (db, workspaceId) =>
  (await answersToReview(db, workspaceId)).length;
