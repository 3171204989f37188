import { describeDocument, packedOn } from './pack.js';
import { newerVersion } from './sharing.js';

export const CHANGES = [
  'replaced',
  'withdrawn',
  'expired',
  'not_issued',
  'in_force',
  'added',
  'flaw',
  'archived',
];

const CHANGE_TO = { superseded: 'replaced', current: 'in_force', draft: 'not_issued' };

/** What became of a document that was sent: `{ change, successor }`, or null if nothing did. */
export function changeOf(sent, sku, today) {
  const document = sku.documents.find(({ id }) => id === sent.documentId);
  if (!document) return { change: 'withdrawn' };
  const { standing } = describeDocument(document, sku, today);
  if (standing === sent.standing) return null;
  const successor = standing === 'superseded' && newerVersion(document, sku.documents);
  return { change: CHANGE_TO[standing] ?? standing, ...(successor && { successor }) };
}

const flawKey = ({ kind, reason, parts }) => JSON.stringify([kind, reason, parts]);

/**
 * How a SKU now differs from `then`, which `packedOn` gave. `sku` is absent once archived. A change
 * has the facts of its document, or the new `flaw`.
 */
export function changesSince(then, sku, kinds, today) {
  if (!sku) return [{ change: 'archived' }];
  const now = packedOn(sku, kinds, today);
  const known = new Set(then.documents.map(({ documentId }) => documentId));
  const changed = then.documents.flatMap((sent) => {
    const { change, successor } = changeOf(sent, sku, today) ?? {};
    known.add(successor?.id);
    return change ? [{ ...sent, change, ...(successor && { newVersion: successor.version }) }] : [];
  });
  const added = now.documents.filter(({ documentId }) => !known.has(documentId));
  const warnedOf = new Set(then.flaws.map(flawKey));
  const flaws = now.flaws.filter((flaw) => !warnedOf.has(flawKey(flaw)));
  return [
    ...changed,
    ...added.map((document) => ({ ...document, change: 'added' })),
    ...flaws.map((flaw) => ({ change: 'flaw', flaw })),
  ];
}
