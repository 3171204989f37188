import { brusselsDate } from '@packaging-tracker/rules/calendar';
import { changesSince } from '@packaging-tracker/rules/documents/changes';
import { withAuthors } from '../core/authors.js';
import { skuDetails } from '../core/skus/detail.js';
import { groupBy } from '../platform/db/helpers.js';
import { notFound } from '../platform/errors.js';
import { storedForZip } from '../platform/files/lost.js';
import { translator, wordingIn } from '../platform/i18n.js';
import { newestFirst } from '../platform/paging.js';
import { fileOf, streamZip } from '../platform/zip.js';
import { OWN_FILES } from './contents.js';

const packsOf = (db, workspaceId) =>
  db
    .selectFrom('packs')
    .selectAll('packs')
    .select(({ selectFrom, fn }) =>
      selectFrom('packFiles')
        .select(fn.count('erasedAt').as('count'))
        .whereRef('packId', '=', 'packs.id')
        .as('erasedCount'),
    )
    .where('packs.workspaceId', '=', workspaceId);

const NAMED_SKUS = 3;

function present(row) {
  const [skus, erasedCount] = [JSON.parse(row.skus), Number(row.erasedCount)];
  return {
    ...row,
    skus,
    erasedCount,
    firstSkuCodes: skus.slice(0, NAMED_SKUS).map(({ code }) => code),
    kinds: JSON.parse(row.kinds),
    confidential: JSON.parse(row.confidential),
    // It is no longer what was sent, and its name must not pass for that.
    fileName: erasedCount > 0 ? row.fileName.replace(/\.zip$/, '_PARTLY-ERASED$&') : row.fileName,
  };
}

/** The packs handed out, newest first. */
export async function listPacks({ db }, workspaceId, paging) {
  const page = await newestFirst(packsOf(db, workspaceId), paging);
  return { ...page, items: await withAuthors(db, page.items.map(present)) };
}

async function requirePack(db, workspaceId, id) {
  const row = await packsOf(db, workspaceId).where('packs.id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  const files = await db
    .selectFrom('packFiles')
    .selectAll()
    .where('packId', '=', id)
    .orderBy('position')
    .execute();
  return { ...present(row), files };
}

/** An untitled document went by its kind's name in the pack's language, which may not be the reader's. */
function sentDocument(file, { language }, { t }) {
  const { title, ...detail } = JSON.parse(file.detail);
  const kindName = `documents:kinds.${detail.kind}`;
  return {
    ...detail,
    ...file,
    title: title === translator(language)(kindName) ? t(kindName) : title,
  };
}

/** A pack with each SKU's `documents` as they were sent, and its `changes` since. */
export async function showPack(context, id, caller) {
  const { files, ...pack } = await requirePack(context.db, caller.workspace.id, id);
  const sent = groupBy(
    files.filter((file) => file.documentId).map((file) => sentDocument(file, pack, caller)),
    (file) => file.skuId,
  );
  const ids = pack.skus.map((sku) => sku.id);
  const live = new Map((await skuDetails(context, ids, caller)).map((sku) => [sku.id, sku]));
  const skus = pack.skus.map((sku) => {
    const then = { ...sku, documents: sent.get(sku.id) ?? [] };
    const changes = changesSince(then, live.get(sku.id), pack.kinds, caller.workspace.assessedOn);
    return { ...then, changes };
  });
  return (await withAuthors(context.db, [{ ...pack, skus }]))[0];
}

function erasedNote(erased, language) {
  const { format } = wordingIn(language);
  const lines = erased.map(({ sha256, path, erasedAt }) =>
    [sha256, path, format.day(erasedAt)].join('\t'),
  );
  const text = [translator(language)('packs:erased'), '', ...lines, ''].join('\r\n');
  return fileOf(OWN_FILES.erased, Buffer.from(text));
}

/** A recorded pack again, byte for byte unless something was erased: `{ fileName, stream, bytes }`. */
export async function recordedZip(context, workspaceId, id) {
  const { files, fileName, language, createdAt } = await requirePack(context.db, workspaceId, id);
  const kept = await storedForZip(
    context,
    files.filter((file) => file.fileKey),
  );
  const erased = files.filter((file) => !file.fileKey);
  if (erased.length > 0) kept.unshift(erasedNote(erased, language));
  return { fileName, ...(await streamZip(kept, brusselsDate(createdAt))) };
}
