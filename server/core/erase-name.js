import { sql } from 'kysely';

/** What stands in the place of a deleted account's name. */
export const NOBODY = '—';

const NAME_KEYS = ['by', 'enteredBy', 'author'];

/** The forms of `describePerson`, and a bare name. */
const isNameOf = ({ email, displayName }, text) =>
  text === displayName || text === email || Boolean(text?.endsWith?.(` (${email})`));

/** Narrows a query to the rows whose `column` holds the user's id, address or name, also within JSON. */
export function mentioning(column, { id, email, displayName }) {
  const holds = (text) =>
    sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
  return sql`(${sql.join([id, email, JSON.stringify(displayName)].map(holds), sql` or `)})`;
}

/**
 * What `record[key]` becomes once the user is erased. An id beside a name, such as `byId` beside
 * `by`, says whose it is: people change their names, and share them.
 */
export function unlessNaming(user, record, key) {
  const id = record[`${key}Id`];
  return (id ? id === user.id : isNameOf(user, record[key])) ? NOBODY : record[key];
}

/** Stored JSON without this user's name wherever it says who did something. */
export const withoutName = (json, user) =>
  json &&
  JSON.stringify(JSON.parse(json), function replace(key, value) {
    return NAME_KEYS.includes(key) ? unlessNaming(user, this, key) : value;
  });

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
      const erased = erase(stored, user);
      if (erased === stored) continue;
      await trx.updateTable(table).set(column, erased).where('id', '=', id).execute();
      if (skuId) change.touch([skuId]);
      else if (partKey) change.touchParts([partKey]);
    }
  }
}
