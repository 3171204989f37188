import { groupBy } from '../../platform/db/helpers.js';
import { coveredParts } from './read-draft.js';
import { needsKey } from './sheet.js';

/** A longer list scrolls in a box of its own, and can be searched. */
const SHORT_LIST = 6;

/** The part that the form is about (`only`), or the `list` of parts to tick. */
export function partsView({ wording: { t, fieldList }, sheet, page, draft }) {
  const { waiting, pages } = sheet;
  if (waiting.length === 1) {
    const [{ partName, partCode: code, position }] = waiting;
    return { only: { partName, position, detail: code && t('page.articleNumber', { code }) } };
  }
  const covered = new Set(coveredParts(draft, sheet));
  const needsDiffer = new Set(waiting.map(needsKey)).size > 1;
  return {
    list: {
      isLong: page.parts.length > SHORT_LIST,
      ticked: covered.size,
      total: waiting.length,
      groups: [...groupBy(page.parts, needsKey).values()].map((alike) => ({
        needs: needsDiffer && t('page.needs', { fields: fieldList(alike[0].fields) }),
        parts: alike.map((part) => ({ ...part, checked: covered.has(part) })),
      })),
      paging: pages.length > 1 && t('page.paging', { page: page.number, pages: pages.length }),
      turns: [page.number > 1 && 'previous', page.number < pages.length && 'next'].filter(Boolean),
    },
  };
}
