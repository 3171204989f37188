import { matchKey } from '../codes.js';

/** A pack has one DoC, dossier, passport and history, but any number of other papers. */
function subjectOf({ kind, partKey, title }) {
  const isTitled = kind === 'substance' || Boolean(partKey);
  return isTitled ? [partKey ?? '', matchKey(title ?? '').replace(/\s+/g, ' ')] : [];
}

/** What all the numbered versions of one paper in one language share. */
export const seriesOf = (document) =>
  JSON.stringify([document.kind, document.language ?? '', ...subjectOf(document)]);

export const areTranslations = (one, other) => (one.language ?? '') !== (other.language ?? '');

/** Whether `other`, a version of the same paper, comes after `one`. */
function follows(other, one) {
  if (other.issuedOn === one.issuedOn)
    return !areTranslations(one, other) && other.version > one.version;
  // A DoC is one statement in any number of languages, so a new one outdates them all.
  const areRivals =
    one.kind === 'doc' || !areTranslations(one, other) || !one.language || !other.language;
  return areRivals && other.issuedOn > one.issuedOn;
}

const isAnswersDeclaration = ({ kind, requestId, partKey }) =>
  kind === 'substance' && Boolean(requestId && partKey);

/** Whether `other` came with a later answer about the same material, whatever its file was named. */
const renews = (other, one) =>
  other.requestId !== one.requestId &&
  other.coveredParts[0].material === one.coveredParts[0].material &&
  other.issuedOn + other.id > one.issuedOn + one.id;

function versionState(document, rivals, answered) {
  if (document.withdrawn) return { status: 'withdrawn', countsFor: null };
  if (!document.issuedOn) return { status: 'draft', countsFor: null };
  const later = rivals.filter((other) => follows(other, document));
  if (isAnswersDeclaration(document))
    later.push(...answered.filter((other) => renews(other, document)));
  const countsFor =
    document.covers?.filter((field) => !later.some(({ covers }) => covers.includes(field))) ?? null;
  const isCurrent = later.length === 0 || countsFor?.length > 0;
  return { status: isCurrent ? 'current' : 'superseded', countsFor };
}

/**
 * `{ status, countsFor }` for each of a pack's or a part's documents, in their order. A declaration
 * supersedes another only for what both cover, and `countsFor` is what is left to it.
 */
export function versionStates(documents) {
  const paperOf = (document) => JSON.stringify([document.kind, ...subjectOf(document)]);
  const papers = new Map(documents.map((document) => [paperOf(document), []]));
  for (const document of documents)
    if (!document.withdrawn && document.issuedOn) papers.get(paperOf(document)).push(document);
  const answered = documents.filter((one) => !one.withdrawn && isAnswersDeclaration(one));
  return documents.map((one) => versionState(one, papers.get(paperOf(one)), answered));
}
