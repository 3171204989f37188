import { WEBSITE_ROOT, workspacePath } from '@packaging-tracker/rules/website';
import { acceptInvitation, readInvitation } from '../../accounts/invitations.js';
import { finishSetup, requireSetupLink } from '../../accounts/new-workspace.js';
import { PASSWORD_LENGTH } from '../../accounts/passwords.js';
import { signInBrowser } from '../cookies.js';

const accountIn = ({ form, language }) => ({
  name: form.text('name'),
  password: form.raw('password'),
  locale: language,
});

/** The two ways to get an account: the first run's link, and an invitation. */
export default function declare({ open }, context) {
  async function setupPage({ t, params }) {
    await requireSetupLink(context, params.token);
    return { template: 'setup', title: t('setup.title'), ...PASSWORD_LENGTH };
  }
  open.page('/setup/:token', setupPage);
  open.form(
    '/setup/:token',
    async (visit) => {
      const { user, workspaceId } = await finishSetup(context, visit.params.token, {
        ...accountIn(visit),
        email: visit.form.text('email'),
        workspaceName: visit.form.text('workspaceName'),
      });
      await signInBrowser(context, visit, user);
      return { to: workspacePath(workspaceId), done: 'created' };
    },
    { page: setupPage },
  );

  async function invitationPage({ t, params }) {
    const invitation = await readInvitation(context, params.token);
    const title = t('accounts:invitation.subject', { workspace: invitation.workspace.name });
    return { template: 'invitation', title, invitation, ...PASSWORD_LENGTH };
  }
  open.page('/invitation/:token', invitationPage);
  open.form(
    '/invitation/:token',
    async (visit) => {
      const { params, request } = visit;
      const { user } = await acceptInvitation(context, params.token, accountIn(visit), request.ip);
      await signInBrowser(context, visit, user);
      return { to: `${WEBSITE_ROOT}/workspaces`, done: 'welcome' };
    },
    { page: invitationPage },
  );
}
