import { createKey, listKeys, revokeKey } from '../../backoffice/keys.js';
import { InputError } from '../../platform/errors.js';
import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';

const keyLine = ({ id, workspaceId, createdAt, revokedAt }) =>
  `${id}  ${createdAt}  ${revokedAt ? 'revoked' : 'in use '}  ${workspaceId ?? 'operator'}`;

export default (program) => {
  defineCommand(program, 'key create', 'Create a back-office key and print it, this once')
    .option(...WORKSPACE_OPTION)
    .option('--operator', 'a key that creates workspaces')
    .action(async (options) => {
      if (Boolean(options.workspace) === Boolean(options.operator)) {
        throw new InputError('Give either --workspace ID or --operator.');
      }
      const result = await withContext((context) => createKey(context, options.workspace ?? null));
      printResult(options, result, result.key);
    });

  defineCommand(program, 'key list', 'List the keys, without their secrets').action(
    async (options) => {
      const items = await withContext(listKeys);
      printResult(options, { items }, items.map(keyLine).join('\n'));
    },
  );

  defineCommand(program, 'key revoke <id>', 'Stop a key, at once').action(async (id, options) => {
    const result = await withContext((context) => revokeKey(context, id));
    printResult(options, result, 'The key is revoked.');
  });
};
