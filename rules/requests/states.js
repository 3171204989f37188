import { brusselsDate, daysBetween } from '../calendar.js';

const DAY_MS = 86_400_000;

const DAYS_TO_ANSWER = 14;
const LATE_ANSWER_DAYS = 30;
const REMINDER_DAYS = [7, 12];

/** state → event → next state. An event that a row lacks is refused in that state. */
const TRANSITIONS = {
  sent: { open: 'opened', answer: 'answered', cancel: 'cancelled', expire: 'expired' },
  opened: { answer: 'answered', cancel: 'cancelled', expire: 'expired' },
  answered: {},
  cancelled: {},
  expired: { answer: 'expired' },
};

/** The review of an answer, in the same form. Rejecting is final; accepting is not. */
const REVIEWS = {
  pending: { accept: 'accepted', reject: 'rejected' },
  accepted: { reject: 'rejected', reopen: 'pending' },
  rejected: {},
};

export const REQUEST_STATES = Object.keys(TRANSITIONS);
export const OPEN_STATES = REQUEST_STATES.filter((state) => TRANSITIONS[state].cancel);

export const isOpen = (state) => OPEN_STATES.includes(state);

const toMs = (instant) => new Date(instant).getTime();
const daysAfter = (instant, days) => new Date(toMs(instant) + days * DAY_MS).toISOString();

export const dueAtFor = (sentAt) => daysAfter(sentAt, DAYS_TO_ANSWER);
export const lastAnswerAt = (dueAt) => daysAfter(dueAt, LATE_ANSWER_DAYS);

/** The state at `now`, whether or not anything has recorded the expiry yet. */
export function stateAt({ state, dueAt }, now) {
  return toMs(now) >= toMs(dueAt) ? (TRANSITIONS[state].expire ?? state) : state;
}

/** The state that `event` leads to at `now`, or null where the event is refused. */
export function nextState(request, event, now) {
  const state = stateAt(request, now);
  if (event === 'expire') return state === request.state ? null : state;
  const tooLate = toMs(now) >= toMs(lastAnswerAt(request.dueAt));
  if (event === 'answer' && (request.answeredAt || tooLate)) return null;
  return TRANSITIONS[state][event] ?? null;
}

export const takesAnswer = (request, now) => nextState(request, 'answer', now) !== null;

/** Whether a second answer, from a form that was opened before the first came, is still taken. */
export const takesCorrection = ({ answer, dueAt }, now) =>
  Boolean(answer) && !answer.corrects && toMs(now) < toMs(lastAnswerAt(dueAt));

export const nextReview = (review, verdict) => REVIEWS[review]?.[verdict] ?? null;

/** Calendar days in Brussels until the due date: 0 on the day itself. */
export const daysLeft = (dueAt, now) => daysBetween(brusselsDate(now), brusselsDate(dueAt));

/** When the first reminder after `now` is due, or null when none is left. */
export function nextReminderAt(sentAt, now) {
  const instants = REMINDER_DAYS.map((days) => daysAfter(sentAt, days));
  return instants.find((instant) => toMs(instant) > toMs(now)) ?? null;
}
