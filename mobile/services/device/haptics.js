import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device with no motor, or a browser that forbids it, simply stays still.
const buzz = (type) => () => notificationAsync(type).catch(() => {});

export const haptics = {
  success: buzz(NotificationFeedbackType.Success),
  failure: buzz(NotificationFeedbackType.Error),
};
