/** An answer that covers many parts counts once: it came through one link at one instant. */
export async function countAnswersToReview(db, workspaceId) {
  const answers = await db
    .selectFrom('requests')
    .select(['linkId', 'answeredAt'])
    .distinct()
    .where('workspaceId', '=', workspaceId)
    .where('review', '=', 'pending')
    .execute();
  return answers.length;
}
