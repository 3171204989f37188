import { printResult, withContext } from '../run.js';
import { defineTableImport, printNotices, tableSource } from '../table-import.js';

export default (program) =>
  defineTableImport(
    program,
    'import volumes <file>',
    'Store the units sold by SKU, market and year, quarter or month, from a CSV or XLSX file',
  ).action(async (file, options) => {
    const { importVolumes } = await import('../../imports/import-volumes.js');
    const source = await tableSource(file, options);
    const result = await withContext((context) =>
      importVolumes(context, options.workspace, source),
    );
    printNotices(result);
    printResult(options, { rows: result.rows }, `Rows of volumes stored: ${result.rows}.`);
  });
