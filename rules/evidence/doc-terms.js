// A DoC version's terms are its `docState` and `validUntil`. A SKU has those of its leading
// version, or with no dated file those of its sheet. `filedUntil` is a last day that was filed with
// the version, which no sheet changes.
import { areTranslations } from '../documents/versions.js';

const NO_DOC = { docState: 'missing', validUntil: null };

const termsOf = ({ docState, validUntil }) => ({ docState, validUntil });
const earliest = (...days) => days.filter(Boolean).sort()[0] ?? null;
const byDate = (a, b) => Number(a.issuedOn > b.issuedOn) - Number(a.issuedOn < b.issuedOn);
const byFiling = (a, b) => Number(a.id > b.id) - Number(a.id < b.id);

/** A SKU's dated DoCs that are not withdrawn, oldest first. */
export const datedVersions = (documents) =>
  documents
    .filter(({ kind, issuedOn, status }) => kind === 'doc' && issuedOn && status !== 'withdrawn')
    .sort((a, b) => byDate(a, b) || byFiling(a, b));

/** The terms that a SKU has from its documents, as after a withdrawal. */
export const leadingTerms = (documents) => termsOf(datedVersions(documents).pop() ?? NO_DOC);

/** The day that is in force binds every version that was drawn up before it had passed. */
const dayInForceFor = ({ issuedOn }, { validUntil }) =>
  issuedOn <= validUntil ? validUntil : null;

function newestTerms(version, inForce, isFirst) {
  const validUntil = dayInForceFor(version, inForce);
  const isAfterSheet = Boolean(inForce.validUntil) && !validUntil;
  const staysExpired = isFirst && inForce.docState === 'expired' && !isAfterSheet;
  return { docState: staysExpired ? 'expired' : 'issued', validUntil };
}

/** An older version with no last day of its own outlasts neither its successor nor what stood. */
const olderTerms = (version, successor, inForce) => ({
  docState: inForce.docState === 'expired' ? 'expired' : successor.docState,
  validUntil: earliest(successor.validUntil, dayInForceFor(version, inForce)),
});

function termsOfNew(version, known, inForce, isFirst) {
  const original = known.filter((other) => other.issuedOn === version.issuedOn).pop();
  if (
    original &&
    known.every((other) => other.issuedOn !== version.issuedOn || areTranslations(other, version))
  )
    return termsOf(original);
  if (version.filedUntil) return { docState: 'issued', validUntil: version.filedUntil };
  const successor = known.find((other) => other.issuedOn > version.issuedOn);
  return successor
    ? olderTerms(version, successor, inForce)
    : newestTerms(version, inForce, isFirst);
}

/**
 * The terms of DoCs that are filed together, by id, given those on file and the SKU's terms
 * `inForce`. The order of `filed` plays no part.
 */
export function termsOfFiled(filed, onFile, inForce) {
  const terms = new Map();
  let known = datedVersions(onFile);
  const isFirst = known.length === 0;
  // Newest first; and on one date, the one with the earliest last day is the original.
  const lastDay = ({ filedUntil }) => filedUntil ?? 'none';
  const inOrder = datedVersions(filed).sort(
    (a, b) => byDate(b, a) || lastDay(a).localeCompare(lastDay(b)) || byFiling(a, b),
  );
  for (const version of inOrder) {
    terms.set(version.id, termsOfNew(version, known, inForce, isFirst));
    known = datedVersions([...known, { ...version, ...terms.get(version.id) }]);
  }
  return terms;
}

/**
 * What a sheet does to a SKU's terms. `said` is what it says now, `last` what it said at its last
 * import, and `current` the SKU's current DoC files. A value that `said` leaves undefined stays.
 * Gives the new terms, and a `remark` where the sheet did not get its way.
 */
export function termsAfterSheet({ said, last, inForce, current }) {
  const names = ['docState', 'validUntil'];
  const wanted = names.filter((name) => said[name] !== undefined && said[name] !== inForce[name]);
  const fresh = wanted.filter((name) => said[name] !== last[name]);
  if (fresh.length === 0) return { remark: wanted.length > 0 ? 'repeated' : null, ...inForce };

  const isBeforeIssue = ({ issuedOn }) => said.validUntil && said.validUntil < issuedOn;
  if (wanted.includes('validUntil') && current.some(isBeforeIssue))
    return { ...inForce, remark: 'beforeIssue' };

  const isFiledDay = current.some(
    ({ filedUntil }) => filedUntil && filedUntil === inForce.validUntil,
  );
  const taken = fresh.filter((name) => name === 'docState' || !isFiledDay);
  const terms = { ...inForce, ...Object.fromEntries(taken.map((name) => [name, said[name]])) };
  if (taken.length < fresh.length) return { ...terms, remark: 'filedDay' };
  return { remark: fresh.length < wanted.length ? 'repeated' : null, ...terms };
}
