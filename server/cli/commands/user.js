import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { Option } from 'commander';
import { InputError } from '../../platform/errors.js';
import { askPassword } from '../password.js';
import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';
import { lastServedAddress } from '../served-address.js';

const withUsers = async (work) => {
  const users = await import('../../accounts/users.js');
  return withContext((context) => work(users, context));
};

async function addUser(email, options) {
  const { workspace: workspaceId, name, existingAccount } = options;
  const role = options.role.toLowerCase();
  const member = { workspaceId, email, role, name, existingAccount, password: askPassword };
  const { id, isNewUser } = await withUsers((users, context) =>
    users.addMember(context, member),
  ).catch((error) => {
    if (error.code === 'account_exists')
      error.message += ` If you know that it is this person's, add --existing-account. Otherwise run "user password" first, which shuts out whoever holds it.`;
    throw error;
  });
  if (!isNewUser) console.error(`${email} has an account already, and keeps its password.`);
  printResult(options, { id }, `${email} has the role ${role}.`);
}

async function inviteUser(email, options) {
  const { invite } = await import('../../accounts/invitations.js');
  const invitation = { workspaceId: options.workspace, email, role: options.role.toLowerCase() };
  const result = await withContext(async (context) => {
    context.config.publicUrl ??= await lastServedAddress(context.config);
    return invite(context, { ...invitation, language: options.language });
  });
  if (result.url) console.error(`No mail server is set up. Pass this link on to ${email}:`);
  printResult(options, result, result.url ?? `The server will mail an invitation to ${email}.`);
}

async function deleteUser(email, options) {
  const { deleteAccount } = await import('../../accounts/delete-account.js');
  const result = await withUsers(async (users, context) =>
    deleteAccount(context, await users.requireUser(context.db, email), { byOperator: true }),
  );
  printResult(options, result, `The account of ${email} was erased.`);
}

export default (program) => {
  defineCommand(
    program,
    'user invite <email>',
    'Mail a link on which the person chooses a password. With no mail server, print it',
  )
    .requiredOption(...WORKSPACE_OPTION)
    .requiredOption('--role <role>', 'viewer, member or admin')
    .addOption(new Option('--language <code>', "the mail's language").choices(LANGUAGES))
    .action(inviteUser);

  defineCommand(
    program,
    'user delete <email>',
    'Erase an account. Its records stay, without its name and address',
  ).action(deleteUser);

  defineCommand(
    program,
    'user add <email>',
    'Add or change a membership. For a new user, type the password at the prompt or pipe it in',
  )
    .requiredOption(...WORKSPACE_OPTION)
    .requiredOption('--role <role>', 'viewer, member or admin')
    .option('--name <name>', 'the name that colleagues and suppliers see')
    .option('--existing-account', "add an account that another workspace's key made")
    .action(addUser);

  defineCommand(program, 'user list', "List a workspace's members")
    .requiredOption(...WORKSPACE_OPTION)
    .action(async (options) => {
      const items = await withUsers((users, context) =>
        users.listMembers(context, options.workspace),
      );
      const lines = items.map(
        ({ email, role, displayName }) => `${role.padEnd(6)}  ${email}  ${displayName}`,
      );
      printResult(options, { items }, lines.join('\n'));
    });

  defineCommand(program, 'user remove <email>', 'Remove a member from a workspace, at once')
    .requiredOption(...WORKSPACE_OPTION)
    .action(async (email, options) => {
      const member = { workspaceId: options.workspace, email };
      const removed = await withUsers((users, context) => users.removeMember(context, member));
      if (!removed) throw new InputError(`${email} is not a member of that workspace.`);
      printResult(options, { removed }, `${email} was removed.`);
    });

  defineCommand(
    program,
    'user password <email>',
    'Set a new password, and sign the user out everywhere',
  ).action(async (email, options) => {
    const result = await withUsers((users, context) =>
      users.resetPassword(context, email, askPassword),
    );
    printResult(options, result, `${email} has a new password.`);
  });
};
