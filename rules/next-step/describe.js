import { ADVISORIES } from '../advisories.js';
import { instantOn } from '../calendar.js';
import { complianceLevel } from '../level.js';
import { DEADLINE_RULE, ruleById, RULES, RULES_VERSION } from './ruleset.js';

function levelChange({ newlyCompliant }, { compliant, skus }) {
  const [from, to] = [
    complianceLevel(compliant, skus),
    complianceLevel(compliant + newlyCompliant, skus),
  ];
  return from === to ? null : { from, to };
}

/** A step as people read it. `setting` is `{ wording, counts, today, websiteUrl }`. */
export function describeStep(step, { wording: { t, format }, counts, today, websiteUrl }) {
  const rule = ruleById(step.ruleId);
  const { sku } = step;
  const told = {
    title: 'title',
    reason: 'reason',
    action: 'action',
    article: rule.article,
    onWebsite: true,
    target: ['sku', sku?.id],
    ...rule.explain(step, { today, format }),
  };
  const say = (key) => t(`${rule.id}.${key}`, { code: sku?.code, name: sku?.name, ...told.values });
  return {
    id: `${rule.id}:${step.subject}`,
    ruleId: rule.id,
    title: say(told.title),
    reason: [told.reason, told.closing].filter(Boolean).map(say).join(' '),
    article: told.article,
    dueAt: told.dueAt ?? (told.dueOn ? instantOn(told.dueOn) : null),
    dueConditional: Boolean(told.dueConditional),
    targetType: told.target[0],
    targetId: told.target[1],
    skuId: sku?.id ?? null,
    actionLabel: say(told.action),
    onWebsite: told.onWebsite,
    websiteUrl: (told.onWebsite && websiteUrl) || null,
    skuCount: step.skuCount,
    skus: step.skus.map(({ id, code }) => ({ id, code })),
    levelChange: levelChange(step, counts),
  };
}

function nothingDue(t, counts, advisories) {
  const withSkus = advisories.length > 0 ? 'reasonAdvisories' : 'reason';
  return {
    id: 'none',
    ruleId: 'none',
    title: t('none.title'),
    reason: t(`none.${counts.skus > 0 ? withSkus : 'reasonEmpty'}`),
    article: null,
    dueAt: null,
    dueConditional: false,
    targetType: 'none',
    targetId: '',
    skuId: null,
    actionLabel: null,
    onWebsite: false,
    websiteUrl: null,
    skuCount: 0,
    skus: [],
    levelChange: null,
  };
}

/** The card for an assessment: its step, the advisories, and the trace that explains the choice. */
export function describeNextStep({ counts, step }, setting) {
  const { t } = setting.wording;
  const advisories = ADVISORIES.filter(({ id }) => counts[id] > 0).map(({ id }) => ({
    id,
    count: counts[id],
    label: t(`${id}.label`, { count: counts[id] }),
  }));
  return {
    ...(step ? describeStep(step, { ...setting, counts }) : nothingDue(t, counts, advisories)),
    affectedCount: step && step.ruleId !== DEADLINE_RULE.id ? counts[step.ruleId] : 0,
    advisories,
    allClear: !step && advisories.length === 0 && counts.skus > 0,
    trace: RULES.map(({ id }) => ({
      ruleId: id,
      label: t(`${id}.label`),
      count: counts[id],
      won: id === step?.ruleId,
    })),
    assessedOn: setting.today,
    rulesVersion: RULES_VERSION,
  };
}
