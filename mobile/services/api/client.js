import { useSessionStore } from '../../stores/session';
import { ApiError } from './errors';
import { http, send } from './transport';

const BUSY_WAITS_MS = [1000, 2000, 4000, 8000, 15_000, 15_000, 15_000];

let session = null;

/** services/session hands over `{ tokens, onRemoved }` at sign-in, and null at sign-out. */
export function bindSession(next) {
  session?.tokens.close();
  session = next;
}

const activeWorkspace = () => useSessionStore.getState().workspaceId;

http.interceptors.request.use(async (config) => {
  if (!config.tokens) return config;
  config.accessToken = await config.tokens.access(config.rejectedToken);
  config.headers.set('Authorization', `Bearer ${config.accessToken}`);
  return config;
});

// A call that meets a 401 is made once more, with a fresh token.
http.interceptors.response.use((response) => {
  const { accessToken, rejectedToken } = response.config;
  if (response.status !== 401 || !accessToken || rejectedToken) return response;
  return http.request({ ...response.config, rejectedToken: accessToken });
});

/** A POST is safe to repeat when it names its record's `id`, or says that it is `repeatable`. */
const isRepeatable = ({ method, data, repeatable }) =>
  repeatable ?? (method === 'post' ? Boolean(data?.id) : method !== 'get');

/** A write waits out a long change to its workspace, such as an import, for a minute or two. */
async function sendWhenFree(config) {
  for (const wait of isRepeatable(config) ? BUSY_WAITS_MS : []) {
    try {
      return await send(config);
    } catch (error) {
      if (error.code !== 'busy') throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, wait));
  }
  return send(config);
}

async function request(method, url, data, { workspaceId = activeWorkspace(), ...options } = {}) {
  if (!session) throw new ApiError();
  const { tokens, onRemoved } = session;
  const headers = { ...options.headers, ...(workspaceId && { 'X-Workspace-Id': workspaceId }) };
  try {
    const body = await sendWhenFree({ ...options, method, url, data, headers, tokens });
    if (tokens.isClosed()) throw new ApiError();
    return body;
  } catch (error) {
    if (error.code === 'not_a_member' && !tokens.isClosed()) await onRemoved(workspaceId);
    throw error;
  }
}

/**
 * Each gives the reply's body or throws an ApiError. Options are axios's, plus `workspaceId`
 * and `repeatable`.
 */
export const api = {
  get: (url, options) => request('get', url, undefined, options),
  post: (url, data = {}, options) => request('post', url, data, options),
  put: (url, data, options) => request('put', url, data, options),
  patch: (url, data, options) => request('patch', url, data, options),
  delete: (url, options) => request('delete', url, undefined, options),

  /** The items of every page of a list. */
  async getAll(url, { params, workspaceId = activeWorkspace(), ...options } = {}) {
    const items = [];
    let cursor;
    do {
      const page = await api.get(url, { ...options, workspaceId, params: { ...params, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  },
};
