// A file that an answer brought has the standing of the document that it became.
import { documentStanding } from '@packaging-tracker/rules/evidence/standing';
import { documentsBy } from '../core/evidence/documents.js';
import { requestsOfLink } from './rows.js';

/** Gives a function from a request and one of its answer's files to that file as the API shows it. */
export async function loadFileStandings({ db, clock }, requests) {
  const withFiles = requests.filter(({ answer, review }) => answer?.files.length > 0 && review);
  const documents = await documentsBy(
    db,
    'requestId',
    withFiles.map(({ id }) => id),
  );
  return (request, file) => {
    const filed =
      documents.get(request.id)?.filter(({ fileKey }) => fileKey === file.fileKey) ?? [];
    const document = filed.find(({ partKey }) => partKey === request.partKey) ?? filed[0];
    return {
      ...file,
      sha256: file.fileKey,
      documentId: document?.id ?? null,
      standing: document ? documentStanding(document, null, clock.today()) : null,
      validUntil: document?.validUntil ?? null,
    };
  };
}

/** Whether every request of the link that has the file has seen it withdrawn. */
async function isWithdrawn(context, { linkId, workspaceId }, fileKey) {
  const withdrawn = await documentsBy(context.db, 'fileKey', [fileKey], (query) =>
    query.where('workspaceId', '=', workspaceId).where('status', '=', 'withdrawn').limit(1),
  );
  if (withdrawn.size === 0) return false;
  const holders = (await requestsOfLink(context.db, linkId)).filter(({ answer }) =>
    answer?.files.some((file) => file.fileKey === fileKey),
  );
  const present = await loadFileStandings(context, holders);
  return holders.every((request) => present(request, { fileKey }).standing === 'withdrawn');
}

const sentFiles = (db, workspaceId, fileKey) =>
  db
    .selectFrom('answerFiles')
    .select(['id', 'mime', 'fileName', 'bytes', 'linkId', 'workspaceId'])
    .where('fileKey', '=', fileKey)
    .where('workspaceId', '=', workspaceId)
    .where('sentAt', 'is not', null)
    .where('erasedAt', 'is', null)
    .execute();

export async function findAnswerFile(context, fileKey, { workspace }) {
  for (const file of await sentFiles(context.db, workspace.id, fileKey))
    if (!(await isWithdrawn(context, file, fileKey))) return file;
  return undefined;
}

/** Lets go of a supplier's upload, wherever all that it was filed as has been withdrawn. */
export async function eraseWithdrawnUpload({ trx, context, workspaceId, now }, fileKey) {
  for (const file of await sentFiles(trx, workspaceId, fileKey))
    if (await isWithdrawn(context, file, fileKey))
      await trx
        .updateTable('answerFiles')
        .set({ erasedAt: now })
        .where('id', '=', file.id)
        .execute();
}
