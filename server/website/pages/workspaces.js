import { may } from '@packaging-tracker/rules/roles';
import { ACCOUNT_PAGES, WEBSITE_ROOT, workspacePath } from '@packaging-tracker/rules/website';
import { addWorkspace } from '../../accounts/new-workspace.js';
import { forbidden } from '../../platform/errors.js';
import { withQuery } from '../visit.js';

const isAdminAnywhere = ({ workspaces }) =>
  workspaces.some(({ role }) => may(role, 'managePeople'));

export default function declare({ open, personal }, context) {
  function enter({ user, caller: { workspaces } }) {
    if (!user) return { to: ACCOUNT_PAGES.signIn };
    const isOnly = workspaces.length === 1 && may(workspaces[0].role, 'useWebsite');
    return { to: isOnly ? workspacePath(workspaces[0].id) : `${WEBSITE_ROOT}/workspaces` };
  }
  open.page('', enter);
  open.page('/', enter);

  function page({ t, caller, user }) {
    const { publicUrl: server } = context.config;
    return {
      template: 'workspaces',
      title: t('workspaces.title'),
      workspaces: caller.workspaces.map(({ id, name, role }) => ({
        name,
        role,
        href: may(role, 'useWebsite') && workspacePath(id),
      })),
      mayCreate: isAdminAnywhere(caller),
      server,
      // The phone app takes a server's address only over HTTPS.
      phoneLink:
        server.startsWith('https:') &&
        withQuery('packagingtracker://sign-in', { server, email: user.email }),
    };
  }
  personal.page('/workspaces', page);
  personal.form(
    '/workspaces',
    async ({ caller, user, form }) => {
      if (!isAdminAnywhere(caller)) throw forbidden();
      const { workspaceId } = await addWorkspace(context, form.text('workspaceName'), user);
      return { to: workspacePath(workspaceId), done: 'created' };
    },
    { page },
  );
}
