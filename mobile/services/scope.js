import { serverUrl } from '../config/server';
import { useSessionStore } from '../stores/session';

const current = () => useSessionStore.getState();

// Every stored key and query key holds one of these, which is how a wipe finds them.
export const userScope = (userId = current().user?.id) => `${serverUrl()}|${userId}|`;

export const workspaceScope = (workspaceId = current().workspaceId, userId) =>
  `${userScope(userId)}${workspaceId}|`;

export const userKey = (...parts) => [userScope(), ...parts];

export const workspaceKey = (...parts) => [workspaceScope(), ...parts];
