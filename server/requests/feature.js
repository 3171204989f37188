import { findAnswerFile } from './evidence-files.js';
import { requestsBySku } from './present.js';
import { followSavedSkus } from './review.js';
import routes from './routes.js';
import { requestSchema } from './schemas.js';
import { expireRequests, reportUndelivered, sendReminders } from './timed-work.js';

export default {
  routes,
  jobs: [{ name: 'request-reminders', everyMs: 60_000, run: sendReminders }],
  catchUp: expireRequests,
  mailFailed: reportUndelivered,
  suppliedPartsUsed: followSavedSkus,
  skuSection: { name: 'requests', schema: requestSchema, load: requestsBySku },
  findFile: findAnswerFile,
};
