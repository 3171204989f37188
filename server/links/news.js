import { changeOf } from '@packaging-tracker/rules/documents/changes';
import { changePortfolio } from '../core/change.js';
import { liveSkusAmong } from '../core/skus/queries.js';
import { renderLetter } from '../mail/letter.js';
import { discardMail, queueMail, sendSoon } from '../mail/outbox.js';
import { translator } from '../platform/i18n.js';
import { linkedSkus, offersOf } from './offered.js';
import { activeLinks, linkUrl, mailTopic, readLink, storeLink } from './rows.js';

const LISTED = 50;

// A document that has only expired is remembered, so that its renewal is news.
const NEWS = ['replaced', 'withdrawn', 'not_issued'];

/** The remembered documents that were replaced or withdrawn: `{ sent, sku, successor }`. */
function newsAmong(offered, skus, today) {
  const byId = new Map(skus.map((sku) => [sku.id, sku]));
  return offered.flatMap((sent) => {
    const sku = byId.get(sent.skuId);
    const { change, successor } = (sku && changeOf(sent, sku, today)) ?? {};
    if (!NEWS.includes(change)) return [];
    const offeredSuccessor = sku.offers.find(({ id }) => id === successor?.id);
    return [{ sent, sku, successor: offeredSuccessor }];
  });
}

function lineFor(sent, successor) {
  if (!successor) return 'withdrawn';
  return successor.language === sent.language ? 'replaced' : 'replacedByOther';
}

function letterAbout(news, link, { name: company }, config) {
  const { language } = link;
  const t = (key, values) => translator(language)(`links:mail.${key}`, { company, ...values });
  const lines = news.slice(0, LISTED).map(({ sent, sku, successor }) =>
    t(lineFor(sent, successor), {
      sku: `${sku.code} · ${sku.name}`,
      document: [sent.title, sent.language?.toUpperCase()].filter(Boolean).join(' · '),
      version: sent.version,
      newVersion: successor?.version,
    }),
  );
  if (news.length > LISTED) lines.push(t('more', { number: news.length - LISTED }));
  const stopUrl = linkUrl(config, `stop/${link.stopToken}`);
  const letter = renderLetter({
    language,
    subject: t('subject'),
    blocks: [
      { text: t('intro') },
      { url: linkUrl(config, link.token), label: t('open') },
      { list: lines },
      { note: t('why') },
      { url: stopUrl, label: t('stop'), quiet: true },
    ],
  });
  return { ...letter, list: { unsubscribe: stopUrl } };
}

const mailedLinks = (db, today) =>
  activeLinks(db, today).where('contactEmail', 'is not', null).where('mailStoppedAt', 'is', null);

/** Compares a link with the record, and mails its contact unless today's mail has gone. */
async function checkLink(change, id) {
  const { context, trx, today } = change;
  const workspace = { ...change.workspace, assessedOn: today };
  const link = readLink(await mailedLinks(trx, today).where('id', '=', id).executeTakeFirst());
  if (!link) return;
  const stored = await liveSkusAmong(trx, workspace.id, link.skuIds);
  if (!link.hasNews && stored.every(({ revision }) => revision <= link.checkedRevision))
    return storeLink(trx, link, { checkedRevision: workspace.revision });

  const skus = await linkedSkus(context, workspace, link);
  const news = newsAmong(link.offered, skus, today);
  const mailsNow = news.length > 0 && link.mailedOn !== today;
  if (mailsNow) {
    const letter = letterAbout(news, link, workspace, context.config);
    const to = { name: '', address: link.contactEmail };
    await queueMail(context, { ...letter, to }, { topic: mailTopic(link) });
  }
  const told = new Set(mailsNow ? news.map(({ sent }) => sent) : []);
  const remembered = [...link.offered.filter((sent) => !told.has(sent)), ...offersOf(skus, today)];
  await storeLink(trx, link, {
    offered: [...new Map(remembered.map((sent) => [sent.documentId, sent])).values()],
    checkedRevision: workspace.revision,
    hasNews: Number(news.length > 0 && !mailsNow),
    ...(mailsNow && { mailedOn: today }),
  });
}

/** Timed work: looks at the links whose workspace has changed, or whose news has waited a day. */
export async function tellCustomers(context) {
  const today = context.clock.today();
  const due = await mailedLinks(context.db, today)
    .innerJoin('workspaces', 'workspaces.id', 'workspaceId')
    .clearSelect()
    .select(['customerLinks.id', 'workspaceId'])
    .where((is) =>
      is('checkedRevision', '!=', is.ref('revision')).or(
        is('hasNews', '=', 1).and('mailedOn', '<', today),
      ),
    )
    .execute();
  for (const { id, workspaceId } of due)
    await changePortfolio(context, workspaceId, (change) => checkLink(change, id));
  if (due.length > 0) sendSoon(context);
}

export async function stopMails(context, link) {
  const mailStoppedAt = link.mailStoppedAt ?? context.clock.instant();
  await storeLink(context.db, link, { mailStoppedAt });
  await discardMail(context, mailTopic(link));
}
