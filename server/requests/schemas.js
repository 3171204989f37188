import { DOCUMENT_STANDINGS } from '@packaging-tracker/rules/evidence/standing';
import { FLAG_KINDS } from '@packaging-tracker/rules/requests/article5';
import { EXCUSES } from '@packaging-tracker/rules/requests/answer';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { REQUEST_STATES } from '@packaging-tracker/rules/requests/states';
import { DELIVERIES } from '../mail/outbox.js';
import {
  arrayOf,
  date,
  flag,
  id,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  pageQuery,
  text,
  textUpTo,
} from '../platform/schemas.js';

const answer = object({
  id: text,
  partCount: integer,
  answeredAt: instant,
  late: flag,
  corrects: { ...text, description: 'The request that holds the answer which this one corrects' },
  enteredBy: { ...text, description: 'The member who entered an answer that came by mail' },
  coverable: { ...arrayOf(text), description: 'The fields that its files may be said to cover' },
  validUntil: nullable(date),
  respondent: object({ name: text, email: text, jobTitle: nullable(text) }),
  comment: nullable(text),
  entries: arrayOf(
    object({
      field: text,
      status: oneOf(['provided', 'incomplete', ...EXCUSES]),
      measures: arrayOf(
        object({ id: text, value: number, unit: text, belowLimit: flag, orEqual: flag }),
      ),
      text,
      reason: text,
    }),
  ),
  unanswered: arrayOf(text),
  flags: arrayOf(
    object({
      field: text,
      measure: text,
      kind: oneOf(FLAG_KINDS),
      value: number,
      unit: text,
      limit: number,
      article: text,
    }),
  ),
  files: arrayOf(
    object({
      id: text,
      fileKey: text,
      sha256: text,
      fileName: text,
      mime: text,
      bytes: integer,
      documentId: nullable(text),
      standing: nullable(oneOf(DOCUMENT_STANDINGS)),
      validUntil: nullable(date),
    }),
  ),
  review: object({
    status: oneOf(['pending', 'accepted', 'rejected']),
    at: nullable(instant),
    by: nullable(text),
    reason: nullable(text),
    overridden: flag,
    covers: arrayOf(text),
  }),
});

const part = {
  componentId: text,
  skuId: text,
  partKey: text,
  partName: text,
  partCode: nullable(text),
  fields: arrayOf(text),
  affectedCount: integer,
};

export const requestSchema = object({
  reviewedCount: { ...integer, description: 'After a verdict, for how many parts it held' },
  id: text,
  workspaceId: text,
  ...part,
  supplierId: text,
  supplierName: text,
  contactEmail: text,
  authorId: text,
  authorName: text,
  message: text,
  state: oneOf(REQUEST_STATES),
  sentAt: instant,
  dueAt: instant,
  answeredAt: nullable(instant),
  delivery: oneOf(DELIVERIES),
  deliveryError: nullable(text),
  suppliedBy: {
    ...nullable(oneOf(['document', 'result', 'answer', 'not_needed'])),
    description: 'How its fields came, if not by its own answer',
  },
  gapOpen: flag,
  othersOpenInMail: integer,
  answerUrl: nullable(text),
  answer: nullable(answer),
  timeline: arrayOf(
    object({
      kind: text,
      at: instant,
      by: text,
      how: text,
      email: text,
      contact: object({ name: text, email: text }),
    }),
  ),
});

export const requestListQuery = pageQuery(50, 500, {
  state: oneOf([...REQUEST_STATES, 'open', 'review']),
  search: textUpTo(200),
});

export const previewSchema = object({
  ...part,
  material: nullable(text),
  listedFields: arrayOf(text),
  supplierId: nullable(text),
  openRequests: arrayOf(object({ id: text, supplierId: text, dueAt: instant })),
  pendingReviews: arrayOf(object({ id: text, supplierId: text })),
});

const terms = {
  id,
  message: textUpTo(REQUEST_LIMITS.messageLength),
  dueOn: { ...date, format: 'date' },
};
const sending = { ...terms, supplierId: id };

export const askSchema = object(
  { ...sending, componentId: id, fields: { ...arrayOf(text), maxItems: 100 } },
  ['componentId', 'supplierId'],
);

export const batchSchema = object(sending, ['supplierId']);

export const campaignSchema = object({
  ...terms,
  supplierIds: { ...arrayOf(id), minItems: 1, maxItems: 5000 },
});

export const campaignOutcome = object({
  supplierCount: integer,
  requestCount: integer,
  remaining: { ...integer, description: "Parts that did not fit in their supplier's one mail" },
  skipped: arrayOf(
    object({ supplierId: text, name: text, reason: oneOf(['no_address', 'nothing_owed']) }),
  ),
});
