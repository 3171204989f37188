import { api } from './client';

// The server remakes them after a change, which takes a while for a large portfolio.
const MAKING = { timeout: 300_000 };

export const reports = { list: () => api.getAll('/reports', MAKING) };
