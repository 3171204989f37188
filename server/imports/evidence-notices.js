// What a SKU import did to evidence and DoCs, where the sheet alone would not show it.
import { groupBy } from '../platform/db/helpers.js';
import { firstFew } from '../platform/tables/problems.js';

const CAUSES = {
  material:
    'the material has changed, or the part code was a placeholder. It counts again once a reviewer confirms it, or the old wording returns',
  anotherPart: 'another code or supplier makes it a new part',
  joined: 'its code joins it to a part whose evidence takes the place of this',
  removed: 'the pack no longer has that part, and one with another code or supplier is a new part',
  added: 'the part came into the pack later, and needs its own evidence',
  emptied: 'its cell is empty',
};

const DOC_REMARKS = {
  repeated:
    'The sheet repeats an earlier doc_state or doc_valid_until, which undoes nothing that was filed, withdrawn or changed since',
  beforeIssue:
    "doc_valid_until is before the current DoC's date of issue, so it and doc_state were ignored",
  filedDay: 'The current DoC was filed with a last day of its own, so doc_valid_until was ignored',
};

function evidenceName({ result, document }) {
  if (result?.standing === 'beyond_limit') return `The result beyond a limit for ${result.field}`;
  if (result)
    return `The ${result.requestId ? "supplier's accepted answer on" : 'own result for'} ${result.field}`;
  const kind = document.kind === 'substance' ? 'declaration' : 'document';
  const title = document.title ? ` "${document.title}"` : '';
  return `The ${document.partKey ? kind : `whole-pack ${kind}`}${title} of ${document.issuedOn}`;
}

/** Every piece of evidence that stops counting is named, each once with its SKUs. */
const stoppedNotices = (stopped) =>
  Array.from(
    groupBy(
      stopped,
      (item) => `${evidenceName(item)} does not count for ${item.component}\n${item.cause}`,
    ),
    ([key, items]) =>
      `${key.split('\n')[0]} in ${firstFew([...new Set(items.map(({ skuCode }) => skuCode))])}: ${CAUSES[items[0].cause]}.`,
  );

const docNotices = (remarks) =>
  Array.from(
    groupBy(remarks, ({ remark }) => remark),
    ([remark, items]) =>
      `${DOC_REMARKS[remark]}: ${firstFew(items.map(({ skuCode }) => skuCode))}.`,
  );

const RESULT_REMARKS = {
  beyond_limit: 'Beyond a limit of Article 5, which keeps the gap open',
  unproven:
    'These results prove nothing, since a PFAS value is lacking or a detection limit is above the legal one',
};

const resultNotices = (remarks) =>
  Array.from(
    groupBy(remarks, ({ standing }) => standing),
    ([standing, items]) =>
      `${RESULT_REMARKS[standing]}: ${firstFew(items.map(({ field, component, skuCode }) => `${field} of ${component} in ${skuCode}`))}.`,
  );

export const evidenceNotices = ({ stoppedEvidence, docRemarks, resultRemarks }) => [
  ...resultNotices(resultRemarks),
  ...stoppedNotices(stoppedEvidence),
  ...docNotices(docRemarks),
];
