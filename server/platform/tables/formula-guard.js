// A spreadsheet runs a CSV cell that starts like a formula, unless an apostrophe leads it. Text that
// already looks guarded gets one more, so that removing the guard always restores the original.
const NEEDS_GUARD = /^'*[=+\-@＝＋－＠]/;

export const guardFormula = (text) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

// Exports write a code as the formula ="00123", so that a spreadsheet keeps its zeros.
const TEXT_FORMULA = /^="((?:[^"]|"")*)"$/;

export function unguardFormula(text) {
  if (text[0] === '=') return text.replace(TEXT_FORMULA, (_, inner) => inner.replaceAll('""', '"'));
  return text[0] === "'" && NEEDS_GUARD.test(text) ? text.slice(1) : text;
}
