import { addDays, brusselsDate } from '@packaging-tracker/rules/calendar';
import { deadlinesFrom, nextDeadline } from '@packaging-tracker/rules/deadlines';
import { localeOf } from '@packaging-tracker/rules/languages';

import { i18n } from '../localization';
import { formatsFor } from '../localization/formats';
import { themes } from '../styles/theme';

const colorsOf = ({ gradients, colors }) => ({ fill: gradients.hero[0], text: colors.onHero });

/** The instant at which a day ends in Brussels, in summer or in winter time. */
const endOfDay = (date) =>
  ['22', '23']
    .map((hour) => Date.parse(`${date}T${hour}:00Z`))
    .find((at) => brusselsDate(at) > date);

// iOS keeps props in a property list, which cannot hold null.
function propsFor(deadline) {
  const t = i18n.getFixedT(null, 'widgets');
  const common = {
    heading: t('heading'),
    light: colorsOf(themes.light),
    dark: colorsOf(themes.dark),
  };
  if (!deadline) {
    return { ...common, qualifiedDate: '—', shortDate: '—', title: t('none'), summary: t('none') };
  }
  const { title, conditional } = deadline;
  const date = formatsFor().day(deadline.date);
  const qualifiedDate = conditional ? t('deadlines:earliest', { date }) : date;
  const shortDate = new Date(deadline.date).toLocaleDateString(localeOf(i18n.language), {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const summary = t('summary', { date: qualifiedDate, title });
  return { ...common, qualifiedDate, shortDate, title, summary };
}

/**
 * What a widget shows from `now` on, as `[{ at, props }]`. A widget runs without the app, so every
 * later date is written ahead, and takes over when the one before it has passed.
 */
export function buildTimeline(deadlines, now) {
  const today = brusselsDate(now);
  const dates = new Set(deadlinesFrom(deadlines, today).map(({ date }) => date));
  return [
    { at: now, props: propsFor(nextDeadline(deadlines, today)) },
    ...[...dates].map((date) => ({
      at: endOfDay(date),
      props: propsFor(nextDeadline(deadlines, addDays(date, 1))),
    })),
  ];
}

export const propsAt = (timeline, now) =>
  (timeline.findLast(({ at }) => at <= now) ?? timeline[0]).props;

/** Before the app has had a list of deadlines. */
export const waitingProps = () => {
  const title = i18n.t('widgets:waiting');
  return { ...propsFor(null), title, summary: title };
};
