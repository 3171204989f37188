import { hasGap } from '../../evidence/coverage.js';
import { hasUnconfirmedResult } from '../../evidence/results.js';
import { extended } from '../../extended.js';
import { explainAsking, STAGE_COUNTS, stageOf } from '../asking.js';

const STAGES = Object.keys(STAGE_COUNTS);
const MOST_SKUS = 999_999_999;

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
    const asked = explainAsking(component, progress, format);
    const { stage, supplierName } = asked.asking;
    const variant = stage === 'ask' && !supplierName ? 'find' : stage;
    const isOpen = stage === 'waiting' || stage === 'partlyAsked';
    return extended(asked, {
      title: `${variant}.title`,
      reason: `${variant}.reason`,
      action: `${isOpen ? 'waiting' : variant}.action`,
      closing: [skuCount > 1 && 'shared', hasUnconfirmedResult(component) && 'toConfirm'],
      values: { fields: format.fields(component.missingFields), count: skuCount, ...asked.values },
      dueAt: isOpen ? progress.dueAt : null,
      target: progress ? ['request', progress.requestId] : ['component', component.id],
    });
  },
};
