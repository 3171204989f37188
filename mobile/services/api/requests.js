import { api } from './client';

const FIRST_PAGE_SIZE = 100;
const LATER_PAGE_SIZE = 500;
const CAMPAIGN_MS = 180_000;

const one = (id) => `/supplier-requests/${encodeURIComponent(id)}`;

export const requests = {
  page: (cursor, options) =>
    api.get('/supplier-requests', {
      params: { cursor, limit: cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE },
      ...options,
    }),
  open: async () =>
    (await api.get('/supplier-requests', { params: { state: 'open', limit: FIRST_PAGE_SIZE } }))
      .items,
  detail: (id) => api.get(one(id)),
  preview: (componentId) =>
    api.get(`/components/${encodeURIComponent(componentId)}/request-preview`),
  send: (body) => api.post('/supplier-requests', body),
  sendBatch: (body) => api.post('/supplier-requests/batch', body),
  sendCampaign: (body) => api.post('/supplier-requests/campaign', body, { timeout: CAMPAIGN_MS }),
  resend: (id) => api.post(`${one(id)}/resend`),
  cancel: ({ id, wholeMail }) => api.post(`${one(id)}/cancel`, {}, { params: { wholeMail } }),
};
