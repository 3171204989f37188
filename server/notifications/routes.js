import {
  id,
  idParams,
  instant,
  integer,
  listOf,
  noContent,
  nullable,
  object,
  pageQuery,
  text,
} from '../platform/schemas.js';
import { listNotifications, markAllRead, markRead } from './inbox.js';

const notification = object({
  id: text,
  userId: text,
  workspaceId: nullable(text),
  title: text,
  body: text,
  targetType: text,
  targetId: nullable(text),
  readAt: nullable(instant),
  createdAt: instant,
});

const signedIn = (schema) => ({ schema, config: { access: 'user-or-workspace' } });

export default function routes(app, context) {
  app.get(
    '/notifications',
    signedIn({
      summary: "The user's notifications from all their workspaces, newest first",
      querystring: pageQuery(50, 200),
      response: { 200: listOf(notification, { unreadCount: integer }) },
    }),
    ({ caller, query }) => listNotifications(context, caller, query),
  );

  app.post(
    '/notifications/:id/read',
    signedIn({ summary: 'Marks one as read', params: idParams, response: { 200: notification } }),
    ({ caller, params }) => markRead(context, caller, params.id),
  );

  app.post(
    '/notifications/read',
    signedIn({
      summary: 'Marks all as read, or those up to the id in upTo',
      querystring: object({ upTo: id }),
      response: noContent,
    }),
    async ({ caller, query }, reply) => {
      await markAllRead(context, caller, query.upTo);
      return reply.code(204).send();
    },
  );
}
