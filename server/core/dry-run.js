import { changePortfolio } from './change.js';

class DryRunFinished extends Error {
  constructor(result) {
    super('a dry run is rolled back');
    this.result = result;
  }
}

/**
 * As `changePortfolio`, but with `dryRun` the work is rolled back. It does the same work, so its
 * result cannot differ from the real one's.
 */
export const changeUnlessDryRun = (context, workspaceId, { dryRun }, work) =>
  changePortfolio(context, workspaceId, async (change) => {
    const result = await work(change);
    if (dryRun) throw new DryRunFinished(result);
    return result;
  }).catch((error) => {
    if (error instanceof DryRunFinished) return error.result;
    throw error;
  });
