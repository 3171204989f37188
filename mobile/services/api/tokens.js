import { serverUrl } from '../../config/server';
import { secrets } from '../device/secrets';
import { ApiError } from './errors';
import { http, send } from './transport';

const CREDENTIAL = 'credential';
const TO_REVOKE = 'to-revoke';

async function refreshTokenOf(userId) {
  const { server = serverUrl(), ...stored } = (await secrets.get(CREDENTIAL)) ?? {};
  return server === serverUrl() && stored.userId === userId ? stored.refreshToken : null;
}

/**
 * One signed-in period. Its access token lives in memory only. A reply that arrives after `close`
 * belongs to an old session and changes nothing.
 */
export function openTokens({ userId, accessToken = null, onRefused }) {
  let closed = false;
  let renewal = null;

  async function renew() {
    // A keychain that is locked throws here, which is a failed call and not a sign-out.
    const refreshToken = await refreshTokenOf(userId);
    if (!refreshToken) throw new ApiError({ status: 401 });
    const fresh = await send({ method: 'post', url: '/auth/refresh', data: { refreshToken } });
    if (closed || !fresh.refreshToken) throw new ApiError();
    await saveRefreshToken(userId, fresh.refreshToken);
    accessToken = fresh.accessToken;
    return accessToken;
  }

  return {
    isClosed: () => closed,
    close() {
      closed = true;
    },
    /** A usable access token, other than the `rejected` one. All callers share one refresh. */
    async access(rejected) {
      if (closed) throw new ApiError();
      if (accessToken && accessToken !== rejected) return accessToken;
      renewal ??= secrets
        .exclusively(renew)
        .catch(async (error) => {
          if (error.status === 401 && !closed) await onRefused();
          // Whatever else went wrong, the caller's own request was never judged.
          throw new ApiError();
        })
        .finally(() => {
          renewal = null;
        });
      return renewal;
    },
  };
}

export const saveRefreshToken = (userId, refreshToken) =>
  secrets.set(CREDENTIAL, { server: serverUrl(), userId, refreshToken });

export const forgetAllTokens = () => Promise.all([CREDENTIAL, TO_REVOKE].map(secrets.remove));

/** Each is `{ server, refreshToken }`. Release 1.0 stored the token alone, for its one server. */
async function awaitingRevocation() {
  const stored = (await secrets.get(TO_REVOKE)) ?? [];
  return stored.map((each) => (each.server ? each : { server: serverUrl(), refreshToken: each }));
}

const saveAwaiting = (tokens) =>
  tokens.length > 0 ? secrets.set(TO_REVOKE, tokens) : secrets.remove(TO_REVOKE);

/** Call it before the server changes, so that the next one is never sent this one's tokens. */
export async function setTokensAside() {
  await saveAwaiting(await awaitingRevocation());
  await secrets.remove(CREDENTIAL);
}

/** Takes the user's refresh token out of use, and keeps it only until the server has revoked it. */
export async function retireRefreshToken(userId) {
  const refreshToken = await refreshTokenOf(userId);
  if (!refreshToken) return;
  await saveAwaiting([...(await awaitingRevocation()), { server: serverUrl(), refreshToken }]);
  await secrets.remove(CREDENTIAL);
}

async function revoke({ server, refreshToken }) {
  const { status } = await http.post('/auth/logout', { refreshToken }, { baseURL: server });
  // A captive portal's page is a success too.
  if (status !== 204) return;
  const waiting = await awaitingRevocation();
  await saveAwaiting(waiting.filter((each) => each.refreshToken !== refreshToken));
}

/** One that fails stays listed, and is tried again when the network returns or the app starts. */
export async function revokeRetiredTokens() {
  const waiting = await awaitingRevocation().catch(() => []);
  for (const token of waiting) await revoke(token).catch(() => {});
}
