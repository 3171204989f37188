import { sweepSentForms } from './sent-forms.js';
import { sweepUploads, UPLOAD_JOB } from './uploads/rows.js';
import { runNextUpload, UPLOADS_AT_ONCE } from './uploads/runner.js';

const HOUR_MS = 3_600_000;

export const WEBSITE_JOBS = [
  { name: 'sweep-sent-forms', everyMs: HOUR_MS, run: sweepSentForms },
  { name: 'sweep-uploads', everyMs: HOUR_MS, run: sweepUploads },
  // A job never overlaps itself, so each upload at a time needs one.
  ...Array(UPLOADS_AT_ONCE).fill({ name: UPLOAD_JOB, everyMs: 5000, run: runNextUpload }),
];
