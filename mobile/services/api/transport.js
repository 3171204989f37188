import { create, isCancel } from 'axios';

import { isSafeAddress, serverUrl, useServerStore } from '../../config/server';
import { i18n } from '../../localization';
import { useConnectionStore } from '../../stores/connection';
import { ApiError, isExplained } from './errors';

const TIMEOUT_MS = 20_000;
const PROBE_MS = 5_000;

export const http = create({ baseURL: serverUrl(), timeout: TIMEOUT_MS });

useServerStore.subscribe(({ url }) => (http.defaults.baseURL = url));

const isJson = ({ data }) => typeof data === 'object' && data !== null;

let probing = false;

/** One failed call may be a slow route, so /health decides whether the server is away. */
async function probeServer() {
  if (probing || !serverUrl()) return;
  probing = true;
  const serverAnswers = await http.get('/health', { timeout: PROBE_MS }).then(isJson, () => false);
  probing = false;
  useConnectionStore.setState({ serverAnswers });
}

http.interceptors.request.use((config) => {
  if (!isSafeAddress(config.baseURL, __DEV__)) {
    throw new ApiError({ message: i18n.t('errors.unsafeServer') });
  }
  config.headers.set('Accept-Language', i18n.language);
  return config;
});

function unreachable() {
  probeServer();
  return new ApiError();
}

/**
 * Sends one request and gives its body. A captive portal or a proxy can answer with any status,
 * so a reply counts as the server's only when it is the JSON that the server sends.
 */
export async function send(config) {
  // A stalled link is noticed long before the timeout, except by calls that set their own.
  const stallCheck = config.timeout === undefined && setTimeout(probeServer, PROBE_MS);
  let response;
  try {
    response = await http.request({ ...config, validateStatus: null });
  } catch (error) {
    throw isExplained(error) || isCancel(error) ? error : unreachable();
  } finally {
    clearTimeout(stallCheck);
  }
  const { status, data } = response;
  const succeeded = status >= 200 && status < 300;
  const ours = succeeded ? status === 204 || isJson(response) : typeof data?.code === 'string';
  if (!ours) throw unreachable();
  useConnectionStore.setState({ serverAnswers: true });
  if (!succeeded) throw new ApiError({ ...data, status });
  return data;
}

/** Whether one of our servers answers at an address that is not yet the app's. */
export const answersAt = (baseURL) =>
  http.get('/health', { baseURL }).then(
    ({ data }) => typeof data?.sandbox === 'boolean',
    () => false,
  );

export const keepProbing = () =>
  setInterval(() => {
    const { hasNetwork, serverAnswers } = useConnectionStore.getState();
    if (hasNetwork && !serverAnswers) probeServer();
  }, PROBE_MS);
