import { coverableFields, unansweredFields } from '@packaging-tracker/rules/requests/answer';
import { isOpen } from '@packaging-tracker/rules/requests/states';
import { searchWordsOf } from '@packaging-tracker/rules/search';
import { may } from '@packaging-tracker/rules/roles';
import { sql } from 'kysely';
import { gapsOfParts } from '../core/parts/gaps.js';
import { deliveryOf } from '../mail/outbox.js';
import { groupBy, precompiled, selectingAll } from '../platform/db/helpers.js';
import { notFound } from '../platform/errors.js';
import { onceEach } from '../platform/once-each.js';
import { decodeCursor, pageOf } from '../platform/paging.js';
import { loadFileStandings } from './answer-files.js';
import { flagsOf } from './flags.js';
import { answerUrl } from './links.js';
import { readRequest, requestRows, stateIsOpen } from './rows.js';

async function presentAnswer(db, request, presentFile) {
  const { answer, answeredAt, state, fields, review, timeline } = request;
  const verdict = timeline.findLast(({ kind }) => kind === review);
  return {
    ...answer,
    answeredAt,
    validUntil: review === 'accepted' ? (verdict.validUntil ?? null) : (answer.validUntil ?? null),
    late: state === 'expired',
    unanswered: unansweredFields(fields, answer.entries),
    coverable: coverableFields(fields, answer),
    flags: await flagsOf(db, request),
    files: answer.files.map((file) => presentFile(request, file)),
    review: {
      status: review,
      at: verdict?.at ?? null,
      by: verdict?.by ?? null,
      reason: verdict?.reason ?? null,
      overridden: verdict?.overridden ?? false,
      covers: verdict?.covers ?? [],
    },
  };
}

const linkRows = selectingAll((db, ids) =>
  db
    .selectFrom('answerLinks')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .innerJoin('users', 'users.id', 'authorId')
    .innerJoin('mails', 'mails.id', 'mailId')
    .select([
      'answerLinks.id',
      'token',
      'authorId',
      'answerLinks.contactEmail',
      'answerLinks.message',
      'referrals',
    ])
    .select(['suppliers.name as supplierName', 'displayName as authorName', 'status', 'error'])
    .where('answerLinks.id', 'in', ids),
);

const seesLink = (caller, authorId) =>
  may(caller?.role, caller?.user?.id === authorId ? 'askSupplier' : 'seeAnyAnswerLink');

/** By id, what each link shows on all of its requests. */
async function loadLinks({ db, config }, ids, caller) {
  const links = new Map();
  for (const link of await linkRows(db, ids)) {
    link.delivery = deliveryOf(config, link.status);
    link.answerUrl = seesLink(caller, link.authorId) ? answerUrl(config, link.token) : null;
    link.referred = JSON.parse(link.referrals).map(({ at, ...contact }) => ({
      kind: 'referred',
      at,
      contact,
    }));
    links.set(link.id, link);
  }
  return links;
}

// Written out, since spreading a row and taking keys out of it is several times as slow.
const presentRequest = (request, link, gap, answer) => ({
  id: request.id,
  workspaceId: request.workspaceId,
  componentId: request.componentId,
  skuId: request.skuId,
  partKey: request.partKey,
  partName: request.partName,
  partCode: request.partCode,
  mergedFrom: request.mergedFrom,
  fields: request.fields,
  extraFields: request.extraFields,
  affectedCount: request.review === 'accepted' ? request.helpedCount : gap.skuCount,
  supplierId: request.supplierId,
  supplierName: link.supplierName,
  contactEmail: link.contactEmail,
  authorId: link.authorId,
  authorName: link.authorName,
  message: link.message,
  state: request.state,
  overdue: request.overdue,
  sentAt: request.sentAt,
  dueAt: request.dueAt,
  answeredAt: request.answeredAt,
  delivery: link.delivery,
  deliveryError: link.error,
  suppliedBy: request.timeline.find(({ kind }) => kind === 'supplied')?.how ?? null,
  gapOpen: gap.isOwed || (isOpen(request.state) && request.extraFields.length > 0),
  answerUrl: link.answerUrl,
  answer,
  timeline: request.timeline.concat(link.referred).sort((a, b) => a.at.localeCompare(b.at)),
});

/** Stored requests as the API shows them. With no `caller`, the answer link is left out. */
async function present(context, rows, caller) {
  const { db } = context;
  const requests = rows.map(readRequest);
  const presentFile = await loadFileStandings(context, requests);
  const links = await loadLinks(context, new Set(rows.map(({ linkId }) => linkId)), caller);
  const gaps = await gapsOfParts(db, new Set(rows.map(({ partKey }) => partKey)));
  const presented = [];
  for (const request of requests) {
    const answer = request.answer && (await presentAnswer(db, request, presentFile));
    presented.push(
      presentRequest(request, links.get(request.linkId), gaps.get(request.partKey), answer),
    );
  }
  return presented;
}

const rowWithOthersOpen = precompiled((db, workspaceId, id) =>
  requestRows(db)
    .select(({ selectFrom }) =>
      selectFrom('requests as others')
        .select(({ fn }) => fn.countAll().as('count'))
        .whereRef('others.linkId', '=', 'requests.linkId')
        .whereRef('others.id', '<>', 'requests.id')
        .where(stateIsOpen)
        .as('othersOpen'),
    )
    .where('id', '=', id)
    .where('workspaceId', '=', workspaceId),
);

export async function showRequest(context, workspaceId, id, caller) {
  const [row] = await rowWithOthersOpen(context.db, workspaceId, id);
  if (!row) throw notFound();
  const [request] = await present(context, [row], caller);
  request.othersOpenInMail = row.othersOpen;
  return request;
}

export async function showRequestsOfLink(context, linkId, caller) {
  return present(
    context,
    await requestRows(context.db).where('linkId', '=', linkId).orderBy('position').execute(),
    caller,
  );
}

// A late answer leaves its request expired. Written out, to match the partial index.
const isAnswered = sql`("state" = 'answered' or "answeredAt" is not null)`;

const containing = (word) =>
  sql`"searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Newest first. `state` is a state, `open` for either open one, or `review` for answers to review. */
export async function listRequests(
  context,
  workspaceId,
  { state, search = '', cursor, limit },
  caller,
) {
  let query = requestRows(context.db).where('workspaceId', '=', workspaceId);
  if (state === 'open') query = query.where(stateIsOpen);
  else if (state === 'review') query = query.where('review', '=', 'pending');
  else if (state === 'answered') query = query.where(isAnswered);
  else if (state) query = query.where('state', '=', state);
  for (const word of searchWordsOf(search)) query = query.where(containing(word));
  const place = decodeCursor(cursor, ['string', 'string']);
  if (place)
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('dueAt', 'id'), '<', tuple(place[0], place[1])),
    );

  const rows = await query
    .orderBy('dueAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, ({ dueAt, id }) => [dueAt, id]);
  return { ...page, items: await present(context, page.items, caller) };
}

const requestsWith = onceEach((column) =>
  selectingAll((db, values) => requestRows(db).where(column, 'in', values)),
);

/** For each SKU, the requests about its parts and those made from components that it once had. */
export async function requestsBySku(context, skus, caller) {
  const where = (column, values) => requestsWith(column)(context.db, new Set(values));
  const rows = [
    ...(await where(
      'partKey',
      skus.flatMap(({ components }) => components.map(({ partKey }) => partKey)),
    )),
    ...(await where(
      'skuId',
      skus.map(({ id }) => id),
    )),
  ];
  const requests = await present(
    context,
    [...new Map(rows.map((row) => [row.id, row])).values()],
    caller,
  );
  const [byPart, bySku] = ['partKey', 'skuId'].map((key) =>
    groupBy(requests, (request) => request[key]),
  );
  return new Map(
    skus.map(({ id, components }) => {
      const own = new Set([
        ...components.flatMap(({ partKey }) => byPart.get(partKey) ?? []),
        ...(bySku.get(id) ?? []),
      ]);
      return [id, [...own].sort((a, b) => b.sentAt.localeCompare(a.sentAt))];
    }),
  );
}
