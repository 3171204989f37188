import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { officialLawFile } from '../testing/law.js';
import { needsSamples } from '../testing/needs.js';
import { parseLaw } from './law/parse-law.js';
import { conceptKinds } from './search/vocabulary.js';
import { writtenIn } from './summaries.js';

const english = writtenIn('en');
const numbersIn = (text) => (text.match(/\d+/g) ?? []).sort();

/** These bind only Member States and the Commission, and are summarised in English alone. */
const UNTRANSLATED = [
  ...'13 41 42 49 51 53 54 56 57 59 64 65 66 69'.split(' '),
  ...['III', 'XI', 'XII', 'XIII'].map((number) => `Annex ${number}`),
];

describe('the summaries', () => {
  it('cover all 71 articles and 13 annexes, and cite only what opens', () => {
    const refs = [...english.keys()];
    assert.equal(refs.filter((ref) => /^\d+$/.test(ref)).length, 71);
    assert.equal(refs.filter((ref) => ref.startsWith('Annex')).length, 13);
    const cited = [...english.values()].flatMap(({ passages }) => passages.flatMap((p) => p.also));
    assert.deepEqual(
      cited.filter((ref) => !english.has(ref)),
      [],
    );
  });

  it("give each passage a topic, in the vocabulary's concepts", () => {
    for (const { heading, topics } of [...english.values()].flatMap(({ passages }) => passages)) {
      assert.ok(topics.length > 0, heading);
      const unknown = topics.flat(2).filter((name) => !conceptKinds().has(name) && !Number(name));
      assert.deepEqual(unknown, [], heading);
    }
  });

  for (const language of LANGUAGES.filter((code) => code !== 'en')) {
    it(`have the same passages and numbers in ${language}`, () => {
      const numbers = (summaries, ref) => summaries.get(ref).passages.map((p) => numbersIn(p.text));
      const refs = [...english.keys()].filter((ref) => !UNTRANSLATED.includes(ref));
      assert.deepEqual([...writtenIn(language).keys()], refs);
      for (const ref of refs) {
        assert.deepEqual(numbers(writtenIn(language), ref), numbers(english, ref), ref);
      }
    });
  }

  it('state no date or figure that the provisions they cite lack', needsSamples(), () => {
    const { texts } = parseLaw(readFileSync(officialLawFile(), 'utf8'));
    const official = new Map(texts.map(({ ref, title, text }) => [ref, `${title} ${text}`]));
    const FIGURE =
      /\d+ [A-Z][a-z]+ \d{4}|\d+(\.\d+)? ?(%|mg\/kg|ppb|ppm|kg|m²|microns|litres|tonnes|days|weeks|months|years)/g;
    const plain = (text) =>
      text
        .replaceAll(/\bfive\b/g, '5')
        .replaceAll(/\bthree\b/g, '3')
        .replaceAll(/\btwelve\b/g, '12')
        .replaceAll(/[\s,.]/g, '');
    const strays = [...english.values()].flatMap(({ ref, passages }) =>
      passages.flatMap(({ text, also }) => {
        const source = plain([ref, ...also].map((cited) => official.get(cited)).join(' '));
        const missing = (text.match(FIGURE) ?? []).filter((one) => !source.includes(plain(one)));
        return missing.map((figure) => `${ref}: ${figure}`);
      }),
    );
    // The act gives its entry into force as twenty days after publication, and its start in Art. 71.
    assert.deepEqual(strays, ['39: 12 August 2026', '71: 11 February 2025']);
  });
});
