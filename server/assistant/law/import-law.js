import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { splitRef } from '@packaging-tracker/rules/articles';
import { decodeText } from '../../platform/tables/text.js';
import { InputError } from '../../platform/errors.js';
import { parseLaw } from './parse-law.js';
import { replaceLaw } from './stored-law.js';

const MOST_MEGABYTES = 10;
const NOT_THE_LAW =
  'This is not the Official Journal text of Regulation (EU) 2025/40. Save its HTML version from EUR-Lex (CELEX 32025R0040).';
const WHOLE = { articles: 71, annexes: 13, recitals: 188 };

async function readMarkup(file) {
  const most = MOST_MEGABYTES * 1024 * 1024;
  const bytes = await buffer(createReadStream(file, { end: most }));
  if (bytes.length > most) {
    throw new InputError(`The file is over ${MOST_MEGABYTES} MB. The regulation is about 1 MB.`);
  }
  try {
    return decodeText(bytes).text;
  } catch {
    throw new InputError(NOT_THE_LAW);
  }
}

const describe = ({ articles, annexes, recitals }) =>
  `${articles} articles, ${annexes} annexes and ${recitals} recitals`;

/** Replaces one language's official text. Anything but the whole regulation is refused. */
export async function importLaw({ db }, file, language) {
  const law = parseLaw(await readMarkup(file));
  if (law.number !== '2025/40') throw new InputError(NOT_THE_LAW);
  if (law.language !== language) {
    throw new InputError(`The text's language is "${law.language}", but --lang is "${language}".`);
  }
  const count = (kind) =>
    new Set(law.texts.map(({ ref }) => ref).filter((ref) => splitRef(ref).kind === kind)).size;
  const counts = {
    articles: count('article'),
    annexes: count('annex'),
    recitals: count('recital'),
  };
  if (describe(counts) !== describe(WHOLE)) {
    throw new InputError(`The file has ${describe(counts)}, not ${describe(WHOLE)}.`);
  }
  if (!law.closed) throw new InputError('The file is cut short. Download it again.');
  await replaceLaw(db, language, law.texts);
  return counts;
}
