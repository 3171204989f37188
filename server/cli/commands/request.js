import { SUBSTANCE_FIELDS } from '@packaging-tracker/rules/evidence/coverage';
import { isKnownField } from '@packaging-tracker/rules/fields';
import { REQUEST_STATES } from '@packaging-tracker/rules/requests/states';
import { InvalidArgumentError, Option } from 'commander';
import { InputError } from '../../platform/errors.js';
import { BY_OPTION } from '../reviewer.js';
import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';

const ADVICE = {
  not_found: (id) => `There is no request ${id}. "request list" shows a workspace's requests.`,
  override_needed: (id, { message }) => `${message}\nTo accept it all the same, add --override.`,
  covers_needed: (id, { message }) => `${message}\nName them with --covers, or give --covers none.`,
};

const WHOLE_ANSWER_OPTION = ['--whole-answer', 'also every other part that the same answer covers'];

function asLastDay(value) {
  if (value === 'none') return false;
  if (!/^\d{4}-\d\d-\d\d$/.test(value) || new Date(value).toJSON()?.slice(0, 10) !== value)
    throw new InvalidArgumentError('Give a date, such as 2027-12-31, or none.');
  return value;
}

/** A field in the company's own words may hold a comma, so the option is repeated instead. */
function addCovered(value, earlier = []) {
  const named = value.split(',').map((field) => field.trim());
  const lists = { none: [], both: SUBSTANCE_FIELDS };
  if (Object.hasOwn(lists, value)) return [...earlier, ...lists[value]];
  return [...earlier, ...(named.every(isKnownField) ? named : [value])];
}

async function giveVerdict(operation, id, options) {
  const operations = await import('../../requests/review.js');
  try {
    return await withContext((context) => operations[operation](context, id, options));
  } catch (error) {
    throw error.code in ADVICE ? new InputError(ADVICE[error.code](id, error)) : error;
  }
}

export default (program) => {
  defineCommand(program, 'request list', 'List the supplier requests, newest first')
    .requiredOption(...WORKSPACE_OPTION)
    .addOption(
      new Option('--state <state>', '"review" lists the answers that await one').choices([
        ...REQUEST_STATES,
        'open',
        'review',
      ]),
    )
    .action(async (options) => {
      const { allRequests, describeRequest } = await import('../../requests/listing.js');
      const items = await withContext((context) =>
        allRequests(context, options.workspace, options.state),
      );
      printResult(options, { items }, items.map(describeRequest).join('\n') || 'No requests.');
    });

  defineCommand(program, 'request accept <id>', "Accept a supplier's answer, and close its gaps")
    .option(...WHOLE_ANSWER_OPTION)
    .option('--override', 'accept values that do not show conformity with Article 5')
    .option('--reason <text>', 'the reason for the override, for the record')
    .option(
      '--covers <field>',
      'what its files cover, such as heavy_metals, both or none; repeatable',
      addCovered,
    )
    .option(
      '--valid-until <date>',
      "the answer's last day, in place of the supplier's, or none",
      asLastDay,
    )
    .option(...BY_OPTION)
    .action(async (id, options) => {
      const { describeAcceptance } = await import('../../requests/listing.js');
      const request = await giveVerdict('acceptAnswer', id, options);
      printResult(options, request, describeAcceptance(request));
    });

  defineCommand(program, 'request reject <id>', "Reject a supplier's answer, and tell them why")
    .requiredOption('--reason <text>', 'the reason, which the supplier will read')
    .option(...BY_OPTION)
    .option(...WHOLE_ANSWER_OPTION)
    .action(async (id, options) => {
      const { describeRejection } = await import('../../requests/listing.js');
      const request = await giveVerdict('rejectAnswer', id, options);
      printResult(options, request, describeRejection(request));
    });
};
