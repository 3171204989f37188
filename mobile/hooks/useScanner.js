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
 * Turns readings into one result a scan. A single, certain match opens its SKU. Otherwise
 * `result.status` is asking, choice (with `skus` and `certain`) or missed (with `read`, and
 * `checked`: server, device or null).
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

  function settle({ skus: matches, certain }, miss) {
    scan.current.latched = true;
    clearTimeout(scan.current.timer);
    if (matches.length === 0) {
      haptics.failure();
      return setResult({ status: 'missed', ...miss });
    }
    haptics.success();
    if (certain && matches.length === 1) openScannedSku(matches[0], scan.current.typed);
    else setResult({ status: 'choice', skus: matches, certain });
  }

  async function askServer(readings) {
    const asking = scan.current;
    asking.latched = true;
    setResult({ status: 'asking' });
    const match = await matchOnServer(readings);
    if (scan.current !== asking) return;
    const checked = match ? 'server' : latestIndex.current ? 'device' : null;
    settle(match ?? matchOnDevice(latestIndex.current, readings), {
      read: describeReading(readings[0]),
      checked,
    });
  }

  function onReading(reading) {
    const current = scan.current;
    if (current.latched) return;
    const match = matchOnDevice(latestIndex.current, [reading]);
    if (match.certain) return settle(match);
    if (current.misses.size < MAX_MISSES) current.misses.set(reading.payload, reading);
    current.timer ??= setTimeout(() => askServer([...current.misses.values()]), KEEP_READING_MS);
  }

  function onTyped(payload) {
    restart();
    scan.current.typed = true;
    const reading = { payload, symbology: 'manual' };
    const match = matchOnDevice(latestIndex.current, [reading]);
    return match.certain ? settle(match) : askServer([reading]);
  }

  function reset() {
    restart();
    setResult(null);
  }

  return { result, syncedAt: portfolio.dataUpdatedAt, onReading, onTyped, reset };
}
