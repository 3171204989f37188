import { invite } from '../../accounts/invitations.js';
import { newLink, storeLink } from '../../accounts/links.js';
import { listDevices } from '../../accounts/sessions.js';
import { PASSWORD } from '../client.js';
import { onWebsite, openBrowser } from '../website.js';
import { sending, uniqueName } from './stage.js';

const NEW_PASSWORD = 'another long password';

async function colleague({ bystander, admin, row }) {
  const user = await bystander.member(admin.workspaceId, 'member');
  return { ...user, ...(await row('users', { email: user.email })) };
}

/** A form of the page at `path`, in a browser in which nobody has signed in. */
async function openForm({ bystander }, path, changes) {
  const browser = openBrowser(bystander);
  return sending(browser, await browser.open(path), '', changes);
}

/** A colleague's form on their account's page, which must change this `column` of their row. */
const onAccount = (column, ending, changes) => async (stage) => {
  const user = await colleague(stage);
  const site = await onWebsite(stage.bystander, user);
  const isKept = async () => (await stage.row('users', { id: user.id }))[column] !== user[column];
  return [sending(site, await site.open('/manage/account'), ending, changes), isKept];
};

async function invited({ bystander, admin: { workspaceId } }) {
  const email = `${uniqueName()}@example.com`;
  return { email, ...(await invite(bystander.context, { workspaceId, email, role: 'viewer' })) };
}

export const ACCOUNT_EDITS = {
  async 'changing a role'(stage) {
    const { id: userId } = await colleague(stage);
    const send = await stage.form(['people'], `/${userId}/role`, { role: 'viewer' });
    return [send, stage.has('memberships', { userId, role: 'viewer' })];
  },
  async 'removing a member'(stage) {
    const { id: userId } = await colleague(stage);
    return [
      await stage.form(['people'], `/${userId}/remove`),
      stage.lacks('memberships', { userId }),
    ];
  },
  async 'cancelling an invitation'(stage) {
    const { id } = await invited(stage);
    return [await stage.form(['people'], `/${id}/cancel`), stage.lacks('accountLinks', { id })];
  },
  async 'taking up an invitation'(stage) {
    const { email, url } = await invited(stage);
    const send = await openForm(stage, url, { name: 'Newcomer', password: PASSWORD });
    return [send, stage.has('users', { email })];
  },
  async 'asking for a reset'(stage) {
    const { email } = await colleague(stage);
    const send = await openForm(stage, '/manage/forgot-password', { email });
    return [send, stage.has('accountLinks', { email, purpose: 'reset' })];
  },
  async 'resetting a password'(stage) {
    const { id, email, passwordHash } = await colleague(stage);
    const { url, row } = newLink(stage.bystander.context, 'reset');
    await storeLink(stage.bystander.context.db, { ...row, email });
    const send = await openForm(stage, url, { password: NEW_PASSWORD });
    return [send, stage.lacks('users', { id, passwordHash })];
  },
  'changing a name': onAccount('displayName', '/name', { name: 'Another name' }),
  'changing a password': onAccount('passwordHash', '/password', {
    password: PASSWORD,
    newPassword: NEW_PASSWORD,
  }),
  'deleting an account': onAccount('deletedAt', '/delete', { password: PASSWORD }),
  async 'signing in'(stage) {
    const { id, email } = await colleague(stage);
    const send = await openForm(stage, '/manage/sign-in', { email, password: PASSWORD });
    const devices = () => listDevices(stage.bystander.context, id);
    return [send, async () => (await devices()).some(({ isWebsite }) => isWebsite)];
  },
  async 'signing a device out'(stage) {
    const user = await colleague(stage);
    const [phone] = await listDevices(stage.bystander.context, user.id);
    const site = await onWebsite(stage.bystander, user);
    const send = sending(site, await site.open('/manage/account'), `/${phone.id}/sign-out`);
    return [send, async () => (await user.get('/me')).status === 401];
  },
  async 'making a workspace'({ site, has }) {
    const [page, name] = [await site.open('/manage/workspaces'), uniqueName()];
    return [
      sending(site, page, '/workspaces', { workspaceName: name }),
      has('workspaces', { name }),
    ];
  },
  async 'buying in the test store'({ admin, api, row, has }) {
    const { id: userId } = await row('users', { email: admin.email });
    return [api('PUT', '/test-store/purchases/course.epr'), has('testStorePurchases', { userId })];
  },
};
