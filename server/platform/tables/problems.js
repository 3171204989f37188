import { InputError } from '../errors.js';

const LISTED_PROBLEMS = 1_000;
const LISTED_ONE_BY_ONE = 20;
const LISTED_CAUSES = 50;
const EXAMPLES_OF_A_CAUSE = 5;
const SHOWN_CHARACTERS = 80;
const MESSAGE_CHARACTERS = 500;
const NAMED = 20;

export const figure = (number) => number.toLocaleString('en');

export const counted = (count, noun) => `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

export function shortened(value, length = SHOWN_CHARACTERS) {
  const text = String(value);
  return text.length > length ? `${text.slice(0, length).toWellFormed()}…` : text;
}

export const quoted = (value) => JSON.stringify(shortened(value));

/** The first of a long list, and how many more there are. */
export function firstFew(names, separator = '; ') {
  const more = names.length - NAMED;
  return [...names.slice(0, NAMED), ...(more > 0 ? [`and ${figure(more)} more`] : [])].join(
    separator,
  );
}

/**
 * Input that cannot be imported. `details.problems` lists `{ row, column, value, message }`, and
 * `details.causes` the same faults grouped: `{ column, message, count, examples: [{ row, value }] }`.
 */
export class ImportError extends InputError {
  constructor(message, { problems = [], causes = [] } = {}) {
    super(message);
    this.details = { problems, causes };
  }
}

/** Refuses a table that has more of something than `limit`. */
export function holdTo(limit, count, things) {
  if (count > limit) {
    throw new ImportError(`The table has more than the limit of ${figure(limit)} ${things}.`);
  }
}

function problemLine({ row, column, value, message }) {
  const place = column ? `Row ${row}, ${column}` : `Row ${row}`;
  return value == null ? `${place}: ${message}` : `${place}: ${quoted(value)} ${message}`;
}

function causeLines({ column, message, count, examples: [first, ...others] }) {
  const line = problemLine({ ...first, column, message });
  if (count === 1) return [line];
  const rows = others.map(({ row, value }) =>
    value == null || value === first.value ? row : `${row} (${quoted(value)})`,
  );
  const rest = count > others.length + 1 ? ', …' : '.';
  return [line, `  ${figure(count - 1)} more like it, in row ${rows.join(', ')}${rest}`];
}

const byRow = (one, other) => one.row - other.row;
const withoutValues = (message) => message.replace(/"(?:[^"\\]|\\.)*"|\S*\d\S*/g, '');

/** Gathers what is wrong with a table, so that one run reports it all. */
export class Problems {
  #listed = [];
  #causes = new Map();
  #count = 0;
  #labels;

  /** `labels` maps our column names to the way a message should name them. */
  constructor(labels = new Map()) {
    this.#labels = labels;
  }

  /**
   * `message` continues a sentence that starts with the value; with no value it stands alone.
   * Messages that differ only in numbers and quoted text have one cause. Any others that belong
   * together share a `cause`.
   */
  add(row, column, value, message, cause = withoutValues(message)) {
    const problem = {
      row,
      column: this.#labels.get(column) ?? column,
      value: value == null ? null : shortened(value),
      message: shortened(message, MESSAGE_CHARACTERS),
    };
    if ((this.#count += 1) <= LISTED_PROBLEMS) this.#listed.push(problem);
    const key = `${column} ${cause}`;
    if (!this.#causes.has(key)) this.#causes.set(key, { count: 0, first: [] });
    const group = this.#causes.get(key);
    if ((group.count += 1) <= EXAMPLES_OF_A_CAUSE) group.first.push(problem);
  }

  /** `advice` ends the message. */
  throwIfAny(advice) {
    if (this.#count === 0) return;
    const causes = Array.from(this.#causes.values(), ({ count, first }) => {
      const [{ column, message }] = first.sort(byRow);
      return { column, message, count, examples: first.map(({ row, value }) => ({ row, value })) };
    })
      .sort((one, other) => byRow(one.examples[0], other.examples[0]))
      .slice(0, LISTED_CAUSES);
    const unlisted = causes.reduce((rest, { count }) => rest - count, this.#count);
    const problems = this.#listed.sort(byRow);
    const found = `Nothing was imported. Found ${counted(this.#count, 'problem')}`;
    const lines =
      this.#count <= LISTED_ONE_BY_ONE
        ? [`${found}:`, ...problems.map(problemLine)]
        : [
            `${found}, with ${counted(this.#causes.size, 'cause')}:`,
            ...causes.flatMap(causeLines),
            ...(unlisted > 0 ? [`… and ${figure(unlisted)} more.`] : []),
          ];
    throw new ImportError([lines.join('\n  '), advice].filter(Boolean).join('\n'), {
      problems,
      causes,
    });
  }
}
