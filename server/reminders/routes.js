import { REMINDER_LIMITS } from '@packaging-tracker/rules/reminders';
import { wholeList } from '../platform/paging.js';
import {
  id,
  idParams,
  instant,
  integer,
  listOf,
  noContent,
  nullable,
  object,
  text,
  textUpTo,
} from '../platform/schemas.js';
import { changeReminder, createReminder, deleteReminder, listReminders } from './reminders.js';

const fields = {
  title: textUpTo(REMINDER_LIMITS.titleLength),
  fireAt: { ...instant, format: 'date-time' },
  leadMinutes: { ...integer, minimum: 0, maximum: REMINDER_LIMITS.leadMinutes },
  skuId: nullable(id),
  deadlineId: nullable(id),
};

const reminder = object({
  id: text,
  userId: text,
  ...fields,
  skuCode: nullable(text),
  workspaceId: { ...nullable(text), description: "The linked SKU's workspace" },
});

const signedIn = (schema) => ({ schema, config: { access: 'user' } });

export default function routes(app, context) {
  app.get(
    '/reminders',
    signedIn({
      summary: "The user's reminders, soonest first",
      response: { 200: listOf(reminder) },
    }),
    async ({ caller }) => wholeList(await listReminders(context, caller.user.id)),
  );

  app.post(
    '/reminders',
    signedIn({
      summary: 'Sets a reminder. The same `id` again replaces it',
      body: object({ id, ...fields }, ['title', 'fireAt']),
      response: { 200: reminder, 201: reminder },
    }),
    async ({ caller, body }, reply) => {
      const { created, ...saved } = await createReminder(context, caller.user.id, body);
      return reply.code(created ? 201 : 200).send(saved);
    },
  );

  app.patch(
    '/reminders/:id',
    signedIn({
      summary: 'Changes the given fields of a reminder',
      params: idParams,
      body: object(fields),
      response: { 200: reminder },
    }),
    ({ caller, params, body }) => changeReminder(context, caller.user.id, params.id, body),
  );

  app.delete(
    '/reminders/:id',
    signedIn({ summary: 'Deletes a reminder', params: idParams, response: noContent }),
    async ({ caller, params }, reply) => {
      await deleteReminder(context, caller.user.id, params.id);
      return reply.code(204).send();
    },
  );
}
