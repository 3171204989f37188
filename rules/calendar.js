const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const brusselsCalendar = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Brussels',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The date (`YYYY-MM-DD`) in Brussels at an instant: a Date, milliseconds or ISO text. */
export function brusselsDate(instant) {
  const [month, day, year] = brusselsCalendar.format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** Calendar days from one date to another; negative when `to` is earlier. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** An instant (in milliseconds) at about the same time of day, but on `date` in Brussels. */
export function movedTo(date, instant) {
  const daysShort = (at) => daysBetween(brusselsDate(at), date);
  const moved = instant + daysShort(instant) * DAY_MS;
  // Between summer and winter time, whole days can end up to an hour across midnight.
  return moved + daysShort(moved) * HOUR_MS;
}

/** An instant that falls on `date` both in UTC and in Brussels. */
export const instantOn = (date) => `${date}T00:00:00.000Z`;
