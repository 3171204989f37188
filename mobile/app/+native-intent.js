import { takeInvitation } from '../services/session/server';

/** An invitation's link names a server, not a screen, so the app stays where it is. */
export function redirectSystemPath({ path, initial }) {
  if (!takeInvitation(path)) return path;
  return initial ? '/' : null;
}
