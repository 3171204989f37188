import { printResult, withContext } from '../run.js';
import { defineTableImport, printNotices, tableSource } from '../table-import.js';

export default (program) =>
  defineTableImport(
    program,
    'import volumes <file>',
    'Store the units sold by SKU, market and year, quarter or month, from a CSV or XLSX file',
  )
    .option('--dry-run', 'check the file, and change nothing')
    .action(async (file, options) => {
      const { importVolumes } = await import('../../imports/import-volumes.js');
      const { workspace, dryRun } = options;
      const source = await tableSource(file, options);
      const result = await withContext((context) =>
        importVolumes(context, workspace, source, { dryRun }),
      );
      printNotices(result);
      const { rows } = result;
      const summary = dryRun
        ? `Dry run: ${rows} rows would be stored. Nothing was saved.`
        : `Rows of volumes stored: ${rows}.`;
      printResult(options, { rows }, summary);
    });
