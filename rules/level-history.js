// A history is the items of `GET /level-history`: `{ date, level }` for each day on which the level
// changed, oldest first. The level is null while a workspace has no SKUs.
import { addDays, daysBetween } from './calendar.js';

export const PROGRESS_DAYS = 30;

/** The levels that a chart marks: its ends, and where the bands meet. */
export const CHART_TICKS = [0, 50, 80, 100];

/** The history of the last `days` days, starting with the level that stood when they began. */
function historyOver(history, today, days = Infinity) {
  const past = history.filter(({ date }) => date <= today);
  const before = past.findLastIndex(({ date }) => daysBetween(date, today) >= days);
  const window =
    before === -1
      ? past
      : [{ ...past[before], date: addDays(today, -days) }, ...past.slice(before + 1)];
  const firstRated = window.findIndex(({ level }) => level !== null);
  return firstRated === -1 ? [] : window.slice(firstRated);
}

/** How far the level has moved, as `{ points, since }`; null with no earlier day to compare with. */
export function levelProgress(history, today) {
  const entries = historyOver(history, today, PROGRESS_DAYS);
  const [first, last] = [entries[0], entries.at(-1)];
  if (!first || first.date === today || last.level === null) return null;
  return { points: last.level - first.level, since: first.date };
}

/**
 * What the app and the baseline report draw, or null with nothing to draw. A level holds until the
 * next, so each is a span, whose `start` and `width` are shares of the chart's width.
 */
export function levelChart(history, today, days) {
  const entries = historyOver(history, today, days);
  if (entries.length === 0) return null;
  const from = entries[0].date;
  const end = addDays(today, 1);
  const share = (one, other) => daysBetween(one, other) / daysBetween(from, end);
  const spans = entries
    .map(({ date, level }, index) => ({
      level,
      start: share(from, date),
      width: share(date, entries[index + 1]?.date ?? end),
    }))
    .filter(({ level }) => level !== null);
  return { from, to: today, current: entries.at(-1).level, spans };
}

/** The chart in a sentence. `t` looks up `MESSAGES`; `percent` takes a level. */
export function describeLevelChart({ from, to, current, spans }, { t, date, percent }) {
  const levels = spans.map(({ level }) => level);
  return t('levelHistory.summary', {
    from: percent(levels[0]),
    fromDate: date(from),
    to: current === null ? '—' : percent(current),
    toDate: date(to),
    lowest: percent(Math.min(...levels)),
    highest: percent(Math.max(...levels)),
  });
}
