import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { oneLine } from '../../mail/letter.js';
import { isPublicEmailAddress } from '../../platform/email-address.js';
import { cleanText } from '../text.js';

const { answerLength, nameLength, emailLength } = REQUEST_LIMITS;

const MAX_LENGTHS = {
  name: nameLength,
  jobTitle: nameLength,
  email: emailLength,
  contactName: nameLength,
  contactEmail: emailLength,
};
export const maxLengthOf = (name) => MAX_LENGTHS[name] ?? answerLength;

export const PERSONAL_NAMES = ['name', 'email', 'jobTitle'];
/** The boxes that every page has, beside its questions. */
export const GENERAL_NAMES = [...PERSONAL_NAMES, 'comment', 'validUntil'];

/** What a posted form holds in the boxes of these names. */
export const textsOf = (form, names) =>
  Object.fromEntries(
    names.map((name) => [name, (name in MAX_LENGTHS ? oneLine : cleanText)(form.get(name) ?? '')]),
  );

export function personProblems(texts, nameInput, emailInput) {
  return [
    ...Object.keys(texts)
      .filter((name) => texts[name]?.length > maxLengthOf(name))
      .map((name) => ({ name, error: 'tooLong', max: maxLengthOf(name) })),
    !texts[nameInput] && { name: nameInput, error: 'nameNeeded' },
    !isPublicEmailAddress(texts[emailInput]) && { name: emailInput, error: 'emailNeeded' },
  ].filter(Boolean);
}

export function readReferral(form) {
  const texts = textsOf(form, ['contactName', 'contactEmail']);
  return {
    texts,
    contact: { name: texts.contactName, email: texts.contactEmail },
    problems: personProblems(texts, 'contactName', 'contactEmail'),
  };
}
