import { i18n } from '../../localization';
import { toast } from '../../stores/toast';
import { keys } from '../keys';
import { cacheOf } from '../offline/cache';
import { readDetail, saveDetail } from '../offline/details';
import { queryClient } from '../queries';
import { workspaceScope } from '../scope';

async function amendStoredSku(cache, { id, skuId }, replacement) {
  const stored = await readDetail(cache, skuId);
  if (!stored) return;
  const photos = [...replacement, ...stored.sku.photos.filter((photo) => photo.id !== id)];
  // The rest of the SKU is no fresher than it was.
  await saveDetail(cache, { ...stored.sku, photos }, stored.fetchedAt);
}

/** The SKU shows the change even if the signal is lost before it can be loaded again. */
async function showOnSku(entry, ...replacement) {
  const { authorId, workspaceId, skuId } = entry;
  await amendStoredSku(cacheOf(authorId, workspaceId), entry, replacement).catch(() => {});
  const queryKey = [workspaceScope(workspaceId, authorId), ...keys.sku(skuId)];
  queryClient.invalidateQueries({ queryKey });
}

export async function showArrived(entry, photo) {
  if (photo.skuArchived) toast.info(i18n.t('photos:archived', { code: entry.skuCode }));
  await showOnSku(entry, photo);
}

export const showDeleted = (entry) => showOnSku(entry);

export const showRefused = ({ skuCode }, { message }) =>
  toast.error(i18n.t('photos:refused', { code: skuCode, reason: message }));
