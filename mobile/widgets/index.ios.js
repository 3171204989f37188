import { brusselsDate, daysBetween } from '@packaging-tracker/rules/calendar';
import { nextDeadline } from '@packaging-tracker/rules/deadlines';
import { createLiveActivity, createWidget } from 'expo-widgets';

import { storage } from '../services/device/storage';
import { DeadlineActivity, DeadlineWidget } from './iosLayouts';
import names from './names.json';
import { buildTimeline, waitingProps } from './timeline';

const ACTIVITY_LIFE_MS = 8 * 3_600_000;
const STARTED_KEY = 'live-activity-started';

const widget = createWidget(names.widget, DeadlineWidget);
const activities = createLiveActivity(names.activity, DeadlineActivity);

// Until the first sign-in there are no dates, and a widget with no timeline stays a grey sketch.
widget.getTimeline().then((entries) => entries.length || widget.updateSnapshot(waitingProps()));

function isLastDayBefore(deadlines, now) {
  const today = brusselsDate(now);
  const next = nextDeadline(deadlines, today);
  return next !== null && daysBetween(today, next.date) <= 1;
}

/** Updates what is showing, and never ends it. With `start`, makes sure that one is running. */
async function showActivity(props, { start }) {
  const instances = activities.getInstances();
  // The list includes activities that have ended, so only the clock says whether one still runs.
  const age = Date.now() - (await storage.get(STARTED_KEY));
  await Promise.allSettled(instances.map((instance) => instance.update(props)));
  if (!start || (instances.length > 0 && age < ACTIVITY_LIFE_MS)) return;
  activities.start(props);
  await storage.set(STARTED_KEY, Date.now());
}

// In turns, or two calls at launch would each start an activity.
let lastShown = Promise.resolve();
const showActivityInTurn = (...details) =>
  (lastShown = lastShown.catch(() => {}).then(() => showActivity(...details)));

export async function refreshWidgets(deadlines) {
  const now = Date.now();
  const timeline = buildTimeline(deadlines, now);
  widget.updateTimeline(timeline.map(({ at, props }) => ({ date: new Date(at), props })));
  await showActivityInTurn(timeline[0].props, { start: isLastDayBefore(deadlines, now) });
}

/** Throws if the user has turned live activities off. */
export const startLiveActivity = (deadlines) =>
  showActivityInTurn(buildTimeline(deadlines, Date.now())[0].props, { start: true });
