import { isKnownField } from '@packaging-tracker/rules/fields';
import { translator, wordingIn } from '../platform/i18n.js';

/** The words of the mail and the page. `t` knows the link's buyer, author and supplier. */
export function wordingFor(link) {
  const { language } = link;
  const names = {
    buyer: link.buyerName,
    author: link.authorName,
    authorEmail: link.authorEmail,
    supplier: link.supplierName,
  };
  const t = (key, values) => translator(language)(`requests:${key}`, { ...names, ...values });
  const { day, fields } = wordingIn(language).format;
  const partLabel = ({ partName: part, partCode: code }) =>
    code ? t('partWithCode', { part, code }) : part;
  return {
    t,
    language,
    day,
    partLabel,
    fieldList: fields,
    fieldLabel: (field) => (isKnownField(field) ? t(`fields.${field}`) : field),
    /** With `part`, for a measure of which each part has its own. */
    measureLabel(id, part) {
      const label = t(`measures.${id}`);
      return part ? t('page.forPart', { label, part: partLabel(part) }) : label;
    },
  };
}

/** For commands, the back office and the titles of documents. */
export const inEnglish = wordingFor({ language: 'en' });
