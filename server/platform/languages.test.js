import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { KNOWN_FIELDS, MEASURES } from '@packaging-tracker/rules/fields';
import { LANGUAGES, MESSAGES } from '@packaging-tracker/rules/languages';

const inFolder = (folder) => (language) => {
  const base = new URL(`../../${folder}/${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(base).map((file) => [file, JSON.parse(readFileSync(new URL(file, base)))]),
  );
};

const CATALOGUES = {
  app: inFolder('mobile/localization/languages'),
  server: inFolder('server/locales'),
  rules: (language) => MESSAGES[language],
};

const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, inner]) => flatten(inner, `${path}/${key}`));

/** Each key with its placeholders. Languages differ in their plural forms, so `_other` stands for all. */
const outline = (catalogue) =>
  Object.fromEntries(
    flatten(catalogue)
      .filter(([key]) => !/_(zero|one|few|many)$/.test(key))
      .map(([key, text]) => [key, [...new Set(text.match(/(?<=\{\{\s*)\w+/g))].sort()]),
  );

for (const [name, read] of Object.entries(CATALOGUES)) {
  describe(`the wording of the ${name}`, () => {
    for (const language of LANGUAGES.slice(1)) {
      it(`has the same keys and placeholders in ${language} as in English`, () => {
        assert.deepEqual(outline(read(language)), outline(read('en')));
      });
    }
  });
}

describe('the table of fields', () => {
  it('has wording for each field and measure, and for no other', () => {
    assert.deepEqual(Object.keys(MESSAGES.en.fields), KNOWN_FIELDS);
    assert.deepEqual(Object.keys(MESSAGES.en.measures), Object.keys(MEASURES));
  });
});
