import { existsSync, readFileSync } from 'node:fs';
import { onceEach } from '../platform/once-each.js';

const fileOf = (language) => new URL(`../content/articles/${language}.md`, import.meta.url);

function parsePassage(section) {
  const [heading, ...lines] = section.split(/\r?\n/).filter(Boolean);
  const fields = (name) =>
    lines.filter((line) => line.startsWith(name)).map((line) => line.slice(name.length));
  const listOf = (text) => text.split(', ');
  return {
    heading,
    text: lines[0],
    topics: fields('About: ').map((topic) => topic.split(' + ').map(listOf)),
    also: fields('Also: ').flatMap(listOf),
  };
}

/**
 * One language's file, as a Map from ref to summary. `# ref: title` opens an article and each `##`
 * a passage of one paragraph. In English, each `About:` line is a topic that the passage answers,
 * in the vocabulary's concepts (`a, b + c` is a or b, together with c), and `Also:` lists further
 * refs to cite. A translation has the same passages in the same order.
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
