import { readConfig } from '../../platform/config.js';
import { claimDataForServing } from '../../sandbox/claim-data.js';
import { serveUntilStopped, withAddressOptions } from '../serving.js';

export default (program) =>
  withAddressOptions(
    program
      .command('serve')
      .description('Migrate the database, then serve the API and the browser app'),
  )
    .option('--sandbox', 'allow a moved clock, forced faults and fake receipts')
    .action(async ({ host, port, sandbox = false }) => {
      const { openTracker } = await import('../../open-tracker.js');
      const context = await openTracker({ ...readConfig(), sandbox });
      try {
        await context.files.check();
        await claimDataForServing(context, host);
        await serveUntilStopped(context, { host, port });
      } finally {
        await context.close();
      }
    });
