import { deliverDueMail } from './deliver.js';
import { MAIL_JOB } from './outbox.js';

export default { jobs: [{ name: MAIL_JOB, everyMs: 1000, run: deliverDueMail }] };
