import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { files } from '../services/device/files';
import { activeCache } from '../services/offline/cache';
import { hasFile, obtainFile } from '../services/offline/content';
import { rememberPage } from '../services/offline/space';
import { useOnline } from './useOnline';

export { answerFileOf, shareAnswerFile } from '../services/share/answerFiles';
export { shareFile } from '../services/share/deliver';

/** Shows any file of the server's in the viewer. Its key is its SHA-256. */
export const openFile = ({ fileKey, bytes, mime, fileName, title = fileName }) =>
  router.push({ pathname: '/viewer', params: { file: fileKey, bytes, mime, fileName, title } });

export const openAnswerFile = (requestId, { fileKey }) =>
  router.push({ pathname: '/viewer', params: { request: requestId, file: fileKey } });

/** A screen keeps the cache that it began with, also while it is leaving after a sign-out. */
export const useCache = () => useState(activeCache)[0];

export function useOnDevice(fileKey) {
  const cache = useCache();
  const arrivals = useStore(cache.store, (state) => state.arrivals);
  const [found, setFound] = useState(null);
  useEffect(() => {
    let current = true;
    hasFile(cache, { fileKey }).then((has) => current && setFound(has ? fileKey : null));
    return () => void (current = false);
  }, [cache, fileKey, arrivals]);
  return found === fileKey;
}

/**
 * A file on the device, fetched first if need be: `{ path, uri }` once it is there, and until then
 * `received` bytes or an `error`. A failure is tried again when the connection returns.
 */
export function useLocalFile({ fileKey, bytes }) {
  const cache = useCache();
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState({});
  const current = state.fileKey === fileKey && state.attempt === attempt ? state : {};
  const retry = () => setAttempt(attempt + 1);
  if (online && current.error && current.failedOffline) retry();
  else if (!online && current.error && !current.failedOffline) {
    setState({ ...state, failedOffline: true });
  }

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (facts) => signal.aborted || setState({ fileKey, attempt, ...facts });
    const onProgress = (received) => report({ received });
    const opening = obtainFile(cache, { fileKey, bytes }, { signal, onProgress }).then(
      async (path) => ({ path, ...(await files.open(path)) }),
    );
    opening.then(report, (error) => report({ error }));
    return () => {
      controller.abort();
      opening.then(({ release }) => release()).catch(() => {});
    };
  }, [cache, fileKey, bytes, attempt]);

  const { path, uri, received = 0, error } = current;
  return { path, uri, received, error, retry };
}

/** The page that a PDF is at. It starts where the reader last left the same file. */
export function useRememberedPage(fileKey) {
  const cache = useCache();
  const [page, setPage] = useState(() => cache.store.getState().opened[fileKey]?.page ?? 1);
  const handlePage = (reached) => {
    setPage(reached);
    rememberPage(cache, fileKey, reached);
  };
  return [page, handlePage];
}
