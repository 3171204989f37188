import { existsSync, readFileSync } from 'node:fs';
import { onceEach } from '../platform/once-each.js';

const fileOf = (language) => new URL(`../content/articles/${language}.md`, import.meta.url);

function parsePassage(section) {
  const [heading, ...lines] = section.split(/\r?\n/).filter(Boolean);
  const field = (name) => lines.find((line) => line.startsWith(name))?.slice(name.length);
  return {
    heading,
    text: lines[0],
    words: field('Words: ') ?? '',
    also: field('Also: ')?.split(', ') ?? [],
  };
}

/**
 * One language's file, as a Map from ref to summary. `# ref: title` opens an article and each `##`
 * a passage of one paragraph. In English, `Words:` adds what people call its subject and `Also:`
 * further refs to cite. A translation has the same passages in the same order.
 */
export const writtenIn = onceEach((language) => {
  const file = fileOf(language);
  const articles = existsSync(file) ? readFileSync(file, 'utf8').split(/^# /m).slice(1) : [];
  return new Map(
    articles.map((article) => {
      const [head, ...sections] = article.split(/^## /m);
      const [, ref, title] = /^(.+?): (.+)/.exec(head);
      return [ref, { ref, language, title, passages: sections.map(parsePassage) }];
    }),
  );
});

/** Every summary, in English where the language has none. */
export const summariesIn = onceEach(
  (language) => new Map([...writtenIn('en'), ...writtenIn(language)]),
);
