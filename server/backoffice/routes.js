import { ROLES } from '@packaging-tracker/rules/roles';
import { addMember, removeMember } from '../accounts/users.js';
import { nextStep } from '../next-step/plan.js';
import { nextStepSchema } from '../next-step/schemas.js';
import { notFound } from '../platform/errors.js';
import { flag, noContent, object, oneOf, text } from '../platform/schemas.js';
import { upToDate } from '../core/change.js';
import { operatorKey, workspaceKey } from './access.js';
import importRoutes from './import-routes.js';
import { createWorkspaceWithKey } from './keys.js';
import requestRoutes from './request-routes.js';
import sharingRoutes from './sharing-routes.js';

const HOW_TO_JOIN = `If you know that it is this person's, send its password, or "existingAccount": true and no password.`;

function memberRoutes(app, context, config) {
  const url = '/backoffice/members/:email';
  const params = object({ email: text }, ['email']);

  const put = {
    summary: 'Adds a member or changes their role. Name and password count only for a new user',
    params,
    body: object({ role: oneOf(ROLES), name: text, password: text, existingAccount: flag }, [
      'role',
    ]),
    response: { 200: object({ id: text, isNewUser: flag }) },
  };
  app.put(url, { schema: put, config }, async ({ caller, params: { email }, body }) => {
    const member = { ...body, workspaceId: caller.workspace.id, email, byKey: true };
    return addMember(context, member).catch((error) => {
      if (error.code === 'account_exists') error.message += ` ${HOW_TO_JOIN}`;
      throw error;
    });
  });

  const remove = { summary: 'Removes a member, at once', params, response: noContent };
  app.delete(url, { schema: remove, config }, async ({ caller, params: { email } }, reply) => {
    if (!(await removeMember(context, { workspaceId: caller.workspace.id, email }))) {
      throw notFound();
    }
    return reply.code(204).send();
  });
}

export default async function routes(app, context) {
  const create = {
    summary: "Creates a workspace and its key. Takes an operator's key",
    body: object({ name: text }, ['name']),
    response: { 201: object({ id: text, key: text }) },
  };
  app.post(
    '/backoffice/workspaces',
    { schema: create, config: operatorKey(context) },
    async ({ body }, reply) =>
      reply.code(201).send(await createWorkspaceWithKey(context, body.name)),
  );

  const config = workspaceKey(context);
  const card = { summary: "The workspace's next step", response: { 200: nextStepSchema } };
  app.get('/backoffice/next-step', { schema: card, config }, async ({ caller }) =>
    nextStep(context, { ...caller, workspace: await upToDate(context, caller.workspace) }),
  );

  memberRoutes(app, context, config);
  requestRoutes(app, context, config);
  sharingRoutes(app, context, config);
  await importRoutes(app, context, config);
}
