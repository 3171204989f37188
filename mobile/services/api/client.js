import { i18n } from '../../localization';
import { useSessionStore } from '../../stores/session';
import { ApiError } from './errors';
import { send } from './transport';

let session = null;

/** services/session hands over `{ tokens, onRemoved }` at sign-in, and null at sign-out. */
export function bindSession(next) {
  session?.tokens.close();
  session = next;
}

const activeWorkspace = () => useSessionStore.getState().workspaceId;

/**
 * Runs `call(headers)` as the signed-in user, and once more with a fresh token if it throws an
 * error whose `status` is 401. Downloads, which don't go through axios, use this directly.
 */
export async function authorized(call, workspaceId = activeWorkspace()) {
  if (!session) throw new ApiError();
  const { tokens, onRemoved } = session;
  const attempt = (token) =>
    call({
      Authorization: `Bearer ${token}`,
      'Accept-Language': i18n.language,
      ...(workspaceId && { 'X-Workspace-Id': workspaceId }),
    });

  try {
    const token = await tokens.access();
    const result = await attempt(token).catch(async (error) => {
      if (error.status !== 401) throw error;
      return attempt(await tokens.access(token));
    });
    if (tokens.isClosed()) throw new ApiError();
    return result;
  } catch (error) {
    if (error.code === 'not_a_member' && !tokens.isClosed()) await onRemoved(workspaceId);
    throw error;
  }
}

const request = (method, url, data, { workspaceId, headers, ...options } = {}) =>
  authorized(
    (identity) => send({ ...options, method, url, data, headers: { ...headers, ...identity } }),
    workspaceId,
  );

/** Each gives the reply's body or throws an ApiError. Options are axios's, plus `workspaceId`. */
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
