import { askAdminsToReview } from './manage.js';
import { tellCustomers } from './news.js';
import pageRoutes from './page/routes.js';
import routes from './routes.js';

export default {
  routes: [routes, pageRoutes],
  jobs: [{ name: 'customer-news', everyMs: 60_000, run: tellCustomers }],
  memberLeft: askAdminsToReview,
};
