import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a test password';

/** One real HTTP call, as `{ status, headers, body }`. The body is parsed JSON, text or a Buffer. */
export async function call(url, method, path, { body, headers = {} } = {}) {
  const json = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
  const response = await fetch(url + path, {
    method,
    redirect: 'manual',
    headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
    body: json ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const type = response.headers.has('content-disposition')
    ? ''
    : (response.headers.get('content-type') ?? '');
  const read = type.includes('json')
    ? JSON.parse
    : type.startsWith('text/')
      ? String
      : (raw) => raw;
  return { status: response.status, headers: response.headers, body: read(bytes) };
}

/** `get`, `post`, `put`, `patch` and `delete` over `send(method, path, options)`. */
export function verbs(send) {
  const withBody = (method) => (path, body, headers) => send(method, path, { body, headers });
  const without = (method) => (path, headers) => send(method, path, { headers });
  return {
    get: without('GET'),
    delete: without('DELETE'),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
  };
}

/** A user signed in through the real route. Like the app, it refreshes once on a 401. */
export async function signedIn(
  url,
  { email, workspaceId, password = PASSWORD, deviceId = randomUUID() },
) {
  const login = await call(url, 'POST', '/auth/login', { body: { email, password, deviceId } });
  if (login.status !== 200)
    throw new Error(`Signing in gave ${login.status}: ${login.body.message}`);
  const client = { ...login.body, url, email, password, workspaceId };
  client.headers = () => ({
    authorization: `Bearer ${client.accessToken}`,
    ...(workspaceId && { 'x-workspace-id': workspaceId }),
  });
  async function send(method, path, { body, headers }) {
    const attempt = () =>
      call(client.url, method, path, { body, headers: { ...client.headers(), ...headers } });
    const response = await attempt();
    if (response.status !== 401) return response;
    const refreshed = await call(client.url, 'POST', '/auth/refresh', {
      body: { refreshToken: client.refreshToken },
    });
    if (refreshed.status !== 200) return response;
    Object.assign(client, refreshed.body);
    return attempt();
  }
  /** The items of every page of a list. */
  client.all = async (path) => {
    const items = [];
    let cursor = '';
    do {
      const { body } = await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
      items.push(...body.items);
      cursor = body.nextCursor;
    } while (cursor);
    return items;
  };
  return Object.assign(client, verbs(send));
}
