import { api } from './client';

const one = (id) => `/suppliers/${encodeURIComponent(id)}`;

export const suppliers = {
  list: () => api.getAll('/suppliers'),
  detail: (id) => api.get(one(id)),
  owed: (id) => api.get(`${one(id)}/owed`),
};

export const OVERVIEW_ROUTE = '/suppliers/overview';
