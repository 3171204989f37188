// Uses Node's own modules only: this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { hasLockedPackages, hasWorkingDriver } from './installed.js';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a script with this Node, in the project's root, and gives whether it succeeded. */
export const node = (args, options) =>
  spawnSync(process.execPath, args, { cwd: root, stdio: 'inherit', ...options }).status === 0;

/** The npm that started this script. */
export const npm = (...args) => node([process.env.npm_execpath, ...args]);

function install() {
  if (hasLockedPackages(root) && hasWorkingDriver(root)) return true;
  console.error('Installing dependencies and building the app. This takes a few minutes, once.');
  return npm('ci', '--include=dev', '--foreground-scripts', '--no-audit', '--no-fund');
}

/** Installs and builds whatever is missing or out of date. */
export function getReady() {
  if (!install() || !node(['scripts/build-web.js'])) process.exit(1);
}
