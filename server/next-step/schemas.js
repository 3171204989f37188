import { STAGE_COUNTS } from '@packaging-tracker/rules/next-step/asking';
import { RULES } from '@packaging-tracker/rules/next-step/ruleset';
import {
  arrayOf,
  date,
  flag,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  text,
} from '../platform/schemas.js';

export const stepSchema = object({
  id: text,
  ruleId: oneOf([...RULES.map(({ id }) => id), 'none']),
  title: text,
  reason: text,
  article: nullable(text),
  dueAt: nullable(instant),
  dueConditional: { ...flag, description: 'The date is the earliest possible' },
  targetType: text,
  targetId: text,
  skuId: nullable(text),
  actionLabel: nullable(text),
  onWebsite: { ...flag, description: 'Only the website can finish this step' },
  websiteUrl: nullable(text),
  asking: nullable({
    ...object({
      stage: oneOf(Object.keys(STAGE_COUNTS)),
      componentId: text,
      supplierId: nullable(text),
      supplierName: nullable(text),
      requestId: nullable(text),
    }),
    description: 'Where the asking stands, if a supplier can give what is missing',
  }),
  skuCount: integer,
  skus: arrayOf(object({ id: text, code: text })),
  levelChange: nullable(object({ from: integer, to: integer })),
});

/** A step, or with `grouped` an item, which alone has the last three. */
export const planEntrySchema = object({
  ...stepSchema.properties,
  stepCount: integer,
  firstStepId: text,
  supplier: nullable(
    object({
      id: text,
      name: text,
      stage: oneOf([...Object.keys(STAGE_COUNTS), 'noAddress']),
      ...Object.fromEntries(Object.values(STAGE_COUNTS).map((name) => [name, integer])),
    }),
  ),
});

export const levelDaySchema = object({ date, level: nullable(integer) });

export const nextStepSchema = object({
  workspaceId: text,
  ...stepSchema.properties,
  affectedCount: integer,
  advisories: arrayOf(object({ id: text, count: integer, label: text })),
  allClear: flag,
  trace: arrayOf(object({ ruleId: text, label: text, count: integer, won: flag })),
  assessedOn: date,
  rulesVersion: integer,
});

export const deadlineSchema = object({
  id: text,
  date,
  title: text,
  article: text,
  binds: text,
  conditional: flag,
});
