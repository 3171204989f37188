import { InputError } from '../errors.js';

const LISTED_PROBLEMS = 1_000;
const SHOWN_CHARACTERS = 80;

export const figure = (number) => number.toLocaleString('en');

export const counted = (count, noun) => `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

export function quoted(value) {
  const text = String(value);
  return JSON.stringify(
    text.length > SHOWN_CHARACTERS ? `${text.slice(0, SHOWN_CHARACTERS)}…` : text,
  );
}

/** Input that cannot be imported. `details.problems` lists `{ row, column, value, message }`, if any. */
export class ImportError extends InputError {
  constructor(message, problems = []) {
    super(message);
    this.details = { problems };
  }
}

function problemLine({ row, column, value, message }) {
  const place = column ? `Row ${row}, ${column}` : `Row ${row}`;
  return value == null ? `${place}: ${message}` : `${place}: ${quoted(value)} ${message}`;
}

/** Gathers what is wrong with a table, so that one run reports it all. */
export class Problems {
  #listed = [];
  #count = 0;
  #labels;

  /** `labels` maps our column names to the way a message should name them. */
  constructor(labels) {
    this.#labels = labels;
  }

  /** `message` continues a sentence that starts with the value; with no value it stands alone. */
  add(row, column, value, message) {
    this.#count += 1;
    if (this.#listed.length === LISTED_PROBLEMS) return;
    this.#listed.push({
      row,
      column: this.#labels.get(column) ?? column,
      value: value == null ? null : String(value),
      message,
    });
  }

  throwIfAny() {
    if (this.#count === 0) return;
    const problems = this.#listed.sort((one, other) => one.row - other.row);
    const unlisted = this.#count - problems.length;
    const lines = [
      `Nothing was imported. Found ${counted(this.#count, 'problem')}:`,
      ...problems.map(problemLine),
      ...(unlisted > 0 ? [`… and ${figure(unlisted)} more.`] : []),
    ];
    throw new ImportError(lines.join('\n  '), problems);
  }
}
