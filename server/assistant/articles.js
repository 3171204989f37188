import { eurLexUrl, refOf, splitRef } from '@packaging-tracker/rules/articles';
import { notFound } from '../platform/errors.js';
import { officialText } from './law/stored-law.js';
import { summariesIn } from './summaries.js';

/** The official words if they were imported, in the caller's language or English; else the summary. */
export async function readArticle({ db }, { language, t }, citation) {
  const ref = refOf(citation);
  const official = ref && (await officialText(db, ref, language));
  const summary = summariesIn(language).get(ref) ?? null;
  if (!official && !summary) throw notFound();
  const shown = official ?? {
    ...summary,
    text: summary.passages.map(({ heading, text }) => `${heading}\n${text}`).join('\n\n'),
  };
  return {
    ref,
    title: shown.title || summary?.title || t('assistant:recital', splitRef(ref)),
    text: shown.text,
    official: Boolean(official),
    language: shown.language,
    url: eurLexUrl(ref, language),
    summary,
  };
}
