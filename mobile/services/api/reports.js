import { api } from './client';

// The server remakes them after a change, which takes a while for a large portfolio.
const MAKING_MS = 300_000;

export const reports = {
  list: (options) => api.getAll('/reports', { timeout: MAKING_MS, ...options }),
};
