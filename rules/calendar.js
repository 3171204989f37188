const DAY_MS = 86_400_000;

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

/** An instant that falls on `date` both in UTC and in Brussels. */
export const instantOn = (date) => `${date}T00:00:00.000Z`;
