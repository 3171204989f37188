import { api } from './client';

const REPEATABLE = { repeatable: true };

export const notifications = {
  page: (cursor) => api.get('/notifications', { params: { cursor } }),
  markRead: (id) => api.post(`/notifications/${id}/read`, {}, REPEATABLE),
  markAllRead: (upTo) => api.post('/notifications/read', {}, { ...REPEATABLE, params: { upTo } }),
};
