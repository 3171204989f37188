import { withAuthors } from '../core/authors.js';
import { liveSkusAmong } from '../core/skus/queries.js';
import { notFound } from '../platform/errors.js';
import { newestFirst } from '../platform/paging.js';
import { allLinks, linkUrl, readLink } from './rows.js';

function stateOf({ revokedAt, expiresOn }, today) {
  if (revokedAt) return 'revoked';
  return expiresOn < today ? 'expired' : 'active';
}

async function present({ db, config, clock }, workspaceId, links) {
  const skus = await liveSkusAmong(
    db,
    workspaceId,
    links.flatMap(({ skuIds }) => skuIds),
  );
  return (await withAuthors(db, links)).map((link) => {
    const { id, name, kinds, expiresOn, contactEmail, language, mailStoppedAt } = link;
    const { createdAt, createdBy, revokedAt, lastDownloadAt } = link;
    const state = stateOf(link, clock.today());
    const ids = new Set(link.skuIds);
    const skuCodes = skus.filter((sku) => ids.has(sku.id)).map(({ code }) => code);
    return {
      ...{ id, name, state, url: state === 'active' ? linkUrl(config, link.token) : null },
      ...{ skuCodes, skuCount: skuCodes.length, kinds, expiresOn },
      ...{ contactEmail, language, mailStoppedAt, createdAt, createdBy, revokedAt, lastDownloadAt },
    };
  });
}

const linksOf = (db, workspaceId) => allLinks(db).where('workspaceId', '=', workspaceId);

export async function requireLink(db, id, workspaceId) {
  const row = await linksOf(db, workspaceId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return readLink(row);
}

/** One link. Its `state` is active, expired or revoked, and only an active one has a `url`. */
export const showLink = async (context, id, { workspaceId }) =>
  (await present(context, workspaceId, [await requireLink(context.db, id, workspaceId)]))[0];

/** A page of a workspace's links, newest first. */
export async function listLinks(context, workspaceId, { cursor, limit = 50 } = {}) {
  const page = await newestFirst(linksOf(context.db, workspaceId), { cursor, limit });
  return { ...page, items: await present(context, workspaceId, page.items.map(readLink)) };
}
