import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { may } from '@packaging-tracker/rules/roles';
import { findVisitor } from '../accounts/callers.js';
import { upToDate } from '../core/change.js';
import { forbidden, Refusal } from '../platform/errors.js';
import { pickLanguage, translator } from '../platform/i18n.js';
import { cookiesOf, LANGUAGE_COOKIE, SESSION_COOKIE } from './cookies.js';

/** A language that was chosen on the website comes before the browser's, and that before the app's. */
export function speak(request) {
  const { caller, query, headers } = request;
  caller.language = [
    query.language,
    cookiesOf(request)[LANGUAGE_COOKIE],
    pickLanguage(headers['accept-language']),
    caller.user?.locale,
    'en',
  ].find((code) => LANGUAGES.includes(code));
  caller.t = translator(caller.language);
}

/** Adds `{ sessionId, user, workspaces }` to the caller, if their cookie is good. */
export async function recognise(context, request) {
  const secret = cookiesOf(request)[SESSION_COOKIE];
  Object.assign(request.caller, secret && (await findVisitor(context, secret)));
  speak(request);
}

async function requireUser(context, request) {
  await recognise(context, request);
  if (!request.caller.user) throw new Refusal(401, 'common:errors.unauthorized');
}

/** The `config` of a route for anyone who is signed in. */
export const anyUser = (context) => ({
  access: 'cookie',
  admit: (request) => requireUser(context, request),
});

/** The `config` of a route for those members of the path's workspace whose role allows `action`. */
export const memberWho = (context, action = 'useWebsite') => ({
  access: 'cookie',
  action,
  async admit(request) {
    await requireUser(context, request);
    const { caller, params } = request;
    const { role, ...workspace } =
      caller.workspaces.find(({ id }) => id === params.workspaceId) ?? {};
    if (!role) throw new Refusal(403, 'common:errors.not_a_member');
    if (!may(role, 'useWebsite')) throw new Refusal(403, 'website:errors.viewer');
    Object.assign(caller, { role, workspace: await upToDate(context, workspace) });
    if (!may(role, action)) throw forbidden();
  },
});
