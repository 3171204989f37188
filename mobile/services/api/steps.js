import { api } from './client';

export const steps = {
  next: () => api.get('/next-step'),
  plan: (cursor) => api.get('/action-plan', { params: { cursor } }),
  skus: (step, cursor) => api.get('/action-plan/skus', { params: { step, cursor } }),
};
