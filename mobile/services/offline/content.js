import { randomUUID } from 'expo-crypto';

import { downloadRoutes } from '../api/documents';
import { download } from '../api/downloads';
import { ApiError } from '../api/errors';
import { FileError } from '../device/fileError';
import { files } from '../device/files';
import { contentPath, makeRoom, noteOpened } from './space';

export const hasFile = (cache, { fileKey }) => files.exists(contentPath(cache, fileKey));

/** Gives `work` a temporary name to download to, and removes it whatever happens. */
export async function withTemporaryFile(cache, work) {
  await cache.ready;
  const path = `${cache.folder}/partial/${randomUUID()}`;
  try {
    return await work(path);
  } finally {
    await files.remove(path);
  }
}

export const downloadTo = ({ workspaceId, signal: wiped }, path, route, { signal, ...options }) =>
  download(route, path, { ...options, workspaceId, signals: [wiped, signal] });

async function store(cache, { fileKey, bytes }, options) {
  await makeRoom(cache, bytes);
  await withTemporaryFile(cache, async (path) => {
    await downloadTo(cache, path, downloadRoutes.file(fileKey), options);
    // A file's key is its SHA-256.
    if ((await files.sha256(path)) !== fileKey) throw new FileError('damaged');
    await cache.write(() => files.move(path, contentPath(cache, fileKey)));
  });
  cache.store.setState(({ arrivals }) => ({ arrivals: arrivals + 1 }));
}

function startDownload(cache, file) {
  const job = { controller: new AbortController(), callers: new Set() };
  const onProgress = (received) => job.callers.forEach((caller) => caller.onProgress?.(received));
  job.done = store(cache, file, { signal: job.controller.signal, onProgress }).finally(() => {
    if (cache.downloads.get(file.fileKey) === job) cache.downloads.delete(file.fileKey);
  });
  cache.downloads.set(file.fileKey, job);
  return job;
}

/** Callers share one download, which stops when the last of them has lost interest. */
function joinDownload(cache, file, caller) {
  const running = cache.downloads.get(file.fileKey);
  const job = running && !running.controller.signal.aborted ? running : startDownload(cache, file);
  job.callers.add(caller);
  return new Promise((resolve, reject) => {
    const leave = () => {
      job.callers.delete(caller);
      if (job.callers.size === 0) job.controller.abort();
      reject(new ApiError());
    };
    caller.signal?.addEventListener('abort', leave);
    job.done
      .then(resolve, reject)
      .finally(() => caller.signal?.removeEventListener('abort', leave));
  });
}

/** The path of a file whose SHA-256 has been checked. One on the device needs no request. */
export async function fetchFile(cache, file, { signal, onProgress } = {}) {
  if (!(await hasFile(cache, file))) {
    if (signal?.aborted) throw new ApiError();
    await joinDownload(cache, file, { signal, onProgress });
  }
  return contentPath(cache, file.fileKey);
}

/** The same, for a file that a person asked for: it then stays as an opened file. */
export async function obtainFile(cache, file, options) {
  await cache.ready;
  const path = await fetchFile(cache, file, options);
  const bytes = file.bytes || (await files.size(path));
  noteOpened(cache, file.fileKey, bytes).catch(() => {});
  return path;
}
