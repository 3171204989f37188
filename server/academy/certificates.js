import { newId } from '../platform/ids.js';
import { findCourse } from './catalogue.js';
import { drawCertificate } from './certificate-pdf.js';

const certificatesOf = (db, userId) =>
  db.selectFrom('certificates').selectAll().where('userId', '=', userId);

const present = (row, language) => ({
  ...row,
  title: findCourse(row.courseId, language).title,
  mime: 'application/pdf',
  fileName: `certificate-${row.courseId}.pdf`,
  sha256: row.fileKey,
});

export async function listCertificates({ db }, { user, language }) {
  const rows = await certificatesOf(db, user.id).orderBy('issuedAt', 'desc').execute();
  return rows.map((row) => present(row, language));
}

export async function findCertificateFile({ db }, fileKey, { user, language }) {
  const row = await certificatesOf(db, user.id).where('fileKey', '=', fileKey).executeTakeFirst();
  return row && present(row, language);
}

/** Stores the PDF for a pass, and gives the row that `claimCertificate` takes. */
export async function draftCertificate({ files }, { user, language }, course, attempt) {
  const certificate = {
    id: newId(),
    userId: user.id,
    courseId: course.id,
    attemptId: attempt.id,
    score: attempt.score,
    issuedAt: attempt.at,
  };
  const { fileKey, bytes } = await files.put(
    await drawCertificate({ ...certificate, holder: user.displayName, course, language }),
  );
  return { ...certificate, fileKey, bytes };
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
