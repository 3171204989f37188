import { readConfig } from '../platform/config.js';
import { InputError, outageOf, Refusal } from '../platform/errors.js';

const GROUPS = {
  document: 'List and withdraw documents',
  export: 'Write data out',
  import: 'Load data from files',
  key: "Manage the website's keys",
  request: "Review suppliers' answers",
  result: 'Review what is known about a part',
  sku: 'Manage SKUs',
  supplier: 'Manage suppliers',
  user: 'Manage users and their roles',
  workspace: 'Manage workspaces',
};

/** Declares a command such as `user add <email>`, with `--json`. Every file is loaded for any command, so import heavy modules inside the action. */
export function defineCommand(program, usage, description) {
  const [first, ...rest] = usage.split(' ');
  const parent =
    first in GROUPS &&
    (program.commands.find((command) => command.name() === first) ??
      program.command(first).description(GROUPS[first]));
  return (parent ? parent.command(rest.join(' ')) : program.command(usage))
    .description(description)
    .option('--json', 'print the result as one JSON object');
}

export const WORKSPACE_OPTION = ['--workspace <id>', "the workspace's id"];

/** A command would rather wait for another's import than fail. */
export const commandConfig = () => ({ ...readConfig(), lockWaitMs: 600_000 });

/** Runs `work(context)` on the configured data, and closes it again. */
export async function withContext(work) {
  const { openTracker } = await import('../open-tracker.js');
  const context = await openTracker(commandConfig());
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}

export const printResult = ({ json }, result, plain) =>
  console.log(json ? JSON.stringify(result) : plain);

export function reportFailure(error) {
  const expected = error instanceof InputError || error instanceof Refusal || error.syscall;
  const outage = !(error instanceof Refusal) && outageOf(error);
  if (outage) console.error(`${outage.message} (${error.message || error.code})`);
  else console.error(expected ? error.message : error);
  process.exitCode = 1;
}
