// A spreadsheet runs a CSV cell that starts like a formula, unless an apostrophe leads it. Text that
// already looks guarded gets one more, so that removing the guard always restores the original.
const NEEDS_GUARD = /^'*[=+\-@＝＋－＠]/;

export const guardFormula = (text) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguardFormula = (text) =>
  text[0] === "'" && NEEDS_GUARD.test(text) ? text.slice(1) : text;
