// Stands in for expo-notifications, with the habits of its iOS and Android sources.
const { Platform } = require('react-native');

const IOS_MOST_PENDING = 64;
const android = Platform.OS === 'android';

const blank = () => ({
  answer: null,
  willAllow: true,
  switchedOff: false,
  channels: new Set(),
  pending: new Map(),
  shown: [],
  lastResponse: null,
});
const listeners = { received: new Set(), response: new Set() };
let presenter;

const listen = (kind) => (listener) => {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
};

async function deliver(request) {
  if (system.answer !== true) return;
  listeners.received.forEach((listener) => listener({ request }));
  if ((await presenter?.handleNotification({ request }))?.shouldShowBanner)
    system.shown.push(request);
}

/** The phone's side: what it holds, and what its user does. */
const system = {
  ...blank(),
  reset: () => Object.assign(system, blank()),
  async ring(identifier) {
    const request = system.pending.get(identifier);
    system.pending.delete(identifier);
    await deliver(request);
  },
  tap(request) {
    system.lastResponse = { notification: { request } };
    listeners.response.forEach((listener) => listener(system.lastResponse));
  },
};

async function getPermissionsAsync() {
  const unasked = android ? 'denied' : 'undetermined';
  if (system.switchedOff) return { status: 'denied', granted: android, canAskAgain: android };
  return {
    status: { true: 'granted', false: 'denied' }[system.answer] ?? unasked,
    granted: system.answer === true,
    canAskAgain: system.answer !== false,
  };
}

module.exports = {
  system,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler) => (presenter = handler),
  setNotificationChannelAsync: async (id) => android && system.channels.add(id),
  getPermissionsAsync,
  async requestPermissionsAsync() {
    if (!android || system.channels.size > 0) system.answer ??= system.willAllow;
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync(request) {
    const { identifier, trigger } = request;
    if (trigger.type !== 'date') return deliver(request);
    if (!android && Math.floor(trigger.date / 1000) * 1000 <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    const full = !android && system.pending.size >= IOS_MOST_PENDING;
    if (!full || system.pending.has(identifier)) system.pending.set(identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => system.pending.delete(identifier),
  dismissAllNotificationsAsync: async () => (system.shown = []),
  addNotificationReceivedListener: listen('received'),
  addNotificationResponseReceivedListener: listen('response'),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => (system.lastResponse = null),
};
