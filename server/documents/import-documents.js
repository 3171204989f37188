import { createReadStream } from 'node:fs';
import path from 'node:path';
import { matchKey } from '@packaging-tracker/rules/codes';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { MAX_TITLE_LENGTH } from '@packaging-tracker/rules/documents/limits';
import { requireWorkspace } from '../core/workspaces.js';
import { code, language, list, oneOf, text } from '../platform/tables/cells.js';
import { date } from '../platform/tables/dates.js';
import { ImportError, quoted } from '../platform/tables/problems.js';
import { readTable } from '../platform/tables/read-table.js';
import { chunksOf } from '../platform/db/helpers.js';
import { changePortfolio } from '../core/change.js';
import { componentsBySku, skusByCode } from '../core/skus/queries.js';
import { fileDocuments } from './file-documents.js';
import { inspectFile, UnfitFile } from './inspect-file.js';
import { namedParts } from './named-parts.js';

const FILES_AT_ONCE = 8;
const WHOLE_PACK = { partKey: null, name: null };

const COLUMNS = {
  sku_code: { read: list(code(), { maxEntries: 5000 }), required: true },
  kind: { read: oneOf(DOCUMENT_KINDS, { passport: 'dpp' }), required: true },
  // A file's name is taken letter for letter, with any double spaces.
  file: { read: Object.assign(text(1000), { keepsLineBreaks: true }), required: true },
  title: { read: text(MAX_TITLE_LENGTH) },
  language: { read: language },
  issued_at: { read: date },
  component: { read: text(300) },
};

/** The table's SKUs by `matchKey` of their code, with their components if a row names one. */
async function loadSkus(db, workspaceId, rows) {
  const skus = await skusByCode(
    db,
    workspaceId,
    rows.flatMap((row) => row.sku_code ?? []),
  );
  const ids = rows.some((row) => row.component) ? [...skus.values()].map(({ id }) => id) : [];
  const components = await componentsBySku(db, ids);
  for (const sku of skus.values()) sku.components = components.get(sku.id) ?? [];
  return skus;
}

/** The SKUs and parts that a row is filed on. */
function targetsOf(row, skus, problems) {
  if (row.component && row.kind && row.kind !== 'substance') {
    const message = 'is only for a substance declaration. Leave the cell empty for this kind.';
    problems.add(row.row, 'component', row.component, message);
    return [];
  }
  return (row.sku_code ?? []).flatMap((skuCode) => {
    const sku = skus.get(matchKey(skuCode));
    if (!sku) {
      problems.add(
        row.row,
        'sku_code',
        skuCode,
        'is not a SKU of this workspace. Import it first.',
      );
      return [];
    }
    const { parts, problem } = row.component
      ? namedParts(sku, row.component)
      : { parts: [WHOLE_PACK] };
    if (problem) problems.add(row.row, 'component', row.component, problem);
    return (parts ?? []).map(({ partKey, name }) => ({ skuId: sku.id, partKey, component: name }));
  });
}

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

const filingsOf = ({ targets, kind, title, language, issued_at: issuedOn, content }) =>
  targets.map((target) => {
    const { sha256: fileKey, bytes, mime } = content;
    return { ...target, kind, title, language, issuedOn, fileKey, bytes, mime };
  });

/** Outcomes that the person importing may not expect. */
function surprises({ created, unchanged }, today) {
  const tell = (rows, test, message) => {
    const count = rows.filter(test).length;
    return count > 0 ? [`${message}: ${count}.`] : [];
  };
  return [
    ...tell(created, (row) => row.status === 'draft', 'DoCs filed as drafts, having no issued_at'),
    ...tell(
      created,
      (row) => row.status === 'superseded',
      'Filed as superseded by a later document',
    ),
    ...tell(
      created,
      (row) => row.issuedOn > today,
      'Dated in the future, and superseding all before',
    ),
    ...tell(unchanged, (row) => row.status === 'withdrawn', 'Withdrawn earlier, and left so'),
  ];
}

// Tables are often written on Windows.
const besideTable = (source) => (file) =>
  path.resolve(path.dirname(source.path), file.replaceAll('\\', '/'));

/**
 * Imports the documents that a table lists, all or none. `source` is as for `readTable`. Rows that
 * do not come from a file need `locate(file)`, which gives the path of a row's upload.
 */
export async function importDocuments(context, workspaceId, source, locate = besideTable(source)) {
  await requireWorkspace(context.db, workspaceId);
  const table = await readTable(source, COLUMNS);
  const { rows, problems, ignoredColumns } = table;
  const skus = await loadSkus(context.db, workspaceId, rows);
  for (const row of rows) row.targets = targetsOf(row, skus, problems);
  await inspectFiles(table, locate);
  problems.throwIfAny();

  await storeFiles(context.files, rows);
  const outcome = await changePortfolio(context, workspaceId, (change) =>
    fileDocuments(change, rows.flatMap(filingsOf)),
  );
  return {
    created: outcome.created.length,
    unchanged: outcome.unchanged.length,
    ignoredColumns,
    notices: [...table.notices, ...surprises(outcome, context.clock.today())],
  };
}
