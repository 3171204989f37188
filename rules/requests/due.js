import { brusselsDate, daysBetween } from '../calendar.js';

/** How many days ahead a member may set the date that they ask for. */
export const DUE_DAYS = { least: 3, usual: 14, most: 90 };

export function isDueDate(dueOn, today) {
  const days = daysBetween(today, dueOn);
  return days >= DUE_DAYS.least && days <= DUE_DAYS.most;
}

/** The last second of a day in Brussels, which is one or two hours ahead of UTC. */
export const endOfDay = (date) =>
  [`${date}T22:59:59.000Z`, `${date}T21:59:59.000Z`].find(
    (instant) => brusselsDate(instant) === date,
  );
