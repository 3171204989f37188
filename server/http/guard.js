import { may } from '@packaging-tracker/rules/roles';
import { findCaller } from '../accounts/callers.js';
import { bearerToken } from '../platform/bearer-token.js';
import { forbidden, Refusal } from '../platform/errors.js';
import { pickLanguage, translator } from '../platform/i18n.js';
import { upToDate } from '../core/change.js';

const unauthorized = () => new Refusal(401, 'common:errors.unauthorized');

async function admit(context, request, { access = 'workspace', action }) {
  const token = bearerToken(request);
  const workspaceId = access === 'user' ? undefined : request.headers['x-workspace-id'];
  const found = token && (await findCaller(context, token, workspaceId ?? ''));
  if (!found) throw unauthorized();
  const { caller } = request;
  caller.user = found.user;
  if (!pickLanguage(request.headers['accept-language'])) speak(caller, found.user.locale);
  if (!workspaceId) {
    if (access === 'workspace') throw new Refusal(400, 'common:errors.workspace_needed');
    return;
  }
  if (!found.role) throw new Refusal(403, 'common:errors.not_a_member');
  if (action && !may(found.role, action)) throw forbidden();
  caller.role = found.role;
  caller.workspace = await upToDate(context, found.workspace);
}

const speak = (caller, language) => Object.assign(caller, { language, t: translator(language) });

/**
 * Closes every route unless its `config.access` says otherwise, and fills in
 * `request.caller`: `{ user, workspace, role, language, t }`.
 *
 * - `workspace` (the default): a member of the workspace in `X-Workspace-Id`. `config.action`
 *   names what their role must allow.
 * - `user`: anyone signed in. `user-or-workspace` also checks the workspace, if one is named.
 * - `public`: anyone.
 * - `key` (the back office) and `cookie` (the website): whoever the route's
 *   `config.admit(request)` lets in. App tokens play no part.
 */
export function installGuard(app, context) {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    request.caller = speak({}, pickLanguage(request.headers['accept-language']) ?? 'en');
    const { config } = request.routeOptions;
    if (request.is404 || config.access === 'public') return;
    const admitsItself = config.access === 'key' || config.access === 'cookie';
    await (admitsItself ? config.admit(request) : admit(context, request, config));
  });
}
