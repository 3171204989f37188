import { documentFileName, skuFolderName, uniqueNames } from './file-names.js';
import { sharedFileName } from './sharing.js';

// Windows allows 260 characters. It unpacks into a folder named after the ZIP, of up to 55, and
// this leaves 50 for the folders above that.
export const MAX_ZIP_PATH = 150;

const COPY_NUMBER_ROOM = 4;
const PIECE_BYTES = [60, 40, 24, 16, 10];

/**
 * Gives `pathOf(document, sku)` for one ZIP: a folder for each SKU, and no path twice. A name that
 * is too long loses the ends of its code, part and title, never its version or warning.
 */
export function zipPaths(today, reserved = []) {
  const uniqueFolder = uniqueNames(reserved);
  const uniquePath = uniqueNames();
  const folders = new Map();
  return (document, sku) => {
    if (!folders.has(sku.id)) folders.set(sku.id, uniqueFolder(skuFolderName(sku.code)));
    // An untitled document is given its kind's name as a title, which its file name leaves out.
    const isTitled = document.fileName === documentFileName(sku.code, document);
    const named = isTitled ? document : { ...document, title: null };
    const paths = PIECE_BYTES.map((most) => {
      const fileName = documentFileName(sku.code, named, most);
      return `${folders.get(sku.id)}/${sharedFileName({ ...document, fileName }, sku, today)}`;
    });
    const path = paths.find(({ length }) => length + COPY_NUMBER_ROOM <= MAX_ZIP_PATH);
    const [, stem, extension] = /^(.*)(\.\w+)$/.exec(path ?? paths.at(-1));
    return uniquePath(stem, extension);
  };
}
