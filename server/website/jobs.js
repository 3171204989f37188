import { sweepSentForms } from './sent-forms.js';

const HOUR_MS = 3_600_000;

export const WEBSITE_JOBS = [{ name: 'sweep-sent-forms', everyMs: HOUR_MS, run: sweepSentForms }];
