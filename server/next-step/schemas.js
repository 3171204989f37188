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
  skuCount: integer,
  skus: arrayOf(object({ id: text, code: text })),
  levelChange: nullable(object({ from: integer, to: integer })),
});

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
