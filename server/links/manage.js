import { changePortfolio } from '../core/change.js';
import { discardMail } from '../mail/outbox.js';
import { notifyUsers } from '../notifications/notify.js';
import { Refusal } from '../platform/errors.js';
import { newId, newSecret } from '../platform/ids.js';
import { checkLink, yearsAfter } from './check.js';
import { requireLink, showLink } from './listing.js';
import { linkedSkus, offersOf } from './offered.js';
import { activeLinks, mailTopic, storeLink, toRow } from './rows.js';

const offeredNow = async ({ context, workspace, today }, link) =>
  offersOf(await linkedSkus(context, { ...workspace, assessedOn: today }, link), today);

/**
 * Makes a link from `{ name, skuCodes, kinds?, expiresOn?, contactEmail?, language? }`, and gives
 * it as `showLink` does. `language` is that of the contact's mails.
 */
export const createLink = (context, fields, { workspaceId, authorId = null }) =>
  changePortfolio(context, workspaceId, async (change) => {
    const link = {
      kinds: ['doc'],
      expiresOn: yearsAfter(change.today, 1),
      language: 'en',
      ...(await checkLink(change, { name: '', skuCodes: [], ...fields })),
      id: newId(),
      workspaceId,
      authorId,
      createdAt: change.now,
      token: newSecret(),
      stopToken: newSecret(),
      checkedRevision: change.workspace.revision,
      hasNews: 0,
    };
    const offered = await offeredNow(change, link);
    await change.trx
      .insertInto('customerLinks')
      .values(toRow({ ...link, offered }))
      .execute();
    return showLink(change.context, link.id, { workspaceId });
  });

/** Stores what `columnsFor(change, link)` gives, under the lock that the daily mail takes too. */
const changeLink = (context, id, workspaceId, columnsFor) =>
  changePortfolio(context, workspaceId, async (change) => {
    const link = await requireLink(change.trx, id, workspaceId);
    const columns = await columnsFor(change, link);
    if (Object.keys(columns).length > 0) await storeLink(change.trx, link, columns);
    return showLink(change.context, id, { workspaceId });
  });

function refuseIfRevoked(link) {
  if (link.revokedAt) throw new Refusal(409, 'links:errors.link_revoked');
}

/** Changes the fields that are given. A `contactEmail` of null or '' removes the contact. */
export const updateLink = (context, id, fields, { workspaceId }) =>
  changeLink(context, id, workspaceId, async (change, link) => {
    refuseIfRevoked(link);
    const columns = await checkLink(change, fields);
    const next = { ...link, ...columns };
    const offered = await offeredNow(change, next);
    if (next.contactEmail !== link.contactEmail) {
      await discardMail(change.context, mailTopic(link));
      return { ...columns, offered, hasNews: 0, mailStoppedAt: null, stopToken: newSecret() };
    }
    // News that the contact has not had yet survives an edit.
    const ids = new Set(offered.map(({ documentId }) => documentId));
    const earlier = link.offered.filter(
      ({ documentId, skuId, kind }) =>
        !ids.has(documentId) && next.skuIds.includes(skuId) && next.kinds.includes(kind),
    );
    return { ...columns, offered: [...earlier, ...offered] };
  });

/** Gives a link a new address. The old one stops working at once. */
export const renewLinkAddress = (context, id, { workspaceId }) =>
  changeLink(context, id, workspaceId, (change, link) => {
    refuseIfRevoked(link);
    return { token: newSecret() };
  });

/** Ends a link for good. It stays listed, as a record of what was shared. */
export const revokeLink = (context, id, { workspaceId }) =>
  changeLink(context, id, workspaceId, async (change, link) => {
    await discardMail(change.context, mailTopic(link));
    return { token: null, revokedAt: link.revokedAt ?? change.now, offered: [], hasNews: 0 };
  });

/** Whoever leaves may still have the addresses, so the admins are asked to look the links over. */
export async function askAdminsToReview({ context, trx, workspaceId, today }) {
  const { count } = await activeLinks(trx, today)
    .clearSelect()
    .select(trx.fn.countAll().as('count'))
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  if (Number(count) === 0) return;
  const admins = await trx
    .selectFrom('memberships')
    .select('userId')
    .where('workspaceId', '=', workspaceId)
    .where('role', '=', 'admin')
    .execute();
  await notifyUsers(
    context,
    admins.map(({ userId }) => userId),
    {
      workspaceId,
      message: 'links:notifications.review',
      values: { number: Number(count) },
      targetType: 'links',
    },
  );
}
