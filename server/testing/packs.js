import { on } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

/** A ZIP's files, as a Map from path to bytes. */
export async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const files = new Map();
  for await (const [entry] of on(zip, 'entry', { close: ['end'] })) {
    files.set(entry.fileName, await buffer(await promisify(zip.openReadStream).call(zip, entry)));
  }
  return files;
}

export const packPath = (skus, kinds = []) =>
  `/evidence-pack?${[...skus.map(({ id }) => `sku=${id}`), ...kinds.map((kind) => `kind=${kind}`)].join('&')}`;
