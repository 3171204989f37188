import { MAX_SIZED_SKUS } from '@packaging-tracker/rules/documents/limits';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { documents } from '../services/api/documents';
import { files } from '../services/device/files';
import { sharing } from '../services/device/sharing';
import { coveredBy, withChoice, withoutChoice } from '../services/offline/choices';
import { keepInStep, release } from '../services/offline/keeper';
import { clearOpened, openedSpace } from '../services/offline/space';
import { confirm } from '../stores/confirm';
import { toast } from '../stores/toast';
import { useCache } from './useFiles';
import { useFormat } from './useFormat';
import { useToday } from './useNextStep';
import { useOnline } from './useOnline';
import { usePortfolio } from './usePortfolio';
import { messageOf } from './useServerData';

export const useCacheState = (select) => useStore(useCache().store, select);

/** The revision at which all of a SKU is on the device, if it is. */
export function useHeldRevision(id) {
  const { store, holdings } = useCache();
  return useStore(store, () => holdings.revisionOf(id));
}

export const useChoices = () => useCacheState((state) => state.choices);

/** Keeps what the user chose on the device: now, after every sync, and when the network is back. */
export function useOfflineKeeper() {
  const cache = useCache();
  const choices = useChoices();
  const online = useOnline();
  const today = useToday();
  const { data, dataUpdatedAt: syncedAt } = usePortfolio({ enabled: false });
  const entries = data?.entries;
  const stopping = useRef(null);
  const idle = useRef(false);

  const wanted = useMemo(() => {
    const skus = entries && choices.flatMap((choice) => coveredBy(choice, entries, today));
    return skus && new Map(skus.map((sku) => [sku.id, sku]));
  }, [choices, entries, today]);

  // A sync lets the downloads under way finish, but a change of mind stops them.
  useEffect(() => {
    const controller = (stopping.current = new AbortController());
    return () => controller.abort();
  }, [choices]);

  const loaded = useCacheState((state) => state.loaded);
  useEffect(() => {
    if (!loaded || !wanted || (idle.current && wanted.size === 0)) return;
    let outdated = false;
    const { signal } = stopping.current;
    idle.current = false;
    keepInStep(cache, { wanted, online, signal, isOutdated: () => outdated }).then(() => {
      if (!outdated) idle.current = wanted.size === 0;
    });
    return () => void (outdated = true);
    // Each sync is also the moment to try again what failed.
  }, [cache, loaded, wanted, syncedAt, online]);
}

/** A file that SKUs in different batches share counts twice, so the size errs on the high side. */
async function sizeOf({ type }, skus) {
  if (type === 'workspace') return documents.offlineSize();
  const total = { skuCount: 0, fileCount: 0, bytes: 0 };
  for (let start = 0; start < skus.length; start += MAX_SIZED_SKUS) {
    const ids = skus.slice(start, start + MAX_SIZED_SKUS).map(({ id }) => id);
    const size = await documents.offlineSize(ids);
    for (const name of Object.keys(total)) total[name] += size[name];
  }
  return total;
}

/** `keep(choice, skus)` shows the size and asks first; `sizing` is true while it is worked out. */
export function useKeepOffline() {
  const { t } = useTranslation('offline');
  const format = useFormat();
  const cache = useCache();
  const [sizing, setSizing] = useState(false);
  const change = (edit) => cache.save({ choices: edit(cache.store.getState().choices) });

  async function agreeOnSize(choice, skus) {
    const { skuCount, fileCount, bytes } = await sizeOf(choice, skus);
    const free = await files.freeBytes();
    setSizing(false);
    const message = [
      t('ask.size', { count: fileCount, size: format.bytes(bytes) }),
      bytes > free && t('ask.tooLarge', { free: format.bytes(free) }),
      t(`ask.${choice.type}`),
    ];
    return confirm({
      icon: 'cloud-download-outline',
      title: t('ask.title', { count: skuCount }),
      message: message.filter(Boolean).join('\n\n'),
      confirmLabel: t('ask.action'),
    });
  }

  async function keep(choice, skus) {
    setSizing(true);
    const agreed = await agreeOnSize(choice, skus).catch((error) => {
      setSizing(false);
      toast.error(messageOf(error));
    });
    if (!agreed) return false;
    files.protect().catch(() => {});
    await change((choices) => withChoice(choices, choice));
    return true;
  }

  return {
    sizing,
    keep,
    stop: (choice) => change((choices) => withoutChoice(choices, choice)),
    retry() {
      cache.faulty.clear();
      change((choices) => [...choices]);
    },
  };
}

/** The space that documents take in this workspace, and ways to give it back. */
export function useStorage() {
  const cache = useCache();
  const kept = useCacheState((state) => state.kept);
  const opened = useCacheState(useShallow(() => openedSpace(cache)));
  const clear = () => Promise.all([clearOpened(cache), sharing.removeCopies()]);
  return {
    kept,
    opened,
    clearOpened: clear,
    async clearAll() {
      await cache.save({ choices: [] });
      await release(cache, cache.holdings.ids());
      await clear();
    },
  };
}
