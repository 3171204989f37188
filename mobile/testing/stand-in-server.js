import { http } from '../services/api/transport';

export const refusal = (status, code = 'refused') => ({ status, data: { code, message: code } });

/**
 * Answers the app's HTTP calls from `routes`: `{ 'GET /path': (request) => reply }`. A reply is a
 * body, or `{ status, data }`; throwing is a lost connection. Gives the list of calls made.
 */
export function standInServer(routes) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (route === 'GET /health' && !routes[route]) return { config, status: 200, data: {} };
    const body = config.data && JSON.parse(config.data);
    const request = { route, body, params: config.params, headers: config.headers };
    calls.push(request);
    const reply = await routes[route](request);
    return { config, ...(reply.status ? reply : { status: 200, data: reply }) };
  };
  return calls;
}
