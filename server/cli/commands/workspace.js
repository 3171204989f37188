import { allWorkspaces, createWorkspace } from '../../core/workspaces.js';
import { defineCommand, printResult, withContext } from '../run.js';

export default (program) => {
  defineCommand(program, 'workspace create <name>', 'Create a workspace and print its id').action(
    async (name, options) => {
      const result = await withContext((context) => createWorkspace(context, name));
      printResult(options, result, result.id);
    },
  );

  defineCommand(program, 'workspace list', 'List the workspaces').action(async (options) => {
    const items = (await withContext(({ db }) => allWorkspaces(db))).map(({ id, name }) => ({
      id,
      name,
    }));
    printResult(options, { items }, items.map(({ id, name }) => `${id}  ${name}`).join('\n'));
  });
};
