import { sendDeadlineNotices } from './deadline-notices.js';
import routes from './routes.js';

export default {
  routes,
  jobs: [{ name: 'deadline-notices', everyMs: 600_000, run: sendDeadlineNotices }],
};
