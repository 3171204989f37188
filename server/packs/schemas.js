import { CHANGES } from '@packaging-tracker/rules/documents/changes';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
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

const kind = oneOf(DOCUMENT_KINDS);

export const packSchema = object({
  id: text,
  createdAt: instant,
  createdBy: authorSchema,
  fileName: text,
  language: text,
  kinds: arrayOf(kind),
  confidential: arrayOf(oneOf(['dossier', 'suppliers'])),
  skuCount: integer,
  firstSkuCodes: arrayOf(text),
  documentCount: integer,
  erasedCount: integer,
  bytes: integer,
});

const aboutDocument = {
  documentId: text,
  kind,
  title: text,
  component: nullable(text),
  version: integer,
  language: nullable(text),
  issuedOn: nullable(date),
  standing: text,
};

const flaw = object({ kind, reason: text, parts: arrayOf(text) });

const sku = object({
  id: text,
  code: text,
  name: text,
  flaws: arrayOf(flaw),
  documents: arrayOf(
    object({
      ...aboutDocument,
      path: text,
      sha256: text,
      bytes: integer,
      erasedAt: nullable(instant),
    }),
  ),
  changes: arrayOf(object({ change: oneOf(CHANGES), ...aboutDocument, newVersion: integer, flaw })),
});

export const packDetailSchema = object({ ...packSchema.properties, skus: arrayOf(sku) });
