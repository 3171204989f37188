import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { authorSchema } from '../core/authors.js';
import {
  arrayOf,
  date,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  text,
} from '../platform/schemas.js';

export const linkFields = {
  name: text,
  skuCodes: arrayOf(text),
  kinds: arrayOf(oneOf(DOCUMENT_KINDS)),
  expiresOn: date,
  contactEmail: nullable(text),
  language: oneOf(LANGUAGES),
};

export const linkSchema = object({
  id: text,
  ...linkFields,
  state: oneOf(['active', 'expired', 'revoked']),
  url: nullable(text),
  skuCount: integer,
  mailStoppedAt: nullable(instant),
  lastDownloadAt: nullable(instant),
  createdAt: instant,
  createdBy: authorSchema,
  revokedAt: nullable(instant),
});
