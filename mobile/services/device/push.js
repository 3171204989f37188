import { i18n } from '../../localization';
import { notifier } from './notifier';

// iOS silently drops whatever an app schedules beyond this.
const MOST_SCHEDULED = 64;
// iOS rounds a date down to the second, and refuses one that is then no longer ahead.
const SHORTEST_WAIT_MS = 1500;

const prepare = () => notifier.prepare(i18n.t('notifications:title'));

async function replaceSchedule(messages) {
  const isAhead = ({ at }) => at > Date.now() + SHORTEST_WAIT_MS;
  const allowed = (await notifier.permission()) === 'granted';
  const soonest = messages
    .filter((message) => allowed && isAhead(message))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);
  // Android may ring late, so one that is due and still waiting is left to ring.
  const kept = new Set([...soonest, ...messages.filter((m) => !isAhead(m))].map(({ id }) => id));

  for (const id of await notifier.scheduledIds()) if (!kept.has(id)) await notifier.cancel(id);
  await prepare();
  for (const message of soonest) if (isAhead(message)) await notifier.schedule(message);
}

let lastReplacement = Promise.resolve();

/**
 * The app's interface to push, in its local version: with no vendor, the app emits the messages
 * itself. A message is `{ id, title, body, target }`. A vendor would plug in at `register`.
 */
export const push = {
  /** Asks for permission if need be. Gives 'granted', 'denied' or 'undecided'. */
  async register() {
    await prepare();
    return notifier.requestPermission();
  },

  permission: notifier.permission,

  /** Calls `handler` when a message arrives, and with `opened` when it is tapped. Gives a stop. */
  onMessage: notifier.listen,

  emit: notifier.show,

  /** Makes `messages`, each with its time `at`, the only ones scheduled. Calls take turns. */
  schedule(messages) {
    lastReplacement = lastReplacement.catch(() => {}).then(() => replaceSchedule(messages));
    return lastReplacement;
  },

  async clear() {
    await push.schedule([]);
    await notifier.dismissShown();
  },
};
