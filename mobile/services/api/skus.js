import { api } from './client';

export const skus = {
  changes: (params, options) => api.get('/skus', { params, ...options }),
  detail: (id, options) => api.get(`/skus/${encodeURIComponent(id)}`, options),
};
