import { addIndex, link, primary, required, unique } from '../db/columns.js';

export async function up(db) {
  await db.schema
    .createTable('receipts')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', link('users'))
    .addColumn('verifiedAt', 'text', required)
    .execute();

  await db.schema
    .createTable('entitlements')
    .addColumn('userId', 'text', link('users'))
    .addColumn('courseId', 'text', required)
    .addColumn('receiptId', 'text', link('receipts'))
    .addPrimaryKeyConstraint('entitlements_key', ['userId', 'courseId'])
    .execute();

  await db.schema
    .createTable('lessonReads')
    .addColumn('userId', 'text', link('users'))
    .addColumn('lessonId', 'text', required)
    .addPrimaryKeyConstraint('lessonReads_key', ['userId', 'lessonId'])
    .execute();

  await db.schema
    .createTable('quizAttempts')
    .addColumn('userId', 'text', link('users'))
    .addColumn('id', 'text', required)
    .addColumn('courseId', 'text', required)
    .addColumn('score', 'integer', required)
    .addColumn('xpGained', 'integer', required)
    .addColumn('review', 'text', required)
    .addColumn('at', 'text', required)
    .addPrimaryKeyConstraint('quizAttempts_key', ['userId', 'id'])
    .execute();

  await db.schema
    .createTable('certificates')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', link('users'))
    .addColumn('courseId', 'text', required)
    .addColumn('attemptId', 'text', required)
    .addColumn('score', 'integer', required)
    .addColumn('fileKey', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('issuedAt', 'text', required)
    .execute();
  // This index decides which of two simultaneous passes is the first.
  await addIndex(db, 'certificates', 'once', ['userId', 'courseId'], unique);
}
