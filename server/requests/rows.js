import { extended } from '@packaging-tracker/rules/extended';
import { isOpen, nextState, OPEN_STATES } from '@packaging-tracker/rules/requests/states';
import { sql } from 'kysely';
import { discardMail } from '../mail/outbox.js';
import { groupBy, precompiled, selectingAll, upsertAll } from '../platform/db/helpers.js';
import { reminderTopic, updateLink } from './links.js';
import { clearOverdue } from './overdue.js';

// Written out, so that both databases see that the partial indexes apply.
export const stateIsOpen = sql`"state" in (${sql.join(OPEN_STATES.map((state) => sql.lit(state)))})`;

export const readRequest = (row) => ({
  ...row,
  fields: JSON.parse(row.fields),
  extraFields: JSON.parse(row.extraFields) ?? [],
  answer: JSON.parse(row.answer),
  timeline: JSON.parse(row.timeline),
});

const writeRequest = (request) =>
  extended(request, {
    fields: JSON.stringify(request.fields),
    extraFields: JSON.stringify(request.extraFields),
    answer: request.answer ? JSON.stringify(request.answer) : null,
    timeline: JSON.stringify(request.timeline),
  });

export const requestRows = (db) => db.selectFrom('requests').selectAll('requests');

const rowWithId = precompiled((db, id) => requestRows(db).where('id', '=', id));

export const findRequest = async (db, id) => (await rowWithId(db, id)).map(readRequest)[0];

const rowsOfLink = precompiled((db, linkId) =>
  requestRows(db).where('linkId', '=', linkId).orderBy('position'),
);

export const requestsOfLink = async (db, linkId) => (await rowsOfLink(db, linkId)).map(readRequest);

export const withEvent = (request, kind, at, detail) => ({
  ...request,
  timeline: [...request.timeline, { kind, at, ...detail }],
});

const EVENT_KINDS = {
  open: 'opened',
  answer: 'answered',
  supply: 'supplied',
  cancel: 'cancelled',
  expire: 'expired',
};

/** The request after an event of the state table, or null where the table refuses it. */
export function advance(request, event, now, detail) {
  const state = nextState(request, event, now);
  const at = event === 'expire' ? request.dueAt : now;
  return state && withEvent({ ...request, state }, EVENT_KINDS[event], at, detail);
}

/** Adds to the history of every SKU that uses these requests' parts. */
export function recordOnParts(change, link, kind, requests) {
  for (const { id: requestId, partKey, partName: part, fields, timeline } of requests) {
    const { kind: step, at, ...more } = timeline.at(-1);
    const verdict = (kind.startsWith('answer_') || step === 'supplied') && more;
    change.record(
      partKey,
      kind,
      { requestId, part, supplier: link.supplierName, fields, ...verdict },
      at,
    );
  }
}

const liveRows = selectingAll((db, partKeys) =>
  db
    .selectFrom('requests')
    .select(['id as requestId', 'partKey', 'supplierId', 'dueAt', 'review', 'fields'])
    .where('partKey', 'in', partKeys)
    .where((is) => is.or([stateIsOpen, is('review', '=', 'pending')]))
    .orderBy('dueAt'),
);

/** An answer to review comes before a wait, and the wait that ends first before any other. */
export async function updateProgress(change, partKeys) {
  const live = await liveRows(change.trx, partKeys);
  const byPart = groupBy(live, ({ partKey }) => partKey);
  for (const partKey of partKeys) {
    const requests = byPart.get(partKey) ?? [];
    const first = requests.find(({ review }) => review) ?? requests[0];
    const fields = [...new Set(requests.flatMap((request) => JSON.parse(request.fields)))];
    change.setPartProgress(
      partKey,
      first ? extended(first, { fields, stage: first.review ? 'review' : 'waiting' }) : null,
    );
  }
}

const firstOpenOfLink = precompiled((db, linkId) =>
  db.selectFrom('requests').select('id').where('linkId', '=', linkId).where(stateIsOpen).limit(1),
);

async function stopRemindingIfDone(change, link) {
  const [open] = await firstOpenOfLink(change.trx, link.id);
  if (open) return;
  await updateLink(change.trx, link, { remindAt: null });
  await discardMail(change.context, reminderTopic(link));
}

/** Stores some of one link's requests, and keeps the next step and the reminders in line. */
export async function saveRequests(change, link, requests) {
  await upsertAll(change.trx, 'requests', requests.map(writeRequest), ['id']);
  const taken = requests.filter(({ state, review }) => isOpen(state) || review === 'pending');
  await clearOverdue(
    change.trx,
    taken.map(({ partKey }) => partKey),
  );
  await updateProgress(change, new Set(requests.map(({ partKey }) => partKey)));
  if (requests.some(({ state }) => !isOpen(state))) await stopRemindingIfDone(change, link);
}
