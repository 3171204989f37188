import { DOC_STATES } from '@packaging-tracker/rules/doc-state';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { RESOLUTIONS, RESULT_STANDINGS } from '@packaging-tracker/rules/evidence/results';
import { DOCUMENT_STANDINGS } from '@packaging-tracker/rules/evidence/standing';
import { GRADES } from '@packaging-tracker/rules/grades';
import { PACKAGING_LEVELS } from '@packaging-tracker/rules/packaging-levels';
import {
  arrayOf,
  date,
  flag,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  text,
} from '../../platform/schemas.js';

export const skuSchema = object({
  id: text,
  workspaceId: text,
  code: text,
  name: text,
  grade: nullable(oneOf(GRADES)),
  markets: arrayOf(text),
  docState: oneOf(DOC_STATES),
  docValidUntil: nullable(date),
  hasGaps: flag,
  beyondLimit: flag,
  docFileMissing: flag,
  evidenceLastDay: { ...nullable(date), description: 'The first last day of what it relies on' },
  foodContact: nullable(flag),
  gtins: arrayOf(text),
  qrPayload: text,
  revision: integer,
  updatedAt: instant,
});

const fields = arrayOf(text);

const result = object({
  id: text,
  field: text,
  value: {},
  standing: oneOf(RESULT_STANDINGS),
  requestId: nullable(text),
  material: nullable(text),
  arrivedAt: instant,
  standsSince: nullable(instant),
  givenBy: nullable(text),
  review: oneOf(['pending', 'accepted', 'rejected', 'replaced']),
  acceptedAt: nullable(instant),
  acceptedBy: nullable(text),
  validUntil: nullable(date),
  resolution: nullable(
    object({ kind: oneOf(RESOLUTIONS), reason: nullable(text), by: nullable(text), at: instant }),
  ),
});

const breach = object({
  resultId: text,
  field: text,
  measure: text,
  value: number,
  unit: text,
  limit: number,
  article: text,
  arrivedAt: instant,
  requestId: nullable(text),
});

const document = object({
  id: text,
  skuId: text,
  kind: oneOf(DOCUMENT_KINDS),
  title: text,
  series: text,
  version: integer,
  language: nullable(text),
  status: oneOf(['current', 'superseded', 'draft', 'withdrawn']),
  standing: oneOf(DOCUMENT_STANDINGS),
  validUntil: nullable(date),
  issuedAt: nullable(instant),
  issuedOn: nullable(date),
  createdAt: instant,
  covers: nullable(fields),
  countsFor: nullable(fields),
  coveredParts: nullable(arrayOf(object({ partKey: text, material: nullable(text) }))),
  unconfirmed: flag,
  partKey: nullable(text),
  partRetired: flag,
  component: nullable(text),
  componentIds: arrayOf(text),
  requestId: nullable(text),
  givenBy: nullable(text),
  acceptedBy: nullable(text),
  fileKey: text,
  sha256: text,
  bytes: integer,
  mime: text,
  fileName: text,
});

const component = object({
  id: text,
  skuId: text,
  name: text,
  material: nullable(text),
  partCode: nullable(text),
  partKey: text,
  supplierId: nullable(text),
  supplierName: nullable(text),
  materialCategory: nullable(integer),
  weightG: nullable(number),
  quantity: nullable(number),
  weightShare: nullable(number),
  packagingLevel: { ...nullable(oneOf(PACKAGING_LEVELS)), description: 'With none, sales' },
  listedFields: fields,
  missingFields: fields,
  undeclaredFields: fields,
  lapsingFields: fields,
  owedFields: fields,
  lastDay: nullable(date),
  results: arrayOf(result),
  breaches: arrayOf(breach),
  supplied: arrayOf(
    object({ field: text, value: {}, requestId: nullable(text), suppliedAt: instant }),
  ),
});

export const skuDetailSchema = ({ hooks }) =>
  object({
    ...skuSchema.properties,
    changesOn: { ...nullable(date), description: 'The next day on which time alone changes it' },
    components: arrayOf(component),
    documents: arrayOf(document),
    ...Object.fromEntries(hooks.skuSection.map(({ name, schema }) => [name, arrayOf(schema)])),
  });
