import { hasEnded } from '@packaging-tracker/rules/evidence/coverage';
import { firstFew } from '../platform/tables/problems.js';

/** Outcomes of `fileDocuments` that the person importing may not expect. */
export function filingNotices({ created, updated, unchanged, severalDeclarations }, today) {
  const tell = (documents, test, message) => {
    const count = documents.filter(test).length;
    return count > 0 && `${message}: ${count}.`;
  };
  const current = created.filter(({ status }) => status === 'current');
  const docs = current.filter(({ kind }) => kind === 'doc');
  return [
    tell(created, ({ status }) => status === 'draft', 'DoCs filed as drafts, having no issued_at'),
    tell(
      created,
      ({ status }) => status === 'superseded',
      'Filed as superseded by a later document',
    ),
    tell(
      created,
      ({ issuedOn }) => issuedOn > today,
      'Dated in the future, and superseding all before',
    ),
    tell(
      current,
      (document) => hasEnded(document, today),
      'Filed as expired, their last day having passed',
    ),
    tell(
      docs,
      ({ docState }) => docState !== 'issued',
      'DoCs that are not in force, since the SKU sheet says so',
    ),
    tell(
      docs,
      ({ filedUntil, validUntil }) => validUntil && !filedUntil,
      'DoCs with no valid_until, which take the last day that was in force',
    ),
    tell(
      docs,
      ({ filedUntil, validUntil }) => filedUntil && filedUntil !== validUntil,
      "Translations that share their original's last day, in place of their own valid_until",
    ),
    tell(updated, () => true, 'On file already, and given a new last day or other substances'),
    tell(unchanged, ({ status }) => status === 'withdrawn', 'Withdrawn earlier, and left so'),
    severalDeclarations.length > 0 &&
      `Another whole-pack declaration stays current beside the new one, since it has another title or covers more. Withdraw it if it no longer holds: ${firstFew(severalDeclarations)}.`,
  ].filter(Boolean);
}
