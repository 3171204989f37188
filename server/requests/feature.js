import { findAnswerFile } from './answer-files.js';
import { eraseNameFromRequests } from './erase-name.js';
import { followMergedParts, followMergedSuppliers, reopenForFoodContact } from './follow-parts.js';
import { requestsBySku } from './present.js';
import { followNewContacts, handOverRequests, mailReplacedLinks, REISSUE_JOB } from './reissue.js';
import routes from './routes.js';
import { requestSchema } from './schemas.js';
import { settleSuppliedRequests } from './supplied-elsewhere.js';
import { expireRequests, reportUndelivered, sendReminders } from './timed-work.js';

export default {
  routes,
  jobs: [
    { name: 'request-reminders', everyMs: 60_000, run: sendReminders },
    { name: REISSUE_JOB, everyMs: 2000, run: mailReplacedLinks },
  ],
  catchUp: expireRequests,
  accountErased: eraseNameFromRequests,
  mailFailed: reportUndelivered,
  skusSaved: reopenForFoodContact,
  partsMerged: followMergedParts,
  partsAssessed: settleSuppliedRequests,
  contactsChanged: followNewContacts,
  suppliersMerged: followMergedSuppliers,
  memberLeft: handOverRequests,
  skuSection: { name: 'requests', schema: requestSchema, load: requestsBySku },
  findFile: findAnswerFile,
};
