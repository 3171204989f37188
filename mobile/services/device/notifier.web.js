// A longer delay overflows and fires at once.
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

const handlers = new Set();
const timers = new Map();
const shown = new Set();

const toPermission = (state = 'denied') => (state === 'default' ? 'undecided' : state);

function show({ id, title, body, target }) {
  const announce = (how) => handlers.forEach((handler) => handler({ title, body, target, ...how }));
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      announce({ opened: true });
    };
    shown.add(notification);
  } catch {
    // Browsers on phones have no such constructor, so the app has to show the message itself.
    return announce({ opened: false, unseen: true });
  }
  announce({ opened: false });
}

function cancel(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function schedule(message) {
  cancel(message.id);
  const wait = message.at - Date.now();
  if (wait <= 0) return show(message);
  timers.set(
    message.id,
    setTimeout(() => schedule(message), Math.min(wait, LONGEST_TIMEOUT_MS)),
  );
}

/** A browser cannot schedule notifications: these are timers, which run while the page is open. */
export const notifier = {
  prepare: async () => {},
  permission: async () => toPermission(window.Notification?.permission),
  requestPermission: async () => toPermission(await window.Notification?.requestPermission()),
  show,
  schedule,
  cancel,
  scheduledIds: async () => [...timers.keys()],

  dismissShown() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },

  listen(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
