import { api } from './client';

export const suppliers = {
  list: () => api.getAll('/suppliers'),
  owed: (id) => api.get(`/suppliers/${encodeURIComponent(id)}/owed`),
};
