import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { haptics } from '../services/device/haptics';
import { describeReading, indexOf, matchOnDevice, matchOnServer } from '../services/scanning';
import { usePortfolio } from './usePortfolio';

// A pack may carry several codes, and a frame can decode to a wrong one with a valid check digit.
const KEEP_READING_MS = 900;
const MAX_MISSES = 3;

const newScan = () => ({ latched: false, typed: false, misses: new Map(), timer: null });

export const openScannedSku = ({ id }, typed) =>
  router.replace({ pathname: '/sku/[id]', params: { id, scanned: typed ? 'typed' : 'camera' } });

/** The scanner and the SKU take each other's place, so Back leads to where scanning began. */
export const scanNext = (by) => router.replace({ pathname: '/scan', params: { by } });

/**
 * Turns readings into one result a scan. A single match opens its SKU. Otherwise `result.status`
 * is asking, several (with `skus`) or missed (with `read`, and `checked`: server, device or null).
 */
export function useScanner() {
  const portfolio = usePortfolio();
  const skus = portfolio.data?.skus;
  const index = useMemo(() => skus && indexOf(skus), [skus]);
  const [result, setResult] = useState(null);
  // Refs, because one code fires several callbacks before React renders again, and because the
  // browser's camera keeps the callback that it began with.
  const scan = useRef(newScan());
  const latestIndex = useRef(index);
  useEffect(() => void (latestIndex.current = index), [index]);

  function restart() {
    clearTimeout(scan.current.timer);
    scan.current = newScan();
  }
  useEffect(() => restart, []);

  function settle(matches, miss) {
    scan.current.latched = true;
    clearTimeout(scan.current.timer);
    if (matches.length === 0) {
      haptics.failure();
      return setResult({ status: 'missed', ...miss });
    }
    haptics.success();
    if (matches.length === 1) openScannedSku(matches[0], scan.current.typed);
    else setResult({ status: 'several', skus: matches });
  }

  async function askServer(readings) {
    const asking = scan.current;
    asking.latched = true;
    setResult({ status: 'asking' });
    const matches = await matchOnServer(readings);
    if (scan.current !== asking) return;
    const checked = matches ? 'server' : latestIndex.current ? 'device' : null;
    settle(matches ?? [], { read: describeReading(readings[0]), checked });
  }

  function onReading(reading) {
    const current = scan.current;
    if (current.latched) return;
    const matches = matchOnDevice(latestIndex.current, reading);
    if (matches.length > 0) return settle(matches);
    if (current.misses.size < MAX_MISSES) current.misses.set(reading.payload, reading);
    current.timer ??= setTimeout(() => askServer([...current.misses.values()]), KEEP_READING_MS);
  }

  function onTyped(payload) {
    restart();
    scan.current.typed = true;
    const reading = { payload, symbology: 'manual' };
    const matches = matchOnDevice(latestIndex.current, reading);
    return matches.length > 0 ? settle(matches) : askServer([reading]);
  }

  function reset() {
    restart();
    setResult(null);
  }

  return { result, syncedAt: portfolio.dataUpdatedAt, onReading, onTyped, reset };
}
