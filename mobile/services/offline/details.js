import { files } from '../device/files';

// A kept SKU's detail is a file of its own: thousands of them would outgrow the key-value store.
const folderOf = (cache) => `${cache.folder}/details`;
const pathOf = (cache, id) => `${folderOf(cache)}/${encodeURIComponent(id)}.json`;

export const saveDetail = (cache, sku, fetchedAt) =>
  cache.write(() => files.writeText(pathOf(cache, sku.id), JSON.stringify({ sku, fetchedAt })));

/** `{ sku, fetchedAt }`, or null. One that can't be read counts as absent. */
export const readDetail = (cache, id) =>
  files
    .readText(pathOf(cache, id))
    .then(JSON.parse)
    .catch(() => null);

export async function removeDetailsExcept(cache, wanted) {
  for (const name of await files.list(folderOf(cache))) {
    if (!wanted.has(name.replace('.json', ''))) await files.remove(`${folderOf(cache)}/${name}`);
  }
}
