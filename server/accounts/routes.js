import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { ROLES } from '@packaging-tracker/rules/roles';
import { wholeList } from '../platform/paging.js';
import {
  flag,
  integer,
  listOf,
  noContent,
  nullable,
  object,
  oneOf,
  text,
  textUpTo,
} from '../platform/schemas.js';
import { upToDate } from '../core/change.js';
import { deviceNameIn } from './device-name.js';
import { PASSWORD_LENGTH } from './passwords.js';
import { endSession, refreshSession } from './sessions.js';
import { signIn } from './sign-in.js';
import { updatePreferences } from './users.js';
import { levelOf, workspacesOf } from '../core/workspaces.js';

const user = object({
  id: text,
  email: text,
  displayName: text,
  locale: text,
  biometricsEnabled: flag,
});
const tokens = { accessToken: text, refreshToken: text };
const tokenBody = object({ refreshToken: textUpTo(500) }, ['refreshToken']);
const credentials = object(
  {
    email: textUpTo(320, 1),
    password: textUpTo(PASSWORD_LENGTH.most, 1),
    deviceId: textUpTo(200, 1),
    deviceName: textUpTo(100),
  },
  ['email', 'password', 'deviceId'],
);
const workspace = object({
  id: text,
  name: text,
  role: oneOf(ROLES),
  skuCount: integer,
  compliantCount: integer,
  complianceLevel: nullable(integer),
  complianceBand: nullable(oneOf(['low', 'medium', 'high'])),
});

const open = (schema) => ({ schema, config: { access: 'public' } });
const signedIn = (schema) => ({ schema, config: { access: 'user' } });

export default function routes(app, context) {
  app.post(
    '/auth/login',
    open({
      summary: 'Signs in on one device',
      body: credentials,
      response: { 200: object({ ...tokens, user }) },
    }),
    ({ body, ip, headers }) =>
      signIn(context, { ...body, deviceName: body.deviceName || deviceNameIn(headers) }, ip),
  );

  app.post(
    '/auth/refresh',
    open({
      summary: 'Trades a refresh token for new tokens',
      body: tokenBody,
      response: { 200: object(tokens) },
    }),
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    open({ summary: "Ends this device's session", body: tokenBody, response: noContent }),
    async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    signedIn({ summary: 'The signed-in user', response: { 200: user } }),
    async ({ caller }) => caller.user,
  );

  app.patch(
    '/me',
    signedIn({
      summary: "Changes the user's language or lock setting",
      body: {
        ...object({ locale: oneOf(LANGUAGES), biometricsEnabled: flag }),
        additionalProperties: false,
      },
      response: { 200: user },
    }),
    ({ caller, body }) => updatePreferences(context, caller.user, body),
  );

  app.get(
    '/workspaces',
    signedIn({
      summary: "The user's workspaces and their levels",
      response: { 200: listOf(workspace) },
    }),
    async ({ caller }) => {
      const items = [];
      for (const row of await workspacesOf(context.db, caller.user.id)) {
        items.push({ ...row, ...levelOf(await upToDate(context, row)) });
      }
      return wholeList(items);
    },
  );
}
