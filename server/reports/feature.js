import { wholeList } from '../platform/paging.js';
import { listOf } from '../platform/schemas.js';
import { currentReports, findFile, forgetOldReports, storedReports } from './reports.js';
import { createRuns } from './runs.js';
import { reportSchema } from './schemas.js';

function routes(app, context) {
  const runs = createRuns((caller) => currentReports(context, caller));
  // A run outlives a caller who hangs up, and must end before the database closes.
  app.addHook('onClose', async () => void (await runs.finished()));
  const schema = { summary: 'The current reports', response: { 200: listOf(reportSchema) } };
  app.get('/reports', { schema }, async ({ caller }) =>
    wholeList((await storedReports(context.db, caller)) ?? (await runs.reportsFor(caller))),
  );
}

const jobs = [{ name: 'old-reports', everyMs: 3_600_000, run: forgetOldReports }];

export default { routes, jobs, findFile };
