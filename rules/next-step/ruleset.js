import { STANDING_KINDS } from '../evidence/standing.js';
import componentGap from './rules/component-gap.js';
import expiredDoc from './rules/expired-doc.js';
import missingSubstanceDeclaration from './rules/missing-substance-declaration.js';
import notRecyclable from './rules/not-recyclable.js';
import upcomingDeadline from './rules/upcoming-deadline.js';

/** Raise this with any change to what hits or how it ranks or groups: servers then rebuild their findings. */
export const RULES_VERSION = 3;

/** Rules that make one step for each SKU that they hit. */
export const SKU_RULES = [expiredDoc, notRecyclable, missingSubstanceDeclaration];
export const PART_RULE = componentGap;
export const DEADLINE_RULE = upcomingDeadline;

/** In priority order. The first that hits gives the next step. */
export const RULES = [...SKU_RULES, PART_RULE, DEADLINE_RULE];

export const ruleById = (id) => RULES.find((rule) => rule.id === id);

/** The kinds of current document that an assessment reads. A rule names its own in `documentKinds`. */
export const ASSESSED_KINDS = [
  ...new Set([...STANDING_KINDS, ...RULES.flatMap((rule) => rule.documentKinds ?? [])]),
];
