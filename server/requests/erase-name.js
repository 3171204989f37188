import { mentioning, NOBODY, withoutName } from '../core/erase-name.js';

/** Takes a deleted account's name out of the requests that they sent, cancelled or reviewed. */
export async function eraseNameFromRequests(change, user) {
  const rows = await change.trx
    .selectFrom('requests')
    .innerJoin('answerLinks', 'answerLinks.id', 'linkId')
    .select(['requests.id', 'partKey', 'timeline', 'answer', 'answerLinks.authorId'])
    .where('requests.workspaceId', '=', change.workspaceId)
    .where((is) =>
      is.or([
        is('answerLinks.authorId', '=', user.id),
        mentioning('timeline', user),
        mentioning('answer', user),
      ]),
    )
    .execute();
  for (const { id, partKey, authorId, ...stored } of rows) {
    // The author may have had another name when they sent it.
    const timeline = JSON.parse(withoutName(stored.timeline, user)).map((event) =>
      event.kind === 'sent' && authorId === user.id ? { ...event, by: NOBODY } : event,
    );
    await change.trx
      .updateTable('requests')
      .set({ timeline: JSON.stringify(timeline), answer: withoutName(stored.answer, user) })
      .where('id', '=', id)
      .execute();
    change.touchParts([partKey]);
  }
}
