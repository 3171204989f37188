import { api } from './client';

export const assistant = {
  ask: (question) => api.post('/assistant', { question }),
  chatPage: (cursor) => api.get('/assistant/messages', { params: { cursor } }),
  clear: () => api.delete('/assistant/messages'),
  article: (ref) => api.get(`/articles/${encodeURIComponent(ref)}`),
};
