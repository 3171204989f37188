import { api } from './client';

export const reports = { list: () => api.getAll('/reports') };
