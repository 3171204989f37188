import { mentioning, NOBODY, withoutName } from '../core/erase-name.js';

/** Takes a deleted account's name out of the requests that they sent, cancelled or reviewed. */
export async function eraseNameFromRequests(change, user) {
  const rows = await change.trx
    .selectFrom('requests')
    .innerJoin('answerLinks', 'answerLinks.id', 'linkId')
    .select(['requests.id', 'partKey', 'timeline', 'answer', 'sentById'])
    .where('requests.workspaceId', '=', change.workspaceId)
    .where((is) =>
      is.or([
        is('sentById', '=', user.id),
        mentioning('timeline', user),
        mentioning('answer', user),
      ]),
    )
    .execute();
  for (const { id, partKey, sentById, ...stored } of rows) {
    // The author may have had another name when they sent it.
    const timeline = JSON.parse(withoutName(stored.timeline, user)).map((event) =>
      event.kind === 'sent' && sentById === user.id ? { ...event, by: NOBODY } : event,
    );
    await change.trx
      .updateTable('requests')
      .set({ timeline: JSON.stringify(timeline), answer: withoutName(stored.answer, user) })
      .where('id', '=', id)
      .execute();
    change.touchParts([partKey]);
  }
}
