import { PACK_EVENT } from '../core/history.js';
import { addToHistory, removeFromHistory } from '../core/side-history.js';
import { insertAll } from '../platform/db/helpers.js';
import { newId } from '../platform/ids.js';

function fileRow(packId, file, position) {
  const { path, sha256, bytes, skuId = null, documentId = null, open, ...detail } = file;
  return {
    packId,
    position,
    path,
    sha256,
    bytes,
    fileKey: sha256,
    skuId,
    documentId,
    detail: documentId && JSON.stringify(detail),
  };
}

/** Stores what went into a pack, and notes it in each SKU's history. Gives the record's id. */
export function recordPack({ db }, pack) {
  const { workspace, author, createdAt, fileName, language, kinds, skus, files, bytes } = pack;
  const id = newId();
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('packs')
      .values({
        id,
        workspaceId: workspace.id,
        createdAt,
        authorId: author.id,
        fileName,
        language,
        kinds: JSON.stringify(kinds),
        confidential: JSON.stringify(pack.confidential),
        skus: JSON.stringify(skus.map(({ id, code, name, flaws }) => ({ id, code, name, flaws }))),
        skuCount: skus.length,
        documentCount: files.filter((file) => file.documentId).length,
        bytes,
      })
      .execute();
    await insertAll(
      trx,
      'packFiles',
      files.map((file, position) => fileRow(id, file, position)),
    );
    await addToHistory(
      trx,
      { workspaceId: workspace.id, kind: PACK_EVENT, at: createdAt },
      skus.map((sku) => ({
        skuId: sku.id,
        detail: { packId: id, authorId: author.id, kinds, documentCount: sku.entries.length },
      })),
    );
    return id;
  });
}

/** A pack whose download broke off was not handed out. */
export const forgetPack = ({ db }, id) =>
  db.transaction().execute(async (trx) => {
    const { skus } = await trx
      .deleteFrom('packs')
      .where('id', '=', id)
      .returning('skus')
      .executeTakeFirstOrThrow();
    const skuIds = JSON.parse(skus).map((sku) => sku.id);
    await removeFromHistory(trx, { skuIds, kind: PACK_EVENT, id });
  });
