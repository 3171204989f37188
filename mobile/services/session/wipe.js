import { storage } from '../device/storage';
import { queryClient } from '../queries';
import { userScope, workspaceScope } from '../scope';

const files = require.context('../cleanup', false, /^\.\/[\w-]+\.js$/);
const cleanups = () => files.keys().map((file) => files(file).default);

/** Sentences about work that signing out leaves undone, such as photos not yet uploaded. */
export async function signOutWarnings() {
  const warnings = await Promise.all(cleanups().map((cleanup) => cleanup.warning?.()));
  return warnings.filter(Boolean);
}

/**
 * Removes what the device holds for a user, or for one of their workspaces. A user's unsent work
 * stays for when they are back, since on a shared phone anybody may be the one to sign them out.
 */
export async function wipe({ userId, workspaceId = null }) {
  const scope = workspaceId ? workspaceScope(workspaceId, userId) : userScope(userId);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0].startsWith(scope) });
  // One feature's failure must not leave the others' data behind.
  await Promise.allSettled(
    cleanups().map(async (cleanup) => cleanup.wipe?.({ userId, workspaceId, scope })),
  );
  await storage.removeWhere(
    (key) => key.includes(scope) && !key.includes(`${userScope(userId)}unsent/`),
  );
}
