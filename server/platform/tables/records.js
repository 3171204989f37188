import { extended } from '@packaging-tracker/rules/extended';
import { Ambiguous, Invalid, tidy } from './cells.js';
import { Conventions } from './conventions.js';
import { FormattedNumber } from './workbook-cells.js';

const SPREADSHEET_ERROR = /^#(N\/[ABD]|NV|GETTING_DATA|¡?¿?[\p{Lu}/0_.]+[!?]|#{2,})$/u;
const ERROR_CELL = new Invalid(
  'is a spreadsheet error. Mend or recalculate the formula, and save the file again.',
);
const GARBLED = new Invalid('has characters that were lost in saving. Save the file as CSV UTF-8.');
const NO_VALUE = { message: 'The cell is empty. Expected a value.' };
const ONLY_A_PLACEHOLDER = { message: 'is a placeholder. Expected a value.' };
const PLACEHOLDER = Symbol('placeholder');
const REMEMBERED_CELLS = 5_000;

function readCell(written, { read, conventions }, units) {
  let cell = written;
  if (cell instanceof FormattedNumber) cell = read.takesShownText ? cell.shown() : cell.exact();
  if (typeof cell !== 'string') {
    return read.isPlaceholder?.(cell) ? PLACEHOLDER : read(cell, conventions, units);
  }
  const text = tidy(cell);
  if (text === '') return null;
  if (text[0] === '#' && SPREADSHEET_ERROR.test(text)) return ERROR_CELL;
  if (text.includes('\ufffd')) return GARBLED;
  if (read.isPlaceholder?.(text)) return PLACEHOLDER;
  return read(read.keepsLineBreaks ? cell.trim() : text, conventions, units);
}

/**
 * Turns rows of cells into records. `positions` maps each column that the table has to its place in
 * a row, and `units` to the unit of the whole column. `assumed(ambiguous, cell)` gives the
 * convention that the file's format implies, for use when no cell shows one.
 */
export function recordReader({ columns, positions, units, problems, asRead, assumed }) {
  const tableConventions = new Conventions();
  const ambiguous = [];
  const fields = Array.from(positions, ([name, position]) => ({
    read: columns[name].read,
    required: Boolean(columns[name].required),
    mayBeEmpty: Boolean(columns[name].mayBeEmpty),
    unitOf: columns[name].unitOf,
    name,
    position,
    units: { ofColumn: units.get(name) },
    unitColumn: [...positions.keys()].find((other) => columns[other].unitOf === name),
    conventions: new Conventions(tableConventions),
    remembered: new Map(),
  }));
  const blank = Object.fromEntries([['row'], ...fields.map(({ name }) => [name, null])]);
  // A unit is read before the number that it belongs to.
  fields.sort((one, other) => Boolean(other.unitOf) - Boolean(one.unitOf));

  function refuse(record, name, cell, { value = cell, message }, cause) {
    problems.add(record.row, name, value, message, cause);
    record[name] = undefined;
    (record.faulty ??= new Set()).add(name);
  }

  function readAnew(cell, field, ofRow) {
    const value = readCell(cell, field, ofRow ? { ...field.units, ofRow } : field.units);
    if (typeof cell === 'string') asRead.noteText(cell);
    if (typeof value === 'number' && value !== (cell.number ?? cell)) {
      asRead.noteNumber(field.name, ofRow ? `${cell} (${ofRow})` : cell, value);
    }
    return value;
  }

  // Most columns repeat a few values, which are then read once and share their memory.
  function valueOf(cell, field, record) {
    const ofRow = field.unitColumn && record[field.unitColumn];
    if (ofRow || typeof cell === 'object') return readAnew(cell, field, ofRow);
    const { remembered } = field;
    const known = remembered.get(cell);
    if (known !== undefined) return known;
    if (remembered.size === REMEMBERED_CELLS) remembered.clear();
    const value = readAnew(cell, field);
    remembered.set(cell, value);
    return value;
  }

  return {
    /** With `isSparse`, a cell that is left out stays undefined rather than counting as empty. */
    read(cells, row, isSparse) {
      const record = extended(blank);
      record.row = row;
      for (const field of fields) {
        const { name, required, mayBeEmpty } = field;
        const cell = cells[field.position];
        let value = cell === '' || cell == null ? null : valueOf(cell, field, record);
        const isPlaceholder = value === PLACEHOLDER;
        if (isPlaceholder) {
          asRead.notePlaceholder(name, cell);
          value = null;
        }
        if (value instanceof Invalid) refuse(record, name, cell, value);
        else if (value instanceof Ambiguous) ambiguous.push({ record, field, cell, value });
        else if (isPlaceholder && required) refuse(record, name, cell, ONLY_A_PLACEHOLDER);
        else if (value === null && required && !mayBeEmpty) refuse(record, name, null, NO_VALUE);
        else if (cell === undefined && isSparse) record[name] = undefined;
        else if (value !== null) record[name] = value;
      }
      return record;
    },

    /** Decides the ambiguous cells, once every row has been read. */
    resolveAmbiguous() {
      for (const { record, field, cell, value } of ambiguous) {
        const seen = field.conventions.on(value.topic);
        const reading = value.readings[seen === undefined ? assumed(value, cell) : seen];
        if (reading === undefined) refuse(record, field.name, cell, value, value.topic);
        else record[field.name] = reading;
        if (typeof reading === 'number') asRead.noteNumber(field.name, cell, reading);
      }
    },
  };
}
