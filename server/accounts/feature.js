import { sweepRateCounts } from '../platform/rate-limit.js';
import routes from './routes.js';
import { sweepSessions } from './sessions.js';

const everyMs = 3_600_000;

export default {
  routes,
  jobs: [
    { name: 'sweep-sessions', everyMs, run: sweepSessions },
    { name: 'sweep-rate-counts', everyMs, run: sweepRateCounts },
  ],
};
