const LISTS = ['skuIds', 'kinds', 'offered'];

export const readLink = (row) =>
  row && { ...row, ...Object.fromEntries(LISTS.map((name) => [name, JSON.parse(row[name])])) };

export const toRow = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      LISTS.includes(name) ? JSON.stringify(value) : value,
    ]),
  );

export const allLinks = (db) => db.selectFrom('customerLinks').selectAll('customerLinks');

/** A link works through its last day. */
export const activeLinks = (db, today) =>
  allLinks(db).where('revokedAt', 'is', null).where('expiresOn', '>=', today);

export const storeLink = (db, { id }, values) =>
  db.updateTable('customerLinks').set(toRow(values)).where('id', '=', id).execute();

export const linkUrl = ({ publicUrl }, token) => `${publicUrl}/shared/${token}`;

export const mailTopic = (link) => `customer-link/${link.id}`;
