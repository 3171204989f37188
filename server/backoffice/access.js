import { requireWorkspace } from '../core/workspaces.js';
import { bearerToken } from '../platform/bearer-token.js';
import { InputError } from '../platform/errors.js';
import { findLiveKey } from './keys.js';

const refused = (status, code, message) => new InputError(message, { status, code });

async function keyOf(context, request) {
  const secret = bearerToken(request);
  const key = secret && (await findLiveKey(context, secret));
  if (!key) throw refused(401, 'unauthorized', 'Send a back-office key that is not revoked.');
  return key;
}

/** The `config` of a route that takes an operator's key. */
export const operatorKey = (context) => ({
  access: 'key',
  async admit(request) {
    const { workspaceId } = await keyOf(context, request);
    if (workspaceId) throw refused(403, 'forbidden', "This needs an operator's key.");
  },
});

/** The `config` of a route that takes a workspace's key. It sets `caller.workspace`. */
export const workspaceKey = (context) => ({
  access: 'key',
  async admit(request) {
    const { workspaceId } = await keyOf(context, request);
    // A website that pairs a key with the wrong customer must not write to the key's workspace.
    const named = request.headers['x-workspace-id'] ?? workspaceId;
    if (!workspaceId || named !== workspaceId) {
      throw refused(403, 'forbidden', "This needs the workspace's own key.");
    }
    request.caller.workspace = await requireWorkspace(context.db, workspaceId);
  },
});
