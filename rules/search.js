// Letters that Unicode doesn't take apart into a base and an accent.
const PLAIN = { ß: 'ss', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', đ: 'd', ı: 'i', ς: 'σ', '’': "'" };
const ACCENTS_AND_ODD_LETTERS = /[\u0300-\u036fßłøæœđıς’]/g;

/** Text as search compares it: without letter case or accents. */
export const fold = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS_AND_ODD_LETTERS, (letter) => PLAIN[letter] ?? '');

/** The words of a search, all of which a match must hold. */
export const searchWordsOf = (text) => fold(text).split(/\s+/).filter(Boolean);
