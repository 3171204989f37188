import { hasGap } from '../../evidence/coverage.js';

const STAGES = ['review', 'ask', 'waiting'];
const MOST_SKUS = 999_999_999;

const stageOf = (progress) => progress?.stage ?? 'ask';

/** One step a part, however many SKUs use it: one answer from its supplier serves them all. */
export default {
  id: 'component-gap',
  article: '16(1)',
  isGap: hasGap,
  priority({ skuCount, progress }) {
    const stage = stageOf(progress);
    return STAGES.indexOf(stage) * (MOST_SKUS + 1) + (stage === 'ask' ? MOST_SKUS - skuCount : 0);
  },
  explain({ component, progress, skuCount }, { format }) {
    const stage = stageOf(progress);
    const supplier = progress?.supplierName ?? component.supplierName;
    const variant = stage === 'ask' && !supplier ? 'find' : stage;
    return {
      title: `${variant}.title`,
      reason: `${variant}.reason`,
      action: `${variant}.action`,
      closing: skuCount > 1 ? 'shared' : null,
      values: {
        part: component.partCode ? `${component.name} (${component.partCode})` : component.name,
        supplier,
        fields: format.fields(component.missingFields),
        date: progress?.dueAt && format.day(progress.dueAt),
        count: skuCount,
      },
      dueAt: stage === 'waiting' ? progress.dueAt : null,
      onWebsite: stage === 'review',
      target: progress ? ['request', progress.requestId] : ['component', component.id],
    };
  },
};
