import { ACCOUNT_PAGES, WEBSITE_ROOT } from '@packaging-tracker/rules/website';
import { requireLink } from '../../accounts/links.js';
import { askForReset, finishReset } from '../../accounts/own-password.js';
import { PASSWORD_LENGTH } from '../../accounts/passwords.js';
import { signOutDevice } from '../../accounts/sessions.js';
import { authenticate } from '../../accounts/sign-in.js';
import { cookieOptions, SESSION_COOKIE, signInBrowser } from '../cookies.js';

const OWN_PAGE = new RegExp(`^${WEBSITE_ROOT}/[\\w/?=&%+-][\\w/?=&%+.-]*$`);

/** Where to go after signing in. Never off the website, whoever wrote the address. */
const onwards = (next) =>
  OWN_PAGE.test(next) && !/\/(\.|%2e)/i.test(next) ? next : `${WEBSITE_ROOT}/`;

export default function declare({ open, personal }, context) {
  const signInPage = ({ t, query, form }) => ({
    template: 'sign-in',
    title: t('signIn.title'),
    next: onwards(form.text('next') || query.text('next')),
  });
  open.page('/sign-in', (visit) =>
    visit.user ? { to: signInPage(visit).next } : signInPage(visit),
  );
  open.form(
    '/sign-in',
    async (visit) => {
      const { form, request } = visit;
      const credentials = { email: form.text('email'), password: form.raw('password') };
      await signInBrowser(context, visit, await authenticate(context, credentials, request.ip));
      return { to: onwards(form.text('next')) };
    },
    { page: signInPage },
  );

  personal.form(
    '/sign-out',
    async ({ user, caller, reply }) => {
      await signOutDevice(context, user.id, caller.sessionId);
      reply.clearCookie(SESSION_COOKIE, cookieOptions(context.config));
      return { to: ACCOUNT_PAGES.signIn, done: 'signedOut' };
    },
    { isRepeatable: true },
  );

  const forgotPage = ({ t }) => ({
    template: 'forgot-password',
    title: t('signIn.forgot'),
    sendsMail: Boolean(context.config.smtpUrl),
  });
  open.page('/forgot-password', forgotPage);
  open.form(
    '/forgot-password',
    async ({ form, language, request }) => {
      await askForReset(context, { email: form.text('email'), language }, request.ip);
      return { to: ACCOUNT_PAGES.forgotPassword, done: 'resetAsked' };
    },
    { page: forgotPage },
  );

  async function resetPage({ t, params }) {
    const { email } = await requireLink(context, 'reset', params.token);
    return { template: 'reset', title: t('accounts:reset.open'), email, ...PASSWORD_LENGTH };
  }
  open.page('/reset/:token', resetPage);
  open.form(
    '/reset/:token',
    async (visit) => {
      const { params, form, request } = visit;
      const user = await finishReset(context, params.token, form.raw('password'), request.ip);
      await signInBrowser(context, visit, user);
      return { to: `${WEBSITE_ROOT}/workspaces`, done: 'passwordChanged' };
    },
    { page: resetPage },
  );
}
