import { WEBSITE_ROOT } from '@packaging-tracker/rules/website';
import { deviceNameIn } from '../accounts/device-name.js';
import { BROWSER_SESSION_MS, signOutDevice, startBrowserSession } from '../accounts/sessions.js';

export const SESSION_COOKIE = 'tracker_session';
export const LANGUAGE_COOKIE = 'tracker_language';

/** Lax, so that a link from the app or a mail opens signed in. No GET changes a record. */
export const cookieOptions = ({ publicUrl }) => ({
  path: WEBSITE_ROOT,
  httpOnly: true,
  sameSite: 'lax',
  secure: publicUrl?.startsWith('https:') ? true : 'auto',
});

/** The guard runs before the cookie plugin's own hook. */
export const cookiesOf = (request) => request.server.parseCookie(request.headers.cookie ?? '');

export async function signInBrowser(context, { request, reply, caller }, user) {
  if (caller.user) await signOutDevice(context, caller.user.id, caller.sessionId);
  const secret = await startBrowserSession(context, user.id, deviceNameIn(request.headers));
  const maxAge = BROWSER_SESSION_MS / 1000;
  reply.setCookie(SESSION_COOKIE, secret, { ...cookieOptions(context.config), maxAge });
}
