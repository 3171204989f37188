import { PACKAGING_LEVELS } from '@packaging-tracker/rules/packaging-levels';
import {
  arrayOf,
  flag,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  text,
} from '../platform/schemas.js';

const file = object({ fileKey: text, fileName: text, mime: text, bytes: integer });

export const reportSchema = object({
  id: text,
  workspaceId: text,
  kind: oneOf(['baseline_pdf', 'epr_csv']),
  market: nullable(text),
  title: text,
  generatedAt: instant,
  fileKey: text,
  fileName: text,
  mime: text,
  bytes: integer,
  year: integer,
  partial: { ...flag, description: 'The volumes may not cover the whole year' },
  rows: arrayOf(object({ category: text, material: text, weightKg: number })),
  levels: arrayOf(object({ level: oneOf(PACKAGING_LEVELS), weightKg: number })),
  workings: {
    ...file,
    description: 'A CSV with a row for each SKU and component, which add up to the totals',
  },
  skuList: { ...file, description: 'A CSV of every SKU, when the baseline cannot list them all' },
  totalKg: nullable(number),
  omittedCount: { ...integer, description: 'SKUs that lack a volume or a weight' },
  omitted: arrayOf(object({ skuId: nullable(text), code: text, note: text })),
});
