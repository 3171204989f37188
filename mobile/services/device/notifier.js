import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 says "denied" before it has ever asked, and `granted` with notifications switched off.
function toPermission({ status, granted, canAskAgain }) {
  if (granted) return status === 'granted' ? 'granted' : 'denied';
  return canAskAgain ? 'undecided' : 'denied';
}

function toMessage({ request: { content } }, opened) {
  return { title: content.title, body: content.body, target: content.data?.target, opened };
}

function post({ id, title, body, target }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { target }, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

/** The system's local notifications. `push.js` is the interface that the app uses. */
export const notifier = {
  /** Android's prompt needs a channel to exist; on iOS this does nothing. */
  async prepare(channelName) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  show: (message) => post(message),
  schedule: (message) =>
    post(message, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: message.at }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissShown: () => Notifications.dismissAllNotificationsAsync(),

  async scheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  listen(handler) {
    function handleResponse(response) {
      // Left in place, the same tap would be handled again by the next listener.
      Notifications.clearLastNotificationResponse();
      handler(toMessage(response.notification, true));
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((shown) => handler(toMessage(shown, false))),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    // The tap that launched the app came before there was a listener.
    const launch = Notifications.getLastNotificationResponse();
    if (launch) handleResponse(launch);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
