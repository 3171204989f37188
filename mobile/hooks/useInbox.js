import { notifications } from '../services/api/notifications';
import { reload, useServerAction, useUserPages } from './useServerData';

const KEY = ['notifications'];

const firstCount = ({ pages }) => pages[0].unreadCount;

export const useInbox = (options) => useUserPages(KEY, notifications.page, options);

export const reloadNotifications = () => reload(KEY);

export const useUnreadCount = () => useInbox({ select: firstCount }).data ?? 0;

export const useMarkRead = () => useServerAction(notifications.markRead, { reloads: [KEY] });

export const useMarkAllRead = () => useServerAction(notifications.markAllRead, { reloads: [KEY] });

export const targetOf = ({ id, readAt, targetType, targetId, workspaceId }) => ({
  targetType,
  targetId,
  workspaceId,
  notificationId: readAt ? null : id,
});
