import { secrets } from '../device/secrets';
import { ApiError } from './errors';
import { send } from './transport';

const CREDENTIAL = 'credential';
const TO_REVOKE = 'to-revoke';

/**
 * One signed-in period. Its access token lives in memory only. A reply that arrives after `close`
 * belongs to an old session and changes nothing.
 */
export function openTokens({ userId, accessToken = null, onRefused }) {
  let closed = false;
  let renewal = null;

  async function renew() {
    // A keychain that is locked throws here, which is a failed call and not a sign-out.
    const stored = await secrets.get(CREDENTIAL);
    if (stored?.userId !== userId) throw new ApiError({ status: 401 });
    const data = { refreshToken: stored.refreshToken };
    const fresh = await send({ method: 'post', url: '/auth/refresh', data });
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
  secrets.set(CREDENTIAL, { userId, refreshToken });

export const forgetAllTokens = () => Promise.all([CREDENTIAL, TO_REVOKE].map(secrets.remove));

const awaitingRevocation = async () => (await secrets.get(TO_REVOKE)) ?? [];

/** Takes the user's refresh token out of use, and keeps it only until the server has revoked it. */
export async function retireRefreshToken(userId) {
  const stored = await secrets.get(CREDENTIAL);
  if (stored?.userId !== userId) return;
  await secrets.set(TO_REVOKE, [...(await awaitingRevocation()), stored.refreshToken]);
  await secrets.remove(CREDENTIAL);
}

export async function revokeRetiredTokens() {
  try {
    for (const refreshToken of await awaitingRevocation()) {
      await send({ method: 'post', url: '/auth/logout', data: { refreshToken } });
      const rest = (await awaitingRevocation()).filter((token) => token !== refreshToken);
      await (rest.length ? secrets.set(TO_REVOKE, rest) : secrets.remove(TO_REVOKE));
    }
  } catch {
    // They stay listed, and are tried again when the network returns or the app next starts.
  }
}
