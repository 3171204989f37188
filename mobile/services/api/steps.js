import { api } from './client';

export const steps = {
  next: () => api.get('/next-step'),
  plan: (rule, cursor) => api.get('/action-plan', { params: { grouped: true, rule, cursor } }),
  ofItem: (item, cursor) => api.get('/action-plan', { params: { item, cursor } }),
  skus: (step, cursor) => api.get('/action-plan/skus', { params: { step, cursor } }),
  levelHistory: () => api.getAll('/level-history'),
};
