import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { requireWorkspace } from '../core/workspaces.js';
import { guardFormula } from '../platform/tables/formula-guard.js';
import { figure, firstFew, ImportError, Problems, quoted } from '../platform/tables/problems.js';
import { importDocuments } from './import-documents.js';
import { matchFileNames } from './match-file-names.js';

const MOST_FILES = 20_000;
const MOST_DEPTH = 12;
const DOCUMENT = /\.(pdf|json)$/i;
const LEFT_BY_PROGRAMS = /^(\.|~\$|__MACOSX$|thumbs\.db$|desktop\.ini$)/i;

const UNCLEAR = {
  subject: 'which SKUs or parts it is about',
  kind: 'what kind of document it is',
  language: 'which one language it is in',
  date: 'on which day it was issued',
};

/** The paths of the files in a folder and below it, from that folder. */
async function filesIn(folder, within = [], found = []) {
  const place = path.join(folder, ...within);
  if (within.length > MOST_DEPTH) {
    throw new ImportError(`${place} lies deeper than the limit of ${MOST_DEPTH} folders.`);
  }
  const entries = await readdir(place, { withFileTypes: true }).catch((error) => {
    throw new ImportError(`${place} cannot be read (${error.code}).`);
  });
  for (const entry of entries.filter(({ name }) => !LEFT_BY_PROGRAMS.test(name))) {
    const names = [...within, entry.name];
    if (entry.isDirectory()) await filesIn(folder, names, found);
    else if (found.push(names.join('/')) > MOST_FILES) {
      throw new ImportError(
        `The folder has more than the limit of ${figure(MOST_FILES)} files. Import it in parts.`,
      );
    }
  }
  return found;
}

/** Gives the `rows` that a folder's names make, as `matchFileNames` does, and its `otherFiles`. */
export async function matchFolder({ db }, workspaceId, folder) {
  await requireWorkspace(db, workspaceId);
  const files = (await filesIn(folder)).sort();
  const documents = files.filter((file) => DOCUMENT.test(file));
  if (documents.length === 0) throw new ImportError(`${folder} holds no PDF or JSON files.`);
  const rows = await matchFileNames(db, workspaceId, documents);
  return { folder, rows, otherFiles: files.filter((file) => !DOCUMENT.test(file)) };
}

/** The documents table of a matched folder, which imports from wherever it is saved. */
export function folderTable({ folder, rows }) {
  const records = rows.map(({ unclear, ...row }) => {
    // An empty language or date would pass, so these cells must be changed before the import.
    const open = (what, value) => (unclear.includes(what) ? 'FILL IN' : value);
    const cells = {
      ...row,
      file: path.resolve(folder, row.file),
      language: open('language', row.language),
      issued_at: open('date', row.issued_at),
      unclear,
    };
    const written = ([name, value]) => [name, guardFormula([value ?? ''].flat().join('; '))];
    return Object.fromEntries(Object.entries(cells).map(written));
  });
  return stringify(records, { bom: true, header: true, quoted_match: /;/ });
}

function refuseUnclear(rows) {
  const problems = new Problems();
  rows.forEach(({ file, unclear }, index) => {
    for (const what of unclear) {
      problems.add(index + 2, 'file', file, `does not say by its name ${UNCLEAR[what]}.`);
    }
  });
  problems.throwIfAny(
    'Rename these files, or save the table that --dry-run writes, fill it in and import that.',
  );
}

/** Files all of a matched folder, or nothing while any name is unclear. As `importDocuments`. */
export async function importFolder(context, workspaceId, { folder, rows, otherFiles }, options) {
  refuseUnclear(rows);
  const source = { rows: rows.map(({ unclear, ...row }) => row), firstRow: 2 };
  const locate = (file) => path.resolve(folder, file);
  const result = await importDocuments(context, workspaceId, source, { ...options, locate });
  if (otherFiles.length > 0) {
    result.notices.push(
      `Left out, being neither PDF nor JSON: ${firstFew(otherFiles.map(quoted))}.`,
    );
  }
  return result;
}
