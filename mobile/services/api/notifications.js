import { api } from './client';

export const notifications = {
  page: (cursor) => api.get('/notifications', { params: { cursor } }),
  markRead: (id) => api.post(`/notifications/${id}/read`),
  markAllRead: (upTo) => api.post('/notifications/read', {}, { params: { upTo } }),
};
