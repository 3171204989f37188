import { api } from './client';

export const packs = {
  page: (cursor) => api.get('/packs', { params: { cursor } }),
  detail: (id, options) => api.get(`/packs/${encodeURIComponent(id)}`, options),
  fileRoute: (id) => `/packs/${encodeURIComponent(id)}/file`,
};

export const links = {
  list: (options) => api.getAll('/links', options),
};
