import { sql } from 'kysely';

/** What stands in the place of a deleted account's name. */
export const NOBODY = '—';

const NAME_KEYS = ['by', 'enteredBy'];

/** The forms of `describePerson`, and the bare name that a request's timeline keeps. */
const isNameOf = ({ email, displayName }, text) =>
  text === displayName || text === email || Boolean(text?.endsWith?.(` (${email})`));

/** Narrows a query to the rows whose `column` holds the user's address or name, also within JSON. */
export function mentioning(column, { email, displayName }) {
  const holds = (text) =>
    sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
  return sql`(${holds(email)} or ${holds(JSON.stringify(displayName))})`;
}

/** Stored JSON without this user's name wherever it says who did something. */
export const withoutName = (json, user) =>
  json &&
  JSON.stringify(JSON.parse(json), (key, value) =>
    NAME_KEYS.includes(key) && isNameOf(user, value) ? NOBODY : value,
  );

const asText = (text, user) => (isNameOf(user, text) ? NOBODY : text);

const COPIES = [
  ['documents', 'acceptedBy', asText],
  ['partResults', 'acceptedBy', asText],
  ['partResults', 'resolution', withoutName],
  ['events', 'detail', withoutName],
];

/** Takes a deleted account's name out of the evidence and the history. Phones fetch those SKUs again. */
export async function eraseNameFromRecord(change, user) {
  const { trx, workspaceId } = change;
  for (const [table, column, erase] of COPIES) {
    const rows = await trx
      .selectFrom(table)
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where(mentioning(column, user))
      .execute();
    for (const { id, skuId, partKey, [column]: stored } of rows) {
      await trx.updateTable(table).set(column, erase(stored, user)).where('id', '=', id).execute();
      if (skuId) change.touch([skuId]);
      else if (partKey) change.touchParts([partKey]);
    }
  }
}
