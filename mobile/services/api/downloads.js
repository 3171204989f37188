import { serverUrl } from '../../config/server';
import { FileError } from '../device/fileError';
import { files } from '../device/files';
import { authorized } from './client';
import { ApiError } from './errors';
import { probeServer } from './transport';

const STALL_MS = 30_000;

async function refusalIn(path, status) {
  const body = await files
    .readText(path)
    .then(JSON.parse)
    .catch(() => null);
  // A reply that isn't the server's own JSON came from something on the way, such as a proxy.
  return typeof body?.code === 'string' ? new ApiError({ ...body, status }) : new ApiError();
}

/** One attempt. A large file may take any time, so only silence counts as a timeout. */
async function transfer(route, path, { headers, signals, onProgress }) {
  const controller = new AbortController();
  const stop = () => controller.abort();
  let stall = setTimeout(stop, STALL_MS);
  const handleProgress = (received) => {
    clearTimeout(stall);
    stall = setTimeout(stop, STALL_MS);
    onProgress?.(received);
  };
  for (const signal of signals) signal.addEventListener('abort', stop);
  if (signals.some((signal) => signal.aborted)) stop();
  try {
    const options = { headers, signal: controller.signal, onProgress: handleProgress };
    return await files.download(serverUrl + route, path, options);
  } catch (error) {
    if (error instanceof FileError) throw error;
    probeServer();
    throw new ApiError();
  } finally {
    clearTimeout(stall);
    for (const signal of signals) signal.removeEventListener('abort', stop);
  }
}

/** Saves a route's reply at `path`. Any of `signals` stops it. The caller removes what is left. */
export const download = (route, path, { workspaceId, ...options }) =>
  authorized(async (headers) => {
    await files.remove(path);
    const status = await transfer(route, path, { ...options, headers });
    if (status !== 200) throw await refusalIn(path, status);
  }, workspaceId);
