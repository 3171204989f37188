import { brusselsDate } from '@packaging-tracker/rules/calendar';

const HOUR_MS = 3_600_000;

/** The only source of time. `set` moves it, and it then runs on: the sandbox and tests use that. */
export function createClock() {
  let offset = 0;
  let known = { hour: null };
  const now = () => new Date(Date.now() + offset);
  return {
    now,
    /** The instant `ms` from now, as it is stored: ISO 8601 in UTC. */
    instant: (ms = 0) => new Date(Date.now() + offset + ms).toISOString(),
    /** The date in Brussels, which can change only on the hour. */
    today() {
      const hour = Math.floor(now() / HOUR_MS);
      if (hour !== known.hour) known = { hour, date: brusselsDate(hour * HOUR_MS) };
      return known.date;
    },
    set(instant) {
      offset = new Date(instant) - Date.now();
    },
  };
}
