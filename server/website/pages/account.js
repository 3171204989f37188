import { ACCOUNT_PAGES } from '@packaging-tracker/rules/website';
import { deleteAccount } from '../../accounts/delete-account.js';
import { changePassword } from '../../accounts/own-password.js';
import { PASSWORD_LENGTH } from '../../accounts/passwords.js';
import { listDevices, signOutDevice } from '../../accounts/sessions.js';
import { authenticate } from '../../accounts/sign-in.js';
import { rename } from '../../accounts/users.js';
import { Refusal } from '../../platform/errors.js';

export default function declare({ personal }, context) {
  const page = async ({ t, user }) => ({
    template: 'account',
    title: t('account.title'),
    devices: await listDevices(context, user.id),
    ...PASSWORD_LENGTH,
  });
  const to = ACCOUNT_PAGES.account;
  const form = (path, act, more) => personal.form(`/account${path}`, act, { page, ...more });
  personal.page('/account', page);

  form('/name', async ({ user, form }) => {
    await rename(context, user, form.text('name'));
    return { to, done: 'saved' };
  });

  form('/password', async ({ user: { email }, caller: { sessionId }, form, request }) => {
    const [password, newPassword] = [form.raw('password'), form.raw('newPassword')];
    await changePassword(context, { email, password, newPassword, sessionId }, request.ip);
    return { to, done: 'passwordChanged' };
  });

  form(
    '/devices/:id/sign-out',
    async ({ user, params }) => {
      if (!(await signOutDevice(context, user.id, params.id)))
        throw new Refusal(409, 'website:errors.moved_on');
      return { to, done: 'deviceSignedOut' };
    },
    { isRepeatable: true },
  );

  form('/delete', async ({ user, form, request }) => {
    await authenticate(context, { email: user.email, password: form.raw('password') }, request.ip);
    await deleteAccount(context, user);
    return { to: ACCOUNT_PAGES.signIn, done: 'accountDeleted' };
  });
}
