import { randomBytes } from 'node:crypto';
import { queueMail } from '../mail/outbox.js';
import { notifyUsers } from '../notifications/notify.js';
import { precompiled, updateOne } from '../platform/db/helpers.js';
import { onceEach } from '../platform/once-each.js';

const linksWith = onceEach((column) =>
  precompiled((db, value) =>
    db
      .selectFrom('answerLinks')
      .innerJoin('workspaces', 'workspaces.id', 'answerLinks.workspaceId')
      .innerJoin('suppliers', 'suppliers.id', 'supplierId')
      .innerJoin('users', 'users.id', 'authorId')
      .selectAll('answerLinks')
      .select([
        'workspaces.name as buyerName',
        'suppliers.name as supplierName',
        'suppliers.contactEmail as supplierEmail',
        'users.displayName as authorName',
        'users.email as authorEmail',
      ])
      .where(`answerLinks.${column}`, '=', value),
  ),
);

/** The link with this value in a column, and the names that its mail and its page print. */
export async function findLink(db, column, value) {
  const [row] = await linksWith(column)(db, value);
  return row && { ...row, referrals: JSON.parse(row.referrals) };
}

export const updateLink = (db, link, values) => updateOne(db, 'answerLinks', link.id, values);

export const answerUrl = ({ publicUrl }, token) => `${publicUrl}/answer/${token}`;

// Hexadecimal, since mail programs drop a link's trailing "-" or "_".
export const newToken = () => randomBytes(20).toString('hex');

/** What a letter needs to invite the supplier to the link's page. */
export const invitationOf = ({ config }, { token, message }) => ({
  url: answerUrl(config, token),
  message,
});

export const reminderTopic = (link) => `reminder/${link.id}`;

/** Queues a letter to the supplier's present contact, or to `to`. Replies go to the author. */
export const mailSupplier = (
  context,
  link,
  letter,
  { to = link.supplierEmail ?? link.contactEmail, ...options } = {},
) =>
  queueMail(
    context,
    {
      ...letter,
      to: { name: '', address: to },
      replyTo: { name: link.authorName.replace(/\s+/g, ' '), address: link.authorEmail },
    },
    { ...options, workspaceId: link.workspaceId },
  );

/** One notification to the author, however many of the link's requests it concerns. */
export const tellAuthor = (context, link, kind, requests, values) =>
  notifyUsers(context, [link.authorId], {
    workspaceId: link.workspaceId,
    message: `requests:notifications.${kind}`,
    values: {
      supplier: link.supplierName,
      part: requests[0].partName,
      count: requests.length,
      ...values,
    },
    targetType: 'request',
    targetId: requests[0].id,
  });
