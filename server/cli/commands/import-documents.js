import { printResult, withContext } from '../run.js';
import { defineTableImport, printNotices, tableSource } from '../table-import.js';

export default (program) =>
  defineTableImport(
    program,
    'import documents <file>',
    'File the PDFs and passports that a CSV or XLSX table lists',
  ).action(async (file, options) => {
    const { importDocuments } = await import('../../documents/import-documents.js');
    const source = await tableSource(file, options);
    const { created, updated, unchanged, ...remarks } = await withContext((context) =>
      importDocuments(context, options.workspace, source),
    );
    printNotices(remarks);
    printResult(
      options,
      { created, updated, unchanged },
      `Documents created: ${created}. ${updated > 0 ? `Updated: ${updated}. ` : ''}Unchanged: ${unchanged}.`,
    );
  });
