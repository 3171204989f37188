import { MAX_PACK_SKUS } from '@packaging-tracker/rules/documents/limits';
import {
  confidentialIn,
  packedDocuments,
  packFlaws,
} from '@packaging-tracker/rules/documents/pack';
import { skuOn } from '@packaging-tracker/rules/evidence/standing';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { i18n } from '../localization';
import { documents } from '../services/api/documents';
import { keys } from '../services/keys';
import { shareEvidencePack, sizeOfPack } from '../services/share/evidencePack';
import { toast } from '../stores/toast';
import { useToday } from './useNextStep';
import { useWorkspaceQuery } from './useServerData';

export { confidentialNotes } from '../services/share/evidencePack';
export * from '../services/share/packWording';

export function openEvidencePack(skus) {
  if (skus.length > MAX_PACK_SKUS)
    return toast.error(i18n.t('pack:tooMany', { max: MAX_PACK_SKUS }));
  router.push({ pathname: '/evidence-pack', params: { skus: skus.map(({ id }) => id).join('_') } });
}

function summarise(skus, kinds, today) {
  const entries = skus.map((sku) => ({
    ...sku,
    documents: packedDocuments(sku, kinds),
    flaws: packFlaws(sku, kinds, today),
    // Without the declarations the pack is silent about this, but its sender must know.
    silentBreach: sku.beyondLimit && !kinds.includes('substance'),
  }));
  const flawed = (entry) => entry.flaws.length > 0 || entry.silentBreach;
  return {
    entries: [...entries.filter(flawed), ...entries.filter((entry) => !flawed(entry))],
    lackingCount: entries.filter((entry) => entry.flaws.length > 0).length,
    documentCount: entries.flatMap((entry) => entry.documents).length,
    bytes: sizeOfPack(skus, kinds),
    confidential: confidentialIn(skus, kinds),
  };
}

/** What a pack of these SKUs and kinds would hold and lack. It is never shown from an earlier visit. */
export function useEvidencePack(ids, kinds) {
  const today = useToday();
  const query = useWorkspaceQuery(keys.evidencePack(ids), () => documents.skuDetails(ids), {
    persist: false,
    staleTime: 0,
    gcTime: 0,
  });
  const skus = useMemo(() => query.data?.map((sku) => skuOn(sku, today)), [query.data, today]);
  const pack = useMemo(() => skus && summarise(skus, kinds, today), [skus, kinds, today]);
  const share = (language) => shareEvidencePack({ ids, skus, kinds, today, language });
  return { query, pack, share };
}
