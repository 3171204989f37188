import { mentioning, unlessNaming, withoutName } from '../core/erase-name.js';

function erased(event, sentById, user) {
  // An answer is by one of the supplier's people.
  if (!event.by || event.kind === 'answered') return event;
  const known = event.kind === 'sent' ? { ...event, byId: sentById } : event;
  return { ...event, by: unlessNaming(user, known, 'by') };
}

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
    const timeline = JSON.parse(stored.timeline).map((event) => erased(event, sentById, user));
    await change.trx
      .updateTable('requests')
      .set({ timeline: JSON.stringify(timeline), answer: withoutName(stored.answer, user) })
      .where('id', '=', id)
      .execute();
    change.touchParts([partKey]);
  }
}
