import { LANGUAGE_NAMES, LANGUAGES } from '@packaging-tracker/rules/languages';
import { ROLES } from '@packaging-tracker/rules/roles';
import { WEBSITE_ROOT } from '@packaging-tracker/rules/website';
import { listActivity } from '../../accounts/activity.js';
import { cancelInvitation, invite, listInvitations } from '../../accounts/invitations.js';
import { changeMember } from '../../accounts/memberships.js';
import { listMembers } from '../../accounts/users.js';

const action = 'managePeople';

export default function declare({ workspace: site }, context) {
  const page = async ({ t, workspaceId }) => ({
    template: 'people',
    title: t('people.title'),
    members: await listMembers(context, workspaceId),
    invitations: await listInvitations(context, workspaceId),
    roleOptions: ROLES.map((role) => [role, t(`accounts:roles.${role}`)]),
    languageOptions: Object.entries(LANGUAGE_NAMES),
    sendsMail: Boolean(context.config.smtpUrl),
    now: context.clock.instant(),
  });
  const form = (path, act) => site.form(`/people${path}`, act, { action, page });
  site.page('/people', page, { action });

  async function sendInvitation(visit) {
    const { form, workspaceId, user: by, path } = visit;
    const [email, role] = [form.text('email'), form.text('role')];
    const language = LANGUAGES.find((code) => code === form.text('language')) ?? visit.language;
    const { url } = await invite(context, { workspaceId, email, role, language, by });
    const show = url && { ...(await page(visit)), copy: { email, url } };
    return { to: path('people'), done: 'invited', show };
  }
  form('/invite', sendInvitation);
  form('/invite-again', sendInvitation);

  form('/invitations/:id/cancel', async ({ workspaceId, params: { id }, user: by, path }) => {
    await cancelInvitation(context, { workspaceId, id, by });
    return { to: path('people'), done: 'uninvited' };
  });

  async function change({ workspaceId, params: { id: userId }, user: by, path }, role) {
    await changeMember(context, { workspaceId, userId, role, by });
    const hasSteppedDown = userId === by.id && role !== 'admin';
    const to = hasSteppedDown ? `${WEBSITE_ROOT}/workspaces` : path('people');
    return { to, done: role ? 'roleChanged' : 'removed' };
  }
  form('/:id/role', (visit) => change(visit, visit.form.text('role')));
  form('/:id/remove', (visit) => change(visit, null));

  site.page(
    '/people/activity',
    async ({ t, workspaceId, query }) => ({
      template: 'activity',
      title: t('people.activity'),
      ...(await listActivity(context, workspaceId, { cursor: query.text('cursor'), limit: 50 })),
    }),
    { action },
  );
}
