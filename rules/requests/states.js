import { brusselsDate, daysBetween } from '../calendar.js';
import { DUE_DAYS } from './due.js';

const DAY_MS = 86_400_000;

const LATE_ANSWER_DAYS = 30;
// For a request with the usual time to answer. They scale with any other.
const REMINDER_DAYS = [7, 12];

/** state → event → next state. An event that a row lacks is refused in that state. */
const TRANSITIONS = {
  sent: {
    open: 'opened',
    answer: 'answered',
    supply: 'answered',
    cancel: 'cancelled',
    expire: 'expired',
  },
  opened: { answer: 'answered', supply: 'answered', cancel: 'cancelled', expire: 'expired' },
  // Its fields came another way, but a supplier who had the form open is still heard.
  answered: { answer: 'answered' },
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

export const dueAtFor = (sentAt) => daysAfter(sentAt, DUE_DAYS.usual);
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

/** Whether the supplier's page asks for it. */
export const takesAnswer = (request, now) =>
  request.state !== 'answered' && nextState(request, 'answer', now) !== null;

/** Whether an answer is still taken from a form that was opened before the request was answered. */
export const takesCorrection = ({ state, answer, dueAt }, now) =>
  (answer ? !answer.corrects : state === 'answered') && toMs(now) < toMs(lastAnswerAt(dueAt));

export const nextReview = (review, verdict) => REVIEWS[review]?.[verdict] ?? null;

/** Calendar days in Brussels until the due date: 0 on the day itself. */
export const daysLeft = (dueAt, now) => daysBetween(brusselsDate(now), brusselsDate(dueAt));

/** When the first reminder after `now` is due, or null when none is left. */
export function nextReminderAt({ sentAt, dueAt }, now) {
  const scale = (toMs(dueAt) - toMs(sentAt)) / DAY_MS / DUE_DAYS.usual;
  const instants = REMINDER_DAYS.map((days) => daysAfter(sentAt, days * scale));
  return instants.find((instant) => toMs(instant) > toMs(now)) ?? null;
}
