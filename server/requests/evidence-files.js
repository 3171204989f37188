import path from 'node:path';
import { uniqueNames } from '@packaging-tracker/rules/documents/file-names';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { fileTypeFromBuffer } from 'file-type';
import { inspectFile, UnfitFile } from '../documents/inspect-file.js';
import { oneLine } from '../mail/letter.js';
import { spool, spoolFolder } from '../platform/files/spool.js';
import { newId } from '../platform/ids.js';

const EXTENSIONS = { 'application/pdf': '.pdf', 'image/jpeg': '.jpg', 'image/png': '.png' };
const NAME_LENGTH = 100;

export const filesOfLink = (db, link) =>
  db
    .selectFrom('answerFiles')
    .select(['id', 'fileKey', 'fileName', 'mime', 'bytes'])
    .where('linkId', '=', link.id)
    .where('erasedAt', 'is', null)
    .orderBy('id')
    .execute();

/** Decodes the whole picture, since one that was cut short still has a good header. */
async function imageError(content) {
  const { default: sharp } = await import('sharp');
  const image = sharp(content, { failOn: 'error', limitInputPixels: false });
  try {
    const { width, height } = await image.metadata();
    if (width * height > REQUEST_LIMITS.imagePixels) return 'imageTooLarge';
    await image.resize(8, 8).raw().toBuffer();
    return null;
  } catch {
    return 'fileType';
  }
}

/** Judges an evidence file by its content. Gives its `mime`, or the `error` that refuses it. */
async function inspect({ config }, content) {
  const { mime } = (await fileTypeFromBuffer(content)) ?? {};
  if (mime?.startsWith('image/'))
    return { mime, error: mime in EXTENSIONS ? await imageError(content) : 'fileType' };
  try {
    await spool(spoolFolder(config), content, (file) => inspectFile(file, { name: '' }));
    return { mime: 'application/pdf' };
  } catch (error) {
    if (error instanceof UnfitFile) return { error: 'fileType' };
    throw error;
  }
}

/** The sender's name for the file, without what could pass for a folder or another extension. */
const stemOf = (name) =>
  [...oneLine(path.win32.parse(name).name.replace(/[\p{Cf}<>:"|?*]/gu, ''))]
    .slice(0, NAME_LENGTH)
    .join('') || 'evidence';

/** Stores an upload with its link. Gives `{ id }`, or `{ error, file }` for one that is refused. */
export async function keepEvidenceFile(context, link, { name, content }) {
  const refused = (error) => ({ error, file: oneLine(name).slice(0, NAME_LENGTH) });
  if (!content) return refused('fileTooLarge');
  const { mime, error } = await inspect(context, content);
  if (error) return refused(error);

  const held = await filesOfLink(context.db, link);
  const heldBytes = held.reduce((sum, { bytes }) => sum + bytes, content.length);
  if (held.length >= REQUEST_LIMITS.filesPerLink || heldBytes > REQUEST_LIMITS.bytesPerLink)
    return refused('noRoom');

  const { fileKey, bytes } = await context.files.put(content);
  const fileName = uniqueNames(held.map((file) => file.fileName))(stemOf(name), EXTENSIONS[mime]);
  return context.db
    .insertInto('answerFiles')
    .values({
      id: newId(),
      workspaceId: link.workspaceId,
      linkId: link.id,
      fileKey,
      fileName,
      mime,
      bytes,
    })
    .onConflict((conflict) =>
      conflict.columns(['linkId', 'fileKey']).doUpdateSet({ erasedAt: null }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function markFilesSent({ trx, now }, files) {
  if (files.length === 0) return;
  await trx
    .updateTable('answerFiles')
    .set({ sentAt: now })
    .where(
      'id',
      'in',
      files.map(({ id }) => id),
    )
    .execute();
}
