import { readConfig } from '../../platform/config.js';
import { claimDataForServing } from '../../sandbox/claim-data.js';
import { noteServedAddress } from '../served-address.js';
import { serveUntilStopped, withAddressOptions } from '../serving.js';

async function announce(context) {
  await noteServedAddress(context.config);
  const { offerSetup } = await import('../../accounts/new-workspace.js');
  const url = await offerSetup(context);
  if (url) console.log(`Create the first workspace and its admin at ${url}`);
}

export default (program) =>
  withAddressOptions(
    program
      .command('serve')
      .description('Migrate the database, then serve the API, the website and the browser app'),
  )
    .option('--sandbox', 'allow a moved clock, forced faults and fake receipts')
    .action(async ({ host, port, sandbox = false }) => {
      const { openTracker } = await import('../../open-tracker.js');
      const context = await openTracker({ ...readConfig(), sandbox });
      try {
        await context.files.check();
        await claimDataForServing(context, host);
        await serveUntilStopped(context, { host, port }, () => announce(context));
      } finally {
        await context.close();
      }
    });
