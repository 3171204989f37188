/** Typed text as it is stored: one kind of line break, and no other control characters. */
export const cleanText = (text) =>
  text
    .toWellFormed()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
