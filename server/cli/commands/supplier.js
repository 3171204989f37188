import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';
import { defineTableImport, printNotices, tableSource } from '../table-import.js';

export default (program) => {
  defineTableImport(
    program,
    'import suppliers <file>',
    'Add suppliers and change their contacts, from a CSV or XLSX file',
  )
    .option('--dry-run', 'check the file, and change nothing')
    .action(async (file, options) => {
      const { importSuppliers } = await import('../../suppliers/import-suppliers.js');
      const { workspace, dryRun } = options;
      const source = await tableSource(file, options);
      const result = await withContext((context) =>
        importSuppliers(context, workspace, source, { dryRun }),
      );
      printNotices(result);
      const { created, updated, unchanged } = result;
      const summary = `Suppliers: ${created} created, ${updated} updated, ${unchanged} unchanged.`;
      printResult(
        options,
        { created, updated, unchanged },
        dryRun ? `Dry run. ${summary} Nothing was saved.` : summary,
      );
    });

  defineCommand(
    program,
    'supplier merge <from> <into>',
    "Move one supplier's parts, requests and evidence to another",
  )
    .requiredOption(...WORKSPACE_OPTION)
    .action(async (from, into, options) => {
      const { mergeSuppliers } = await import('../../core/merge-suppliers.js');
      const merged = await withContext((context) =>
        mergeSuppliers(context, options.workspace, { from, into }),
      );
      printResult(
        options,
        merged,
        `"${from}" is now another name for ${merged.name}. Parts moved: ${merged.partCount}.`,
      );
    });
};
