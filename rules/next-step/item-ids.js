// Steps that one piece of work serves share an item's id: its kind, a colon, and what it is about.
import { matchKey } from '../codes.js';
import { LANGUAGES } from '../languages.js';
import { fold } from '../search.js';
import { byRank, rankOf } from './priority.js';

/** FNV-1a in 64 bits: an id stays short however many parts it stands for. */
function digest(text) {
  let hash = 0xcbf29ce484222325n;
  for (let index = 0; index < text.length; index += 1)
    hash = BigInt.asUintN(64, (hash ^ BigInt(text.charCodeAt(index))) * 0x100000001b3n);
  return hash.toString(36);
}

const sortedBy = (items, keysOf) =>
  items
    .map((item) => ({ item, rank: rankOf(...keysOf(item)) }))
    .sort(byRank)
    .map(({ item }) => item);

/** Without a supplier's code each SKU has a part of its own, so those are alike by their wording. */
const likeness = ({ partKey, supplierId, partCode, name, material }) =>
  supplierId && partCode
    ? partKey
    : [supplierId, partCode, name, material].map((text) => matchKey(text ?? '')).join('\t');

export const kindOf = (itemId) => itemId.split(':')[0];

export const supplierIdOf = (itemId) => itemId.slice('supplier:'.length);

/** Whether the item is about what parts lack, and so is done by getting their data. */
export const isAboutParts = (itemId) => ['supplier', 'part'].includes(kindOf(itemId));

/** Of a DoC's translations, every SKU that shares them picks the same one. */
export function renewalId({ documents }) {
  const files = documents.filter(({ kind, status }) => kind === 'doc' && status === 'current');
  const [file] = sortedBy(files, ({ language, fileKey }) => [
    LANGUAGES.includes(language) ? LANGUAGES.indexOf(language) : LANGUAGES.length,
    fileKey,
  ]);
  return file && `renewal:${file.fileKey}`;
}

export function redesignId({ components }) {
  const parts = [...new Set(components.map(likeness))].sort();
  return parts.length > 0 ? `redesign:${digest(parts.join('\n'))}` : undefined;
}

export const partItemId = (part) =>
  part.supplierId ? `supplier:${part.supplierId}` : `part:${digest(likeness(part))}`;

/** By their supplier's name, and last those with no supplier. The first decides whose a step is. */
export const bySupplier = (parts) =>
  sortedBy(parts, (part) => [
    part.supplierName ? 0 : 1,
    fold(part.supplierName ?? ''),
    part.supplierId ?? '',
    fold(part.name ?? ''),
    likeness(part),
  ]);
