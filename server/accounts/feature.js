import { sweepLinks } from './links.js';
import routes from './routes.js';
import { sweepSessions } from './sessions.js';

export default {
  routes,
  jobs: [
    { name: 'sweep-sessions', everyMs: 3_600_000, run: sweepSessions },
    { name: 'sweep-account-links', everyMs: 3_600_000, run: sweepLinks },
  ],
};
