import { fold } from '@packaging-tracker/rules/search';

// The legal forms of companies in the EU and its neighbours, without their dots.
const LEGAL_FORMS = new Set(
  `ab ad ag aps as asa bv bvba co company corp cv doo eg eood gbr gmbh inc kft kg kgaa lda limited llc
  llp ltd ltda mbh nv og ohg oo ood ou oy oyj plc sa sarl sas sau se sia sl slu snc sp spa spol sprl srl
  sro uab ug vof z zoo zrt and und et y e`.split(/\s+/),
);

/** A name without its legal form, accents (also typed as ae, oe and ue), punctuation and spaces. */
const stemOf = (name) =>
  fold(name)
    .replace(/[./]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word, index) => index === 0 || !LEGAL_FORMS.has(word))
    .join('')
    .replace(/([aou])e/g, '$1');

/** `{ name, like }` for each added supplier whose name is like that of a known or an earlier one. */
export function lookAlikes(added, known) {
  if (added.length === 0) return [];
  const names = new Map(known.map(({ name }) => [stemOf(name), name]));
  return added.flatMap(({ name }) => {
    const like = names.get(stemOf(name));
    if (!like) names.set(stemOf(name), name);
    return like ? [{ name, like }] : [];
  });
}
