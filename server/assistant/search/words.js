import { stemmer as nl } from '@orama/stemmers/dutch';
import { stemmer as en } from '@orama/stemmers/english';
import { stemmer as fr } from '@orama/stemmers/french';
import { stemmer as de } from '@orama/stemmers/german';
import { stemmer as it } from '@orama/stemmers/italian';
import { stemmer as pt } from '@orama/stemmers/portuguese';
import { stemmer as es } from '@orama/stemmers/spanish';
import { fold } from '@packaging-tracker/rules/search';

// The library has no Polish stemmer. Dropping the inflection is enough to match a short question.
const POLISH_ENDING =
  /(?<=.{3})(owaniach|owaniami|owaniem|owania|owaniu|owanie|ujemy|owac|owan|osciach|oscia|osci|osc|iami|iach|ami|ach|ego|emu|ych|ymi|ich|imi|iem|owi|amy|imy|ym|im|ej|om|ow|em|ia|ie|iu|ii|ac|ic|yc|[aeiouy])$/;

const STEMMERS = {
  en,
  de,
  fr,
  es,
  it,
  nl,
  pt,
  pl: (word) => fold(word).replace(POLISH_ENDING, ''),
};

/** Stems shorter than this would make unrelated words alike: "pesa" and "pés", "cans" and "can". */
const SHORTEST_STEM = 3;

function stemOf(word, language) {
  const stem = fold(STEMMERS[language](word));
  return stem.length < SHORTEST_STEM ? fold(word) : stem;
}

const wordsOf = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/\p{L}+|\d+/gu) ?? [];

/** A text's words without accents, which people often leave out on a phone. */
export const spellingsOf = (text) => wordsOf(text).map(fold);

export const readWords = (text, language) =>
  wordsOf(text).map((word) => ({ spelling: fold(word), stem: stemOf(word, language) }));
