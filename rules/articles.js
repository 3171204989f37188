// A ref names one part of the regulation: `5`, `Annex VII` or `Recital 70`.

const EUR_LEX = 'https://eur-lex.europa.eu/legal-content';
const ANCHORS = { article: 'art', annex: 'anx', recital: 'rct' };

/** `{ kind, number }` for a ref, where `kind` is article, annex or recital. */
export function splitRef(ref) {
  const [first, number] = ref.split(' ');
  return number ? { kind: first.toLowerCase(), number } : { kind: 'article', number: first };
}

/** The ref of the first provision in a citation such as `6(3), 71` or `annex vii`, or null. */
export function refOf(citation) {
  const [, annex, recital, article] =
    /\bannex ([ivx]+)\b|\brecital (\d+)|(\d+)/i.exec(citation ?? '') ?? [];
  if (annex) return `Annex ${annex.toUpperCase()}`;
  return recital ? `Recital ${recital}` : (article ?? null);
}

export function eurLexUrl(ref, language) {
  const { kind, number } = splitRef(ref);
  const page = `${EUR_LEX}/${language.toUpperCase()}/TXT/HTML/?uri=CELEX:32025R0040`;
  return `${page}#${ANCHORS[kind]}_${number}`;
}

// In the official text, a table's row is one line: `| cell | cell |`.
export const tableRow = (cells) => `| ${cells.join(' | ')} |`;
export const isTableRow = (line) => /^\t*\| .* \|$/.test(line);
export const cellsOf = (line) =>
  line
    .trim()
    .split('|')
    .slice(1, -1)
    .map((cell) => cell.trim());
