import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';

export default (program) =>
  defineCommand(program, 'export skus', "Write the SKUs as CSV, in the import's columns")
    .requiredOption(...WORKSPACE_OPTION)
    .action(async (options) => {
      const { exportSkus } = await import('../../imports/export-skus.js');
      const { text } = await import('node:stream/consumers');
      const asJson = async (csv) => printResult(options, { csv: await text(csv) });
      // A reader such as `head` may stop early, and that is no failure.
      process.stdout.once('error', ({ code }) => code === 'EPIPE' && process.exit());
      await withContext((context) =>
        exportSkus(context, options.workspace, options.json ? asJson : process.stdout),
      );
    });
