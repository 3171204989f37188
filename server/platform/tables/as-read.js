import { counted, figure, quoted, shortened } from './problems.js';

const EXAMPLES = 5;
const NUMBERS_OF_A_COLUMN = 3;
const ACCENTED = /[^\0-\x7f]/gu;

/** Keeps examples of what the reader had to interpret, so that a person can check them. */
export class AsRead {
  texts = [];
  numbers = [];
  #letters = new Set();
  #placeholders = new Map();

  /** Each example brings a letter that those before it lack. */
  noteText(text) {
    if (this.texts.length === EXAMPLES) return;
    const letters = text.match(ACCENTED);
    if (!letters?.some((letter) => !this.#letters.has(letter))) return;
    for (const letter of letters) this.#letters.add(letter);
    const start = Math.max(0, text.indexOf(letters[0]) - 40);
    this.texts.push(shortened(text.slice(start).toWellFormed()));
  }

  noteNumber(column, cell, value) {
    const others = this.numbers.filter((number) => number.column === column);
    if (others.length === NUMBERS_OF_A_COLUMN) return;
    const written = shortened(cell);
    if (written === String(value) || others.some((number) => number.written === written)) return;
    this.numbers.push({ column, written, value });
  }

  notePlaceholder(column, cell) {
    if (!this.#placeholders.has(column)) this.#placeholders.set(column, { cell, count: 0 });
    this.#placeholders.get(column).count += 1;
  }

  /** Unicode names itself. Any other encoding is the detector's best guess, or the user's. */
  encodingNotice(encoding) {
    if (!encoding || encoding.startsWith('utf')) return null;
    if (this.texts.length === 0) return `Read the text as ${encoding}.`;
    return `Read the text as ${encoding}: ${this.texts.map(quoted).join(', ')}. If that is misspelt, import it again with --encoding, or as XLSX or "CSV UTF-8".`;
  }

  placeholderNotice() {
    const columns = [...this.#placeholders];
    if (columns.length === 0) return null;
    const total = columns.reduce((sum, [, { count }]) => sum + count, 0);
    const places = columns.map(
      ([column, { cell, count }]) => `${figure(count)} in ${column} (${quoted(cell)})`,
    );
    return `Took ${counted(total, 'placeholder')} for empty cells: ${places.join(', ')}.`;
  }
}
