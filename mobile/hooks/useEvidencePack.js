import { MAX_PACK_SKUS } from '@packaging-tracker/rules/documents/limits';
import { missingEvidence } from '@packaging-tracker/rules/documents/shelf';
import { documentStanding } from '@packaging-tracker/rules/evidence/standing';
import { router } from 'expo-router';

import { i18n } from '../localization';
import { documents } from '../services/api/documents';
import { keys } from '../services/keys';
import { shareEvidencePack } from '../services/share/evidencePack';
import { toast } from '../stores/toast';
import { useToday } from './useNextStep';
import { useWorkspaceQuery } from './useServerData';

export function openEvidencePack(skus) {
  if (skus.length > MAX_PACK_SKUS)
    return toast.error(i18n.t('pack:tooMany', { max: MAX_PACK_SKUS }));
  router.push({ pathname: '/evidence-pack', params: { skus: skus.map(({ id }) => id).join('_') } });
}

function summarise(skus, today) {
  const entries = skus.map((sku) => ({
    ...sku,
    documents: sku.documents.filter(({ status }) => status === 'current'),
    missing: missingEvidence(sku, today),
    expired: sku.documents.filter(
      (document) => documentStanding(document, sku, today) === 'expired',
    ),
  }));
  const included = entries.flatMap((entry) => entry.documents);
  const lacking = ({ beyondLimit, expired, missing }) =>
    beyondLimit || expired.length + missing.length > 0;
  return {
    skus: [...entries.filter(lacking), ...entries.filter((entry) => !lacking(entry))],
    lackingCount: entries.filter(lacking).length,
    documentCount: included.length,
    bytes: included.reduce((total, { bytes }) => total + bytes, 0),
    confidential: included.some(({ kind }) => kind === 'dossier'),
  };
}

/** What a pack of these SKUs would hold and lack. It is never shown from an earlier visit. */
export function useEvidencePack(ids) {
  const today = useToday();
  const query = useWorkspaceQuery(keys.evidencePack(ids), () => documents.skuDetails(ids), {
    persist: false,
    staleTime: 0,
    gcTime: 0,
    select: (skus) => summarise(skus, today),
  });
  return { query, share: (language) => shareEvidencePack(query.data, today, language) };
}
