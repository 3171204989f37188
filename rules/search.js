// Letters that Unicode doesn't take apart into a base and an accent, and signs that keyboards and
// word processors write in more than one way.
const LOOKALIKES = {
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  th: 'þ',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'łŀ',
  o: 'ø',
  t: 'ŧ',
  x: '×',
  σ: 'ς',
  μ: 'µ',
  "'": '’‘‚ʼ′´`',
  '"': '”“„″',
  '-': '‐‑‒–—−',
  ' ': '\u00a0\u202f',
};
const PLAIN = Object.fromEntries(
  Object.entries(LOOKALIKES).flatMap(([plain, signs]) =>
    Array.from(signs, (sign) => [sign, plain]),
  ),
);
// Accents, the soft hyphen and the zero-width space are dropped.
const NOT_PLAIN = new RegExp(`[\u0300-\u036f\u00ad\u200b${Object.keys(PLAIN).join('')}]`, 'g');

/** Text as search compares it: without letter case, accents or typographic signs. */
export const fold = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(NOT_PLAIN, (sign) => PLAIN[sign] ?? '');

/** The words of a search, all of which a match must hold. */
export const searchWordsOf = (text) => fold(text).split(/\s+/).filter(Boolean);
