import { files } from '../device/files';
import { api } from './client';
import { http } from './transport';

const STALL_MS = 30_000;

/** One attempt. A large file may take any time, so only silence counts as a timeout. */
async function transfer(url, path, { headers, signals, onProgress, firstByteMs = STALL_MS }) {
  const controller = new AbortController();
  const stop = () => controller.abort();
  let stall = setTimeout(stop, firstByteMs);
  const handleProgress = (received) => {
    clearTimeout(stall);
    stall = setTimeout(stop, STALL_MS);
    onProgress?.(received);
  };
  for (const signal of signals) signal.addEventListener('abort', stop);
  if (signals.some((signal) => signal.aborted)) stop();
  try {
    const options = { headers, signal: controller.signal, onProgress: handleProgress };
    return await files.download(url, path, options);
  } finally {
    clearTimeout(stall);
    for (const signal of signals) signal.removeEventListener('abort', stop);
  }
}

/** An axios adapter that puts the body in a file. Only a refusal's is read back. */
const savingAt = (path, options) => async (config) => {
  await files.remove(path);
  const headers = config.headers.toJSON();
  const status = await transfer(http.getUri(config), path, { ...options, headers });
  if (status === 200) return { config, status, data: {} };
  if (status < 400) throw new Error(`A download ended with status ${status}`);
  return { config, status, data: await files.readText(path) };
};

/** Saves a route's reply at `path`. Any of `signals` stops it. The caller removes what is left. */
export const download = (route, path, { workspaceId, ...options }) =>
  api.get(route, { workspaceId, timeout: 0, adapter: savingAt(path, options) });
