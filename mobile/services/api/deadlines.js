import { api } from './client';

export const deadlines = { list: () => api.getAll('/deadlines') };
