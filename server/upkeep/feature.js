import { pruneFiles } from '../platform/files/ledger.js';
import { sweepSpool } from '../platform/files/spool.js';
import { sweepRateCounts } from '../platform/rate-limit.js';

const everyMs = 3_600_000;

export default {
  jobs: [
    { name: 'prune-files', everyMs, run: pruneFiles },
    { name: 'sweep-spool', everyMs, run: sweepSpool },
    { name: 'sweep-rate-counts', everyMs, run: sweepRateCounts },
  ],
};
