import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { DUE_DAYS, endOfDay, isDueDate } from '@packaging-tracker/rules/requests/due';
import { searchTextOf } from '@packaging-tracker/rules/requests/search';
import { dueAtFor, nextReminderAt } from '@packaging-tracker/rules/requests/states';
import { insertAll } from '../platform/db/helpers.js';
import { Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { inTurns } from './in-turns.js';
import { requestLetter } from './letters.js';
import { invitationOf, mailSupplier, newToken } from './links.js';
import { recordOnParts, saveRequests } from './rows.js';
import { cleanText } from './text.js';
import { wordingFor } from './wording.js';

export const refusal = (status, name, more) => new Refusal(status, `requests:errors.${name}`, more);

export const languageOf = ({ language }) => (LANGUAGES.includes(language) ? language : 'en');

export function checkDueDate(dueOn, today) {
  if (dueOn && !isDueDate(dueOn, today)) throw refusal(400, 'bad_due_date', { values: DUE_DAYS });
}

/** Makes one link and one mail for these parts, and a request for each. */
export async function send(
  change,
  author,
  supplier,
  parts,
  { linkId = newId(), campaignId = null, message = '', dueOn },
) {
  if (!supplier.contactEmail)
    throw refusal(400, 'no_address', { values: { supplier: supplier.name } });
  const { workspaceId, now: sentAt, context } = change;
  const dueAt = dueOn ? endOfDay(dueOn) : dueAtFor(sentAt);
  const row = {
    id: linkId,
    workspaceId,
    campaignId,
    token: newToken(),
    supplierId: supplier.id,
    authorId: author.id,
    sentById: author.id,
    contactEmail: supplier.contactEmail,
    language: languageOf(supplier),
    message: cleanText(message),
    referrals: '[]',
    sentAt,
    remindAt: nextReminderAt({ sentAt, dueAt }, sentAt),
  };
  const link = {
    buyerName: change.workspace.name,
    supplierName: supplier.name,
    authorName: author.displayName,
    authorEmail: author.email,
    ...row,
  };
  const requests = parts.map(
    (
      { id = newId(), componentId, skuId, partKey, partName, partCode, fields, extraFields = [] },
      index,
    ) => ({
      id,
      workspaceId,
      linkId,
      position: index + 1,
      componentId,
      skuId,
      supplierId: supplier.id,
      partKey,
      partName,
      partCode,
      fields,
      extraFields,
      searchText: searchTextOf({ partName, partCode, supplierName: supplier.name }),
      state: 'sent',
      sentAt,
      dueAt,
      timeline: [{ kind: 'sent', at: sentAt, by: author.displayName }],
    }),
  );

  const letter = requestLetter(wordingFor(link), requests, invitationOf(context, link));
  const mailId = await mailSupplier(context, link, letter);
  await insertAll(change.trx, 'answerLinks', [{ mailId, ...row }]);
  for await (const some of inTurns(requests)) await saveRequests(change, link, some);
  recordOnParts(change, link, 'request_sent', requests);
  change.wakeAt(dueAt);
}
