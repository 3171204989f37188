import { api } from './client';
import { send } from './transport';

export const accounts = {
  signIn: (credentials) => send({ method: 'post', url: '/auth/login', data: credentials }),
  changeUser: (changes) => api.patch('/me', changes),
  workspaces: () => api.getAll('/workspaces', { workspaceId: null }),
};
