import { addDays } from '@packaging-tracker/rules/calendar';
import { matchKey } from '@packaging-tracker/rules/codes';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { LINK_LIMITS } from '@packaging-tracker/rules/documents/links';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { emailKey } from '../accounts/users.js';
import { skusByCode } from '../core/skus/queries.js';
import { isEmailAddress } from '../platform/email-address.js';
import { oneLine } from '../mail/letter.js';
import { Refusal } from '../platform/errors.js';

const NAMED_CODES = 10;

const refuse = (field, problem, values) =>
  new Refusal(400, `links:errors.${problem}`, { values, details: { field } });

const isDate = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

// Each takes a field as it was given, and gives the columns to store.
const CHECKS = {
  name(given) {
    const [name, most] = [oneLine(given), LINK_LIMITS.nameLength];
    if (!name || name.length > most) throw refuse('name', 'bad_name', { most });
    return { name };
  },

  async skuCodes(codes, { trx, workspaceId }) {
    const most = LINK_LIMITS.skus;
    const wanted = new Map(codes.filter(matchKey).map((code) => [matchKey(code), code]));
    if (wanted.size === 0 || wanted.size > most) throw refuse('skuCodes', 'sku_count', { most });
    const found = await skusByCode(trx, workspaceId, [...wanted.values()]);
    const unknown = [...wanted].filter(([key]) => !found.has(key) || found.get(key).archivedAt);
    if (unknown.length > 0) {
      const named = unknown.slice(0, NAMED_CODES).map(([, code]) => code);
      const rest = unknown.length > NAMED_CODES ? ['…'] : [];
      throw refuse('skuCodes', 'unknown_skus', { codes: [...named, ...rest].join(', ') });
    }
    return { skuIds: [...found.values()].map(({ id }) => id) };
  },

  kinds(given) {
    if (given.length === 0 || !given.every((kind) => DOCUMENT_KINDS.includes(kind)))
      throw refuse('kinds', 'bad_kinds');
    return { kinds: DOCUMENT_KINDS.filter((kind) => given.includes(kind)) };
  },

  expiresOn(expiresOn, { today }) {
    const last = yearsAfter(today, LINK_LIMITS.years);
    if (!isDate(expiresOn) || expiresOn < today || expiresOn > last)
      throw refuse('expiresOn', 'bad_end_date', { first: today, last });
    return { expiresOn };
  },

  contactEmail(given) {
    const contactEmail = emailKey(given ?? '') || null;
    if (contactEmail && !isEmailAddress(contactEmail)) throw refuse('contactEmail', 'bad_email');
    return { contactEmail };
  },

  language(language) {
    if (!LANGUAGES.includes(language)) throw refuse('language', 'bad_language');
    return { language };
  },
};

export function yearsAfter(day, years) {
  const date = new Date(day);
  date.setUTCFullYear(date.getUTCFullYear() + years);
  return date.toISOString().slice(0, 10);
}

/** The columns for the fields that were given. A refusal names its field in `details.field`. */
export async function checkLink(change, fields) {
  const columns = {};
  for (const [field, check] of Object.entries(CHECKS)) {
    if (fields[field] !== undefined) Object.assign(columns, await check(fields[field], change));
  }
  return columns;
}
