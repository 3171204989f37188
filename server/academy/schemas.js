import {
  arrayOf,
  flag,
  id,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  text,
  textUpTo,
} from '../platform/schemas.js';

const RECEIPT_LENGTH = 32_000;

const lesson = object({
  id: text,
  courseId: text,
  order: integer,
  title: text,
  bodyMarkdown: text,
  articles: { ...arrayOf(text), description: 'Refs for GET /articles/:ref' },
  read: flag,
});

const question = object({ id: text, text, options: arrayOf(object({ id: text, text })) });

export const course = object({
  id: text,
  title: text,
  summary: text,
  free: flag,
  productId: nullable(text),
  language: { ...text, description: 'The language of this reply' },
  languages: arrayOf(text),
  lessonCount: integer,
  questionCount: integer,
  owned: flag,
  bestScore: nullable(integer),
  passed: flag,
  lessons: { ...arrayOf(lesson), description: 'Only when owned' },
  questions: { ...arrayOf(question), description: 'Only when owned' },
});

export const certificate = object({
  id: text,
  userId: text,
  courseId: text,
  title: text,
  score: integer,
  issuedAt: instant,
  fileKey: text,
  fileName: text,
  mime: text,
  sha256: text,
  bytes: integer,
});

export const progress = object({ userId: text, xp: integer, level: integer });

export const submission = object(
  {
    id: { ...id, description: 'Makes a repeat of the request harmless' },
    courseId: id,
    answers: { type: 'object', additionalProperties: id, description: 'Question id to option id' },
  },
  ['courseId', 'answers'],
);

export const attempt = object({
  ...progress.properties,
  id: text,
  courseId: text,
  score: integer,
  xpGained: integer,
  passed: flag,
  at: instant,
  certificate: { ...nullable(certificate), description: 'Only on the first pass' },
  review: arrayOf(object({ questionId: text, lessonId: text, correct: flag })),
});

export const purchase = object({ productId: id, receipt: textUpTo(RECEIPT_LENGTH, 1) }, [
  'productId',
  'receipt',
]);

export const entitlement = object({
  userId: text,
  courseId: text,
  source: oneOf(['purchase']),
  receiptId: text,
});
