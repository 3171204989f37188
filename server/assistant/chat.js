import { ASSISTANT_LIMITS } from '@packaging-tracker/rules/assistant';
import { brusselsDate } from '@packaging-tracker/rules/calendar';
import { ownedCourseIds } from '../academy/entitlements.js';
import { Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { decodeCursor, pageOf } from '../platform/paging.js';
import { spend } from '../platform/rate-limit.js';
import { officialEditions } from './law/stored-law.js';
import { findAnswer } from './search/find-answer.js';

const HOUR_MS = 3_600_000;
const FOLLOW_UP_WITHIN_MS = HOUR_MS / 2;

function dailyLimit(clock, userId) {
  const today = clock.today();
  let midnight = Math.floor(clock.now() / HOUR_MS) * HOUR_MS;
  while (brusselsDate(midnight) === today) midnight += HOUR_MS;
  return {
    key: `assistant ${userId} ${today}`,
    most: ASSISTANT_LIMITS.questionsPerDay,
    windowMs: midnight - clock.now(),
  };
}

function checkQuestion(question) {
  const most = ASSISTANT_LIMITS.questionLength;
  if (!question) throw new Refusal(400, 'assistant:errors.empty_question');
  if ([...question].length > most) {
    throw new Refusal(400, 'assistant:errors.question_too_long', { values: { most } });
  }
}

/** What the last answer was about, unless it is too old to be followed up. */
async function earlierSubject({ db, clock }, userId) {
  const last = await db
    .selectFrom('assistantMessages')
    .select(['subject', 'at'])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const isRecent = last && clock.now() - Date.parse(last.at) <= FOLLOW_UP_WITHIN_MS;
  return isRecent && last.subject ? JSON.parse(last.subject) : [];
}

/** Answers a question and keeps both in the chat. Gives the answer, with its `question`. */
export async function askQuestion(context, { user, language, t }, typed) {
  const { db, clock } = context;
  const text = typed.trim();
  checkQuestion(text);
  const found = await findAnswer(text, {
    language,
    courseIds: await ownedCourseIds(context, user.id),
    editions: await officialEditions(db),
    earlierSubject: await earlierSubject(context, user.id),
  });

  const message = (fields) => ({
    id: newId(),
    userId: user.id,
    heading: null,
    citations: [],
    source: null,
    at: clock.instant(),
    ...fields,
  });
  const question = message({ role: 'user', text });
  const answer = message({ role: 'assistant', ...(found ?? { text: t('assistant:noAnswer') }) });
  const rows = [question, answer].map((row) => ({
    ...row,
    citations: JSON.stringify(row.citations),
    subject: row.subject ? JSON.stringify(row.subject) : null,
  }));
  await db.transaction().execute(async (trx) => {
    await spend({ db: trx, clock }, dailyLimit(clock, user.id), 'assistant:errors.daily_limit');
    await trx.insertInto('assistantMessages').values(rows).execute();
  });
  return { ...answer, question };
}

export async function chatPage({ db }, userId, { cursor, limit }) {
  const [before] = decodeCursor(cursor, ['string']) ?? [];
  const rows = await db
    .selectFrom('assistantMessages')
    .selectAll()
    .where('userId', '=', userId)
    .$if(Boolean(before), (query) => query.where('id', '<', before))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const messages = rows.map((row) => ({ ...row, citations: JSON.parse(row.citations) }));
  return pageOf(messages, limit, ({ id }) => [id]);
}

export const clearChat = ({ db }, userId) =>
  db.deleteFrom('assistantMessages').where('userId', '=', userId).execute();
