import { stat } from 'node:fs/promises';
import { printResult, withContext } from '../run.js';
import { defineTableImport, printNotices, tableSource } from '../table-import.js';

async function fromTable(file, options) {
  const { importDocuments } = await import('../../documents/import-documents.js');
  const { workspace, dryRun } = options;
  const source = await tableSource(file, options);
  return withContext((context) => importDocuments(context, workspace, source, { dryRun }));
}

async function fromFolder(folder, { workspace, dryRun, json }) {
  const { folderTable, importFolder, matchFolder } =
    await import('../../documents/import-folder.js');
  return withContext(async (context) => {
    const matched = await matchFolder(context, workspace, folder);
    const table = dryRun ? folderTable(matched) : undefined;
    // The table is written before any refusal, since correcting it is how a refusal is met.
    if (table && !json) process.stdout.write(table);
    return { ...(await importFolder(context, workspace, matched, { dryRun })), table };
  });
}

export default (program) =>
  defineTableImport(
    program,
    'import documents <file-or-folder>',
    'File the PDFs and passports that a CSV or XLSX table lists, or those in a folder by their names',
  )
    .option('--dry-run', 'change nothing, and for a folder write the table that its names give')
    .action(async (place, options) => {
      const isFolder = (await stat(place).catch(() => null))?.isDirectory();
      const { created, updated, unchanged, table, ...remarks } = await (
        isFolder ? fromFolder : fromTable
      )(place, options);
      printNotices(remarks);
      const summary = options.dryRun
        ? `Dry run: ${created} would be created, ${updated} updated, ${unchanged} unchanged. Nothing was saved.`
        : `Documents created: ${created}. ${updated > 0 ? `Updated: ${updated}. ` : ''}Unchanged: ${unchanged}.`;
      if (table && !options.json) console.error(summary);
      else printResult(options, { created, updated, unchanged, table }, summary);
    });
