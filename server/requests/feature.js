import { findAnswerFile } from './answer-files.js';
import { eraseNameFromRequests } from './erase-name.js';
import { followMergedParts, reopenForFoodContact } from './follow-parts.js';
import { requestsBySku } from './present.js';
import routes from './routes.js';
import { requestSchema } from './schemas.js';
import { expireRequests, reportUndelivered, sendReminders } from './timed-work.js';

export default {
  routes,
  jobs: [{ name: 'request-reminders', everyMs: 60_000, run: sendReminders }],
  catchUp: expireRequests,
  accountErased: eraseNameFromRequests,
  mailFailed: reportUndelivered,
  skusSaved: reopenForFoodContact,
  partsMerged: followMergedParts,
  skuSection: { name: 'requests', schema: requestSchema, load: requestsBySku },
  findFile: findAnswerFile,
};
