// Cuts the name of a file or a folder into the pieces that mean something.
import { toGtin14 } from '@packaging-tracker/rules/gtin';
import { fold } from '@packaging-tracker/rules/search';
import { languageNamed } from '../../platform/tables/cells.js';
import { date } from '../../platform/tables/dates.js';
import { EU_LANGUAGES, LEGAL_FORM, LINKING_WORDS, NAME_WORDS } from './name-words.js';

const WORD = /[\p{L}\p{N}]+/gu;
const LONGEST_PHRASE = 12;
const NO_CONVENTIONS = { note() {} };

/** What a code or a name shares with the way a file's name spells it: "A/1" and "a_1". */
export const phraseKey = (text) => (fold(text).match(WORD) ?? []).join(' ');

/** Gives a Map from each phrase that the workspace or we know to its meanings. */
export function phrasesOf({ skus, parts }, suppliers) {
  const phrases = new Map();
  function add(key, meaning) {
    if (!phrases.has(key)) phrases.set(key, []);
    phrases.get(key).push(meaning);
  }
  for (const [phrase, meaning] of NAME_WORDS) add(phraseKey(phrase), meaning);
  for (const sku of skus) {
    add(phraseKey(sku.code), { sku });
    for (const gtin of sku.gtins) if (gtin !== toGtin14(sku.code)) add(`gtin:${gtin}`, { sku });
  }
  for (const { name } of suppliers) {
    const key = phraseKey(name);
    for (const one of new Set([key, key.replace(LEGAL_FORM, '')])) add(one, { supplier: name });
  }
  for (const part of parts) if (part.partCode) add(phraseKey(part.partCode), { part });
  return phrases;
}

/** A day, or `{ vagueDate }` for a year, a month, or a day that reads in two ways. */
function dateIn(written) {
  if (!/^\d|\d$/.test(written)) return null;
  const text = written
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)[_ ](?=\d)|_/g, '-');
  // With a short year, 26.03.05 could as well start with it.
  const day = /\d{4}/.test(text) ? date(text, NO_CONVENTIONS) : null;
  if (typeof day === 'string') return { day };
  const isVague =
    /^(?:20\d\d(?:[-.]\d\d?)?|\d\d?[-.]20\d\d|\d\d?([-.])\d\d?\1(?:20)?\d\d|[0-3]\d[01]\d20\d\d)$/;
  return isVague.test(text) ? { vagueDate: true } : null;
}

function meaningsOf(written, key, phrases) {
  const known = [
    ...(phrases.get(key) ?? []),
    ...((/^\d+$/.test(key) && phrases.get(`gtin:${toGtin14(key)}`)) || []),
  ];
  // "10-1" and "10.1" may both be codes.
  const exact = known.filter(
    ({ sku, part }) => (sku?.code ?? part?.partCode)?.toLowerCase() === written.toLowerCase(),
  );
  const dated = dateIn(written);
  if (known.length > 0 && !(dated?.day && key.includes(' ') && exact.length === 0)) {
    return exact.length > 0 ? exact : known;
  }
  if (dated) return [dated];
  if (/^(?:v|rev|ver|version) ?\d{1,3}$/.test(key)) return [{}];
  const language = !key.includes(' ') && (EU_LANGUAGES.has(key) ? key : languageNamed(key));
  return language ? [{ language }] : null;
}

/** Takes the language from a word that is only part of a sentence, and the code from a copy's number. */
function inContext(piece, index, pieces) {
  const { written, meanings, before, after } = piece;
  const next = pieces[index + 1];
  const isLinking = LINKING_WORDS.has(written) && next && (!next.meanings || after === ' ');
  if (meanings?.[0].language && isLinking) return { ...piece, meanings: [{}] };
  if (/^\d\d?$/.test(written) && before.endsWith('(')) return { ...piece, meanings: [{}] };
  return piece;
}

/**
 * The pieces of a name, each `{ written, key, meanings, before, after }`, where the last two are
 * the marks around it. The longest phrase wins, and a word that means nothing has null `meanings`.
 */
export function readName(spelling, phrases) {
  const name = spelling.normalize('NFC');
  const words = Array.from(name.matchAll(WORD), ({ 0: word, index }) => ({
    key: fold(word),
    start: index,
    end: index + word.length,
  }));
  const pieces = [];
  for (let first = 0; first < words.length;) {
    let last = Math.min(words.length, first + LONGEST_PHRASE);
    let piece;
    do {
      last -= 1;
      const written = name.slice(words[first].start, words[last].end);
      const key = words
        .slice(first, last + 1)
        .map((word) => word.key)
        .join(' ');
      piece = { written, key, meanings: meaningsOf(written, key, phrases) };
    } while (!piece.meanings && last > first);
    piece.before = name.slice(words[first - 1]?.end ?? 0, words[first].start);
    piece.after = name.slice(words[last].end, words[last + 1]?.start);
    pieces.push(piece);
    first = last + 1;
  }
  return pieces.map(inContext);
}
