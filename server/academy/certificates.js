import { translator } from '../platform/i18n.js';
import { newId } from '../platform/ids.js';
import { findCourse } from './catalogue.js';

const certificatesOf = (db, userId) =>
  db.selectFrom('certificates').selectAll().where('userId', '=', userId);

function present(certificate, { fileKey, bytes, language }) {
  const { title } = findCourse(certificate.courseId, language);
  const name = translator(language)('academy:certificate.fileName', { course: title });
  return {
    ...certificate,
    fileKey,
    bytes,
    title,
    mime: 'application/pdf',
    fileName: `${name.replace(/\s?:/g, ',')}.pdf`,
    sha256: fileKey,
  };
}

async function storePdf({ files }, certificate, language) {
  // Loaded here, since the PDF libraries would slow the start of every command.
  const { drawCertificate } = await import('./certificate-pdf.js');
  const course = findCourse(certificate.courseId, language);
  const { fileKey, bytes } = await files.put(
    await drawCertificate({ ...certificate, course, language }),
  );
  return { fileKey, bytes };
}

/** The same certificate in `language`, with its number, name and date. Drawn when first wanted. */
async function copyIn(context, certificate, language) {
  if (certificate.language === language) return certificate;
  const key = { certificateId: certificate.id, language };
  const stored = await context.db
    .selectFrom('certificateCopies')
    .selectAll()
    .where((match) => match.and(key))
    .executeTakeFirst();
  if (stored) return stored;
  // Of two devices that ask at once, both get the copy that was stored first.
  return context.db
    .insertInto('certificateCopies')
    .values({ ...key, ...(await storePdf(context, certificate, language)) })
    .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet({ language }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function listCertificates(context, { user, language }) {
  const rows = await certificatesOf(context.db, user.id).orderBy('issuedAt', 'desc').execute();
  const listed = [];
  for (const row of rows) listed.push(present(row, await copyIn(context, row, language)));
  return listed;
}

export async function findCertificateFile({ db }, fileKey, { user }) {
  const rows = await certificatesOf(db, user.id).execute();
  const issued = rows.find((row) => row.fileKey === fileKey);
  if (issued) return present(issued, issued);
  const copies = await db
    .selectFrom('certificateCopies')
    .selectAll()
    .where('fileKey', '=', fileKey)
    .execute();
  const original = rows.find(({ id }) => id === copies[0]?.certificateId);
  return original && present(original, copies[0]);
}

/** Stores the PDF for a pass, and gives the row that `claimCertificate` takes. */
export async function draftCertificate(context, { user, language }, course, attempt) {
  const certificate = {
    id: newId(),
    userId: user.id,
    courseId: course.id,
    attemptId: attempt.id,
    score: attempt.score,
    issuedAt: attempt.at,
    holder: user.displayName,
    language,
  };
  return { ...certificate, ...(await storePdf(context, certificate, language)) };
}

/** True unless the user already has this course's certificate. */
export async function claimCertificate({ db }, draft) {
  const inserted = await db
    .insertInto('certificates')
    .values(draft)
    .onConflict((conflict) => conflict.columns(['userId', 'courseId']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return Boolean(inserted);
}
