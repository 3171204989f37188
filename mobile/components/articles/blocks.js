import { cellsOf, isTableRow } from '@packaging-tracker/rules/articles';

/** An official text as paragraphs `{ line, text, depth }` and tables `{ line, rows }`. */
export function blocksOf(officialText) {
  const blocks = [];
  for (const [line, text] of officialText.split('\n').entries()) {
    const table = blocks.at(-1)?.rows;
    // The server marks each level of a lettered point with a tab.
    if (!isTableRow(text)) blocks.push({ line, text: text.trim(), depth: text.search(/[^\t]|$/) });
    else if (table) table.push(cellsOf(text));
    else blocks.push({ line, rows: [cellsOf(text)] });
  }
  return blocks;
}
