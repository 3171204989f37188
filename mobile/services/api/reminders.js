import { api } from './client';

export const reminders = {
  list: () => api.getAll('/reminders'),
  add: (reminder) => api.post('/reminders', reminder),
  change: (id, fields) => api.patch(`/reminders/${id}`, fields),
  remove: (id) => api.delete(`/reminders/${id}`),
};
