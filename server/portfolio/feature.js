import { allWorkspaces } from '../core/workspaces.js';
import { upToDate } from '../core/change.js';
import { eraseNameFromRecord } from '../core/erase-name.js';
import routes from './routes.js';

async function catchUpWorkspaces(context) {
  for (const workspace of await allWorkspaces(context.db)) await upToDate(context, workspace);
}

export default {
  routes,
  accountErased: eraseNameFromRecord,
  jobs: [{ name: 'catch-up', everyMs: 30_000, run: catchUpWorkspaces }],
};
