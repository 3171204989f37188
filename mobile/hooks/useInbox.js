import { notifications } from '../services/api/notifications';
import { keys } from '../services/keys';
import { reload, useServerAction, useUserPages } from './useServerData';

const firstCount = ({ pages }) => pages[0].unreadCount;

export const useInbox = (options) => useUserPages(keys.notifications, notifications.page, options);

export const reloadNotifications = () => reload(keys.notifications);

export const useUnreadCount = () => useInbox({ select: firstCount }).data ?? 0;

export const useMarkRead = () =>
  useServerAction(notifications.markRead, { reloads: [keys.notifications] });

export const useMarkAllRead = () =>
  useServerAction(notifications.markAllRead, { reloads: [keys.notifications] });

export const targetOf = ({ id, readAt, targetType, targetId, workspaceId }) => ({
  targetType,
  targetId,
  workspaceId,
  notificationId: readAt ? null : id,
});
