const MINUTE_MS = 60_000;

/** Limits that the app's form and the server both hold to. */
export const REMINDER_LIMITS = {
  titleLength: 120,
  minutesAhead: 5,
  lastYear: 2099,
  leadMinutes: 30 * 24 * 60,
  perUser: 500,
};

/** Why a reminder cannot be set for `fireAt`: 'too_soon', 'too_late', or null if it can. */
export function fireAtProblem(fireAt, now) {
  const at = new Date(fireAt);
  if (!(at - now >= REMINDER_LIMITS.minutesAhead * MINUTE_MS)) return 'too_soon';
  return at.getUTCFullYear() > REMINDER_LIMITS.lastYear ? 'too_late' : null;
}

/**
 * When a reminder rings, in milliseconds: at its lead time, and again at its own time, so that it
 * still rings if the lead time had passed when it was set.
 */
export function ringTimes({ fireAt, leadMinutes }) {
  const at = Date.parse(fireAt);
  return leadMinutes > 0 ? [at - leadMinutes * MINUTE_MS, at] : [at];
}
