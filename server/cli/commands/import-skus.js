import { printResult, withContext } from '../run.js';
import { defineTableImport, printNotices, progressPrinter, tableSource } from '../table-import.js';

export default (program) =>
  defineTableImport(program, 'import skus <file>', 'Add and update SKUs from a CSV or XLSX file')
    .option('--dry-run', 'show what would change, and change nothing')
    .option(
      '--weights-from <year>',
      'the weights and categories are a correction, and hold from this year',
      Number,
    )
    .action(async (file, options) => {
      const { importSkus } = await import('../../imports/import-skus.js');
      const { changeLine } = await import('../../imports/sku-report.js');
      const { workspace, dryRun, weightsFrom, json } = options;
      const source = await tableSource(file, options);
      const show = json ? console.error : console.log;
      const result = await withContext((context) =>
        importSkus(context, workspace, source, {
          dryRun,
          weightsFrom,
          onProgress: progressPrinter('SKUs'),
          onChange: dryRun ? (change) => show(changeLine(change)) : undefined,
        }),
      );
      printNotices(result);
      const { created, updated, unchanged } = result;
      const summary = dryRun
        ? `Dry run: ${created} would be created, ${updated} updated, ${unchanged} unchanged. Nothing was saved.`
        : `SKUs: ${created} created, ${updated} updated, ${unchanged} unchanged.`;
      printResult(options, { created, updated, unchanged }, summary);
    });
