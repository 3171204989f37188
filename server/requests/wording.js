import { extended } from '@packaging-tracker/rules/extended';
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
  const t = (key, values) => translator(language)(`requests:${key}`, extended(names, values));
  const { format, fieldNames } = wordingIn(language);
  const partLabel = ({ partName: part, partCode: code }) =>
    code ? t('partWithCode', { part, code }) : part;
  return {
    t,
    language,
    day: format.day,
    partLabel,
    fieldList: format.fields,
    fieldLabel: fieldNames.title,
    fieldHint: fieldNames.hint,
    /** With `part`, for a measure of which each part has its own. */
    measureLabel(id, part) {
      const label = fieldNames.measure(id);
      return part ? t('page.forPart', { label, part: partLabel(part) }) : label;
    },
  };
}

/** For commands, the back office and the titles of documents. */
export const inEnglish = wordingFor({ language: 'en' });
