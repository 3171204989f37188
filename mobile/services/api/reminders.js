import { api } from './client';

export const reminders = {
  list: () => api.getAll('/reminders'),
  save: ({ id, ...fields }) =>
    id ? api.patch(`/reminders/${id}`, fields) : api.post('/reminders', fields),
  remove: (id) => api.delete(`/reminders/${id}`),
};
