import { api } from './client';

export const steps = {
  next: () => api.get('/next-step'),
  plan: (rule, cursor) => api.get('/action-plan', { params: { rule, cursor } }),
  skus: (step, cursor) => api.get('/action-plan/skus', { params: { step, cursor } }),
};
