import { createReadStream } from 'node:fs';
import path from 'node:path';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { MAX_TITLE_LENGTH } from '@packaging-tracker/rules/documents/limits';
import { SUBSTANCE_FIELDS } from '@packaging-tracker/rules/evidence/coverage';
import { requireWorkspace } from '../core/workspaces.js';
import { code, language, list, oneOf, rowCode, text } from '../platform/tables/cells.js';
import { date } from '../platform/tables/dates.js';
import { ImportError, quoted } from '../platform/tables/problems.js';
import { readTable } from '../platform/tables/read-table.js';
import { chunksOf } from '../platform/db/helpers.js';
import { changeUnlessDryRun } from '../core/dry-run.js';
import { fileDocuments } from '../core/evidence/file-documents.js';
import { describePerson } from '../core/people.js';
import { newId } from '../platform/ids.js';
import { filingNotices } from './filing-notices.js';
import { inspectFile, UnfitFile } from './inspect-file.js';
import { findTargets } from './targets.js';

const FILES_AT_ONCE = 8;

const substances = list(oneOf([...SUBSTANCE_FIELDS, 'both']));

function covers(cell) {
  const named = substances(cell);
  if (!Array.isArray(named)) return named;
  return SUBSTANCE_FIELDS.filter((field) => named.includes(field) || named.includes('both'));
}

export const DOCUMENT_COLUMNS = {
  sku_code: { read: list(rowCode, { maxEntries: 5000 }) },
  kind: { read: oneOf(DOCUMENT_KINDS, { passport: 'dpp' }), required: true },
  // A file's name is taken letter for letter, with any double spaces.
  file: { read: Object.assign(text(1000), { keepsLineBreaks: true }), required: true },
  title: { read: text(MAX_TITLE_LENGTH) },
  language: { read: language },
  issued_at: { read: date },
  valid_until: { read: date },
  component: { read: text(300) },
  supplier: { read: text() },
  part_code: { read: list(code(), { maxEntries: 5000 }) },
  covers: { read: covers },
};

/** Sets each row's `content`. A file that many rows name is read once. */
async function inspectFiles({ rows, problems }, locate) {
  const inspections = new Map();
  async function inspectRow(row) {
    const [location, mayBeJson] = [locate(row.file), row.kind === 'dpp'];
    const key = `${mayBeJson} ${location}`;
    if (!inspections.has(key))
      inspections.set(key, inspectFile(location, { mayBeJson, name: row.file }));
    try {
      row.content = { location, ...(await inspections.get(key)) };
    } catch (error) {
      if (!(error instanceof UnfitFile)) throw error;
      problems.add(row.row, 'file', row.file, `${error.message}.`);
    }
  }
  const named = rows.filter((row) => row.file && row.kind);
  for (const some of chunksOf(named, FILES_AT_ONCE)) await Promise.all(some.map(inspectRow));
}

async function storeFiles(files, rows) {
  const distinct = new Map(rows.map((row) => [row.content.sha256, row]));
  async function store({ file, content }) {
    const { sha256 } = await files.put(createReadStream(content.location));
    if (sha256 !== content.sha256) {
      throw new ImportError(
        `Nothing was imported: ${quoted(file)} changed while it was being read.`,
      );
    }
  }
  for (const some of chunksOf(distinct.values(), FILES_AT_ONCE)) await Promise.all(some.map(store));
}

function filingsOf(row, acceptedBy) {
  const { kind, title, language, covers, givenBy, content } = row;
  const { sha256: fileKey, bytes, mime } = content;
  const paper = { filingId: newId(), issuedOn: row.issued_at, validUntil: row.valid_until };
  return row.targets.map((target) => ({
    ...target,
    ...paper,
    kind,
    title,
    language,
    covers,
    fileKey,
    bytes,
    mime,
    givenBy,
    acceptedBy,
  }));
}

function checkDates({ rows, problems }) {
  for (const { row, issued_at: issuedOn, valid_until: validUntil } of rows) {
    if (issuedOn && validUntil && validUntil < issuedOn)
      problems.add(row, 'valid_until', validUntil, `is before the document's date, ${issuedOn}.`);
  }
}

// Tables are often written on Windows.
const besideTable = (source) => (file) =>
  path.resolve(path.dirname(source.path), file.replaceAll('\\', '/'));

/**
 * Imports the documents that a table lists, all or none. `source` is as for `readTable`. Rows that
 * do not come from a file need `locate(file)`, which gives the path of a row's upload. `by` is who
 * files them, as `{ name?, email }`. A `dryRun` stores nothing.
 */
export async function importDocuments(
  context,
  workspaceId,
  source,
  { locate = besideTable(source), dryRun, by } = {},
) {
  await requireWorkspace(context.db, workspaceId);
  const table = await readTable(source, DOCUMENT_COLUMNS);
  const { rows, problems, ignoredColumns } = table;
  await findTargets(context.db, workspaceId, table);
  checkDates(table);
  await inspectFiles(table, locate);
  problems.throwIfAny();

  if (!dryRun) await storeFiles(context.files, rows);
  const outcome = await changeUnlessDryRun(context, workspaceId, { dryRun }, async (change) => {
    // An import of SKUs may have merged or replaced a part meanwhile.
    await findTargets(change.trx, workspaceId, table);
    problems.throwIfAny();
    return fileDocuments(
      change,
      rows.flatMap((row) => filingsOf(row, describePerson(by))),
    );
  });
  return {
    created: outcome.created.length,
    updated: outcome.updated.length,
    unchanged: outcome.unchanged.length,
    ignoredColumns,
    notices: [...table.notices, ...filingNotices(outcome, context.clock.today())],
  };
}
