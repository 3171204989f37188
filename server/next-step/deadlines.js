import { DEADLINES } from '../content/deadlines.js';
import { translator } from '../platform/i18n.js';

const translated = new Map();

/** The regulation's dates for businesses, past ones too, in order. */
export function deadlinesIn(language) {
  if (!translated.has(language)) {
    const t = translator(language);
    const translate = (deadline) => ({
      ...deadline,
      title: t(`deadlines:titles.${deadline.id}`),
      binds: t(`deadlines:binds.${deadline.binds}`),
    });
    translated.set(language, DEADLINES.map(translate));
  }
  return translated.get(language);
}
