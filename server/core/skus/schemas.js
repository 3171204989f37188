import { DOC_STATES } from '@packaging-tracker/rules/doc-state';
import { GRADES } from '@packaging-tracker/rules/grades';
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
  foodContact: nullable(flag),
  gtins: arrayOf(text),
  qrPayload: text,
  revision: integer,
  updatedAt: instant,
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
  missingFields: arrayOf(text),
  supplied: arrayOf(object({ field: text, value: {}, requestId: text, suppliedAt: instant })),
});

export const skuDetailSchema = ({ hooks }) =>
  object({
    ...skuSchema.properties,
    components: arrayOf(component),
    ...Object.fromEntries(hooks.skuSection.map(({ name, schema }) => [name, arrayOf(schema)])),
  });

export const supplierSchema = object({
  id: text,
  workspaceId: text,
  name: text,
  contactEmail: nullable(text),
  language: nullable(text),
});
