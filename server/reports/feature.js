import { wholeList } from '../platform/paging.js';
import { listOf } from '../platform/schemas.js';
import { currentReports, editionOf, findFile, forgetOldReports } from './reports.js';
import { reportSchema } from './schemas.js';

function routes(app, context) {
  // Callers who ask while an edition is being made share that work.
  const pending = new Map();
  // That work outlives a caller who hangs up, and must end before the database closes.
  app.addHook('onClose', async () => void (await Promise.allSettled(pending.values())));
  const schema = { summary: 'The current reports', response: { 200: listOf(reportSchema) } };
  app.get('/reports', { schema }, async ({ caller }) => {
    const key = editionOf(caller);
    if (!pending.has(key)) {
      pending.set(
        key,
        currentReports(context, caller).finally(() => pending.delete(key)),
      );
    }
    return wholeList(await pending.get(key));
  });
}

const jobs = [{ name: 'old-reports', everyMs: 3_600_000, run: forgetOldReports }];

export default { routes, jobs, findFile };
