import { markQuiz, passes } from '@packaging-tracker/rules/academy/quiz';
import { levelFor, xpFor } from '@packaging-tracker/rules/academy/xp';
import { isUniqueViolation } from '../platform/db/helpers.js';
import { notFound, Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { spend } from '../platform/rate-limit.js';
import { answerKey, findCourse } from './catalogue.js';
import { claimCertificate, draftCertificate, listCertificates } from './certificates.js';
import { requireOwned } from './entitlements.js';

const ATTEMPTS = { most: 20, windowMs: 3_600_000 };

export async function getProgress({ db }, userId) {
  const { total } = await db
    .selectFrom('quizAttempts')
    .select(({ fn }) => fn.sum('xpGained').as('total'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const xp = Number(total ?? 0);
  return { userId, xp, level: levelFor(xp) };
}

function refuseStrayAnswers({ questions }, answers) {
  const offered = ([questionId, optionId]) =>
    questions.find(({ id }) => id === questionId)?.options.some(({ id }) => id === optionId);
  if (!Object.entries(answers).every(offered)) {
    throw new Refusal(400, 'academy:errors.stray_answer');
  }
}

/** Stores an attempt, and the certificate if it is the first pass. False if its id is taken. */
async function record(context, caller, course, attempt) {
  const certificates = await listCertificates(context, caller);
  const certified = certificates.some(({ courseId }) => courseId === course.id);
  const draft =
    passes(attempt.score) && !certified
      ? await draftCertificate(context, caller, course, attempt)
      : null;
  try {
    await context.db.transaction().execute(async (db) => {
      const passedBefore = draft ? !(await claimCertificate({ db }, draft)) : certified;
      await db
        .insertInto('quizAttempts')
        .values({ ...attempt, xpGained: xpFor(attempt.score, { passedBefore }) })
        .execute();
    });
    return true;
  } catch (error) {
    if (isUniqueViolation(error)) return false;
    throw error;
  }
}

const findAttempt = ({ db }, userId, id) =>
  db
    .selectFrom('quizAttempts')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();

async function resultOf(context, caller, id) {
  const attempt = await findAttempt(context, caller.user.id, id);
  const certificates = await listCertificates(context, caller);
  return {
    ...attempt,
    ...(await getProgress(context, caller.user.id)),
    passed: passes(attempt.score),
    review: JSON.parse(attempt.review),
    certificate: certificates.find(({ attemptId }) => attemptId === id) ?? null,
  };
}

/** Scores a quiz. An `id` that was sent before gives that attempt again, and earns nothing new. */
export async function submitAttempt(context, caller, { id = newId(), courseId, answers }) {
  const course = findCourse(courseId, caller.language);
  if (!course) throw notFound();
  await requireOwned(context, caller.user.id, courseId);
  refuseStrayAnswers(course, answers);
  if (!(await findAttempt(context, caller.user.id, id))) {
    await spend(context, { key: `quiz ${caller.user.id}`, ...ATTEMPTS });
  }

  const { score, review } = markQuiz(answerKey(courseId), answers);
  const created = await record(context, caller, course, {
    id,
    userId: caller.user.id,
    courseId,
    score,
    review: JSON.stringify(review),
    at: context.clock.instant(),
  });
  return { created, attempt: await resultOf(context, caller, id) };
}
