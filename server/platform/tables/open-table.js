import { readFile, stat } from 'node:fs/promises';
import { csvSheets } from './csv.js';
import { MEGABYTE, TABLE_LIMITS } from './limits.js';
import { ImportError } from './problems.js';
import { workbookSheets } from './workbook.js';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

export async function readInputFile(path) {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new ImportError(`There is no file at ${path}.`);
  if (stats.size > TABLE_LIMITS.fileBytes) {
    throw new ImportError(
      `${path} is too large: the limit is ${TABLE_LIMITS.fileBytes / MEGABYTE} MB. Split it into several files.`,
    );
  }
  return readFile(path).catch((error) => {
    throw new ImportError(`${path} cannot be read (${error.code}).`);
  });
}

/** Gives the `sheets` that may hold the table, and a workbook's sheets' `names`. */
export async function openSheets({ path, sheet, encoding, onLongRead }) {
  const bytes = await readInputFile(path);
  if (bytes.length > MEGABYTE) onLongRead?.();
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw new ImportError(
      'The file is an old .xls workbook, or has a password. Save it as XLSX or CSV, with no password.',
    );
  }
  if (signature === ZIP_SIGNATURE) return workbookSheets(bytes, sheet);
  return { sheets: csvSheets(bytes, encoding), names: [] };
}
