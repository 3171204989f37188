import { InputError } from '../../platform/errors.js';
import { BY_OPTION } from '../reviewer.js';
import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';

const operations = () => import('../../core/evidence/review-part.js');

export default (program) => {
  defineCommand(
    program,
    'result resolve <sku-code> <component>',
    'End a result beyond a limit, for every SKU with the part',
  )
    .requiredOption(...WORKSPACE_OPTION)
    .requiredOption('--reason <text>', 'why, for the record')
    .option('--override', 'the limit does not apply, as under a derogation')
    .option('--not-this-part', 'the result was about another part')
    .option(...BY_OPTION)
    .action(async (skuCode, component, options) => {
      const { workspace, override, notThisPart, reason, by } = options;
      if (Boolean(override) === Boolean(notThisPart))
        throw new InputError('Give either --override or --not-this-part.');
      const { resolveResult } = await operations();
      const kind = override ? 'override' : 'not_this_part';
      const results = await withContext((context) =>
        resolveResult(context, workspace, { skuCode, component, kind, reason, by }),
      );
      const fields = [...new Set(results.map(({ field }) => field))];
      printResult(options, { resolved: results.length, fields }, `Resolved: ${fields.join(', ')}.`);
    });

  defineCommand(
    program,
    'result confirm <sku-code> <component>',
    "Confirm that a part's evidence holds after its material was reworded",
  )
    .requiredOption(...WORKSPACE_OPTION)
    .option(...BY_OPTION)
    .action(async (skuCode, component, options) => {
      const { confirmEvidence } = await operations();
      const confirmed = await withContext((context) =>
        confirmEvidence(context, options.workspace, { skuCode, component, by: options.by }),
      );
      printResult(options, { confirmed }, `Results and documents that count again: ${confirmed}.`);
    });
};
