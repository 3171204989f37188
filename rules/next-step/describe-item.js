import { undeclaredParts } from '../evidence/coverage.js';
import { partLabel, STAGE_COUNTS } from './asking.js';
import { describeStep, levelChange, onWebsiteAt } from './describe.js';
import { bySupplier, kindOf } from './item-ids.js';

// What can be done now comes first.
const SUPPLIER_STAGES = ['ask', 'partlyAsked', 'review', 'waiting'];

const leadingPart = ({ component, sku }, today) =>
  component ?? bySupplier(undeclaredParts(sku, today))[0];

function supplierItem({ steps: [first], supplier: { hasAddress = true, ...counts } }, setting) {
  const { t } = setting.wording;
  const { supplierId: id, supplierName: name } = leadingPart(first, setting.today);
  const stages = SUPPLIER_STAGES.filter((stage) => counts[STAGE_COUNTS[stage]] > 0);
  const stage = stages[0] === 'ask' && !hasAddress ? 'noAddress' : stages[0];
  const page = { noAddress: ['suppliers', id], review: ['review'] }[stage];
  return {
    title: t(`work.supplier.${stage}.title`, { supplier: name }),
    reason: stages
      .map((one) => STAGE_COUNTS[one])
      .map((key) => t(`work.supplier.${key}`, { count: counts[key] }))
      .join(' '),
    targetType: 'supplier',
    targetId: id,
    actionLabel: stage === 'ask' ? t('work.supplier.ask.action') : null,
    ...onWebsiteAt(page, setting),
    asking: null,
    supplier: { id, name, stage, ...counts },
  };
}

function partItem({ steps: [first] }, setting) {
  const { t } = setting.wording;
  const part = partLabel(leadingPart(first, setting.today));
  return {
    title: t('component-gap.find.title', { part }),
    reason: t('work.part.reason'),
    onWebsite: false,
    websiteUrl: null,
  };
}

const sharedWork =
  (kind, page) =>
  ({ skuCount }, setting, first) => ({
    title: setting.wording.t(`work.${kind}.title`, { total: skuCount }),
    reason: `${setting.wording.t(`work.${kind}.reason`)} ${first.reason}`,
    ...onWebsiteAt(page, setting),
  });

const KINDS = {
  renewal: sharedWork('renewal', ['documents']),
  redesign: sharedWork('redesign', ['import']),
  part: partItem,
  supplier: supplierItem,
};

/**
 * An item as people read it, in the shape of a step. Only its first step need be in `steps`. Work of
 * a single step reads as that step, unless it is a supplier's.
 */
export function describeItem(item, setting) {
  const { id, stepCount, skuCount } = item;
  const first = describeStep(item.steps[0], setting);
  const speaksForItself = stepCount > 1 || kindOf(id) === 'supplier';
  return {
    ...first,
    supplier: null,
    ...(speaksForItself && KINDS[kindOf(id)](item, setting, first)),
    id,
    firstStepId: first.id,
    stepCount,
    skuCount,
    levelChange: speaksForItself || first.levelChange ? levelChange(item, setting.counts) : null,
  };
}
