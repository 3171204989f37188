import { ADVISORY_IDS } from '../advisories.js';
import { instantOn } from '../calendar.js';
import { complianceLevel } from '../level.js';
import { DEADLINE_RULE, ruleById, RULES, RULES_VERSION } from './ruleset.js';
import { stepId } from './steps.js';

export function levelChange({ newlyCompliant }, { compliant, skus }) {
  const [from, to] = [
    complianceLevel(compliant, skus),
    complianceLevel(compliant + newlyCompliant, skus),
  ];
  return from === to ? null : { from, to };
}

/** Where work that needs the website is done: at `page`, or with none, not on the website. */
export const onWebsiteAt = (page, { websiteLink }) => ({
  onWebsite: Boolean(page),
  websiteUrl: (page && websiteLink?.(...page)) || null,
});

/** A step as people read it. `setting` is `{ wording, counts, today, websiteLink(...page) }`. */
export function describeStep(step, setting) {
  const { wording, counts, today } = setting;
  const { t, format } = wording;
  const rule = ruleById(step.ruleId);
  const { sku } = step;
  const told = {
    title: 'title',
    reason: 'reason',
    action: 'action',
    article: rule.article,
    page: ['skus', sku?.id],
    target: ['sku', sku?.id],
    ...rule.explain(step, { today, format }),
  };
  const say = (key) => t(`${rule.id}.${key}`, { code: sku?.code, name: sku?.name, ...told.values });
  return {
    id: stepId(step),
    ruleId: rule.id,
    title: say(told.title),
    reason: [told.reason, told.closing].flat().filter(Boolean).map(say).join(' '),
    article: told.article,
    dueAt: told.dueAt ?? (told.dueOn ? instantOn(told.dueOn) : null),
    dueConditional: Boolean(told.dueConditional),
    targetType: told.target[0],
    targetId: told.target[1],
    skuId: sku?.id ?? null,
    actionLabel: say(told.action),
    ...onWebsiteAt(told.page, setting),
    asking: told.asking ?? null,
    skuCount: step.skuCount,
    skus: step.skus.map(({ id, code }) => ({ id, code })),
    levelChange: told.fallsShort ? null : levelChange(step, counts),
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
    asking: null,
    skuCount: 0,
    skus: [],
    levelChange: null,
  };
}

/** The card for an assessment: its step, the advisories, and the trace that explains the choice. */
export function describeNextStep({ counts, step }, setting) {
  const { t } = setting.wording;
  const advisories = ADVISORY_IDS.filter((id) => counts[id] > 0).map((id) => ({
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
