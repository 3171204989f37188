import { Ambiguous, Invalid, tidy } from './cells.js';

const SPREADSHEET_ERROR = /^#(N\/A|NV|[A-ZÄÖÜ/0]+[!?]|#{2,})$/;
const ERROR_CELL = new Invalid(
  'is a spreadsheet error. Mend or recalculate the formula, and save the file again.',
);
const GARBLED = new Invalid('has characters that were lost in saving. Save the file as CSV UTF-8.');
const REMEMBERED_CELLS = 5_000;

/** What the cells read so far show of their writer's habits, such as day before month. */
class Habits {
  #seen = new Map();

  constructor(wider) {
    this.wider = wider;
  }

  note(topic, habit) {
    if (!this.#seen.has(topic)) this.#seen.set(topic, new Set());
    this.#seen.get(topic).add(habit);
    this.wider?.note(topic, habit);
  }

  /** The one habit seen here or, with none, in the wider table. Null when they are mixed. */
  on(topic) {
    const seen = this.#seen.get(topic);
    if (!seen) return this.wider?.on(topic);
    return seen.size === 1 ? [...seen][0] : null;
  }
}

function readCell(cell, read, habits) {
  if (typeof cell !== 'string') return cell == null ? null : read(cell, habits);
  const text = tidy(cell);
  if (text === '') return null;
  if (text[0] === '#' && SPREADSHEET_ERROR.test(text)) return ERROR_CELL;
  if (text.includes('\ufffd')) return GARBLED;
  return read(read.keepsLineBreaks ? cell.trim() : text, habits);
}

/**
 * Turns rows of cells into records. `positions` maps each column that the table has to its place in
 * a row. `assumed` gives the habits that the format implies, for use when no cell shows one.
 */
export function recordReader({ columns, positions, problems, assumed }) {
  const tableHabits = new Habits();
  const unsettled = [];
  const fields = Array.from(positions, ([name, position]) => ({
    ...columns[name],
    name,
    position,
    habits: new Habits(tableHabits),
    remembered: new Map(),
  }));
  const blank = Object.fromEntries([['row'], ...fields.map(({ name }) => [name])]);

  function refuse(record, name, cell, { value = cell, message }) {
    problems.add(record.row, name, value, message);
    record[name] = undefined;
    (record.faulty ??= new Set()).add(name);
  }

  // Most columns repeat a few values, which are then read once and share their memory.
  function valueOf(cell, { read, habits, remembered }) {
    let value = remembered.get(cell);
    if (value === undefined) {
      if (remembered.size === REMEMBERED_CELLS) remembered.clear();
      value = readCell(cell, read, habits);
      remembered.set(cell, value);
    }
    return value;
  }

  return {
    /** With `isSparse`, a cell that is left out stays undefined rather than counting as empty. */
    read(cells, row, isSparse) {
      const record = { ...blank, row };
      for (const field of fields) {
        const { name, required, mayBeEmpty } = field;
        const cell = cells[field.position];
        const value = cell === '' ? null : valueOf(cell, field);
        if (value instanceof Invalid) refuse(record, name, cell, value);
        else if (value instanceof Ambiguous) unsettled.push({ record, field, cell, value });
        else if (value === null && required && !mayBeEmpty) {
          refuse(record, name, null, { message: 'The cell is empty. Expected a value.' });
        } else if (cell !== undefined || !isSparse) record[name] = value;
      }
      return record;
    },

    /** Decides the ambiguous cells, once every row has been read. */
    settle() {
      for (const { record, field, cell, value } of unsettled) {
        const seen = field.habits.on(value.topic);
        const reading = value.readings[seen === undefined ? assumed(value, cell) : seen];
        if (reading === undefined) refuse(record, field.name, cell, value);
        else record[field.name] = reading;
      }
    },
  };
}
