import { api } from './client';

const PAGE_SIZE = 100;

const one = (id) => `/supplier-requests/${encodeURIComponent(id)}`;

export const requests = {
  page: (params) => api.get('/supplier-requests', { params: { limit: PAGE_SIZE, ...params } }),
  all: () => api.getAll('/supplier-requests', { params: { limit: 500 } }),
  detail: (id) => api.get(one(id)),
  preview: (componentId) =>
    api.get(`/components/${encodeURIComponent(componentId)}/request-preview`),
  send: (body) => api.post('/supplier-requests', body),
  sendBatch: (body) => api.post('/supplier-requests/batch', body),
  cancel: ({ id, wholeMail }) => api.post(`${one(id)}/cancel`, {}, { params: { wholeMail } }),
};
