import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';

function defineSwitch(program, verb, outcome, description) {
  defineCommand(program, `sku ${verb} <codes...>`, description)
    .requiredOption(...WORKSPACE_OPTION)
    .action(async (codes, options) => {
      const { setArchived } = await import('../../core/skus/archive.js');
      const count = await withContext((context) =>
        setArchived(context, options.workspace, codes, verb === 'archive'),
      );
      printResult(options, { [outcome]: count }, `SKUs ${outcome}: ${count}.`);
    });
}

export default (program) => {
  defineSwitch(
    program,
    'archive',
    'archived',
    'Take SKUs out of the portfolio; their records stay',
  );
  defineSwitch(program, 'restore', 'restored', 'Put archived SKUs back into the portfolio');
};
