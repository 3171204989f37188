import { ADVISORIES } from '@packaging-tracker/rules/advisories';
import { SKU_RULES } from '@packaging-tracker/rules/next-step/ruleset';
import { withQuery } from './visit.js';

const UNCONFIRMED = 'evidence-unconfirmed';

/** The lists of SKUs that need a reviewer. */
export const REVIEW_COUNTERS = ['beyond-limit', UNCONFIRMED];

const ADVISORY_IDS = ADVISORIES.filter(({ on }) => on).map(({ id }) => id);
const RULE_IDS = SKU_RULES.map(({ id }) => id);

/** Each list of SKUs that needs work on the website and is not empty, as `{ id, label, href }`. */
export function skuLists({ workspace, t, format, path }) {
  const counts = JSON.parse(workspace.counts);
  function labelOf(id) {
    const count = counts[id];
    if (ADVISORY_IDS.includes(id)) return t(`rules:${id}.label`, { count });
    const name = t(id === UNCONFIRMED ? 'review.unconfirmed' : `rules:${id}.label`);
    return t('overview.skuCount', { name, number: format.number(count) });
  }
  return [...new Set([...REVIEW_COUNTERS, ...RULE_IDS, ...ADVISORY_IDS])]
    .filter((id) => counts[id] > 0)
    .map((id) => ({ id, label: labelOf(id), href: withQuery(path('skus'), { filter: id }) }));
}
