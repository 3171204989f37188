// Uses Node's own modules only: this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a script with this Node, in the project's root, and gives whether it succeeded. */
export const node = (args, options) =>
  spawnSync(process.execPath, args, { cwd: root, stdio: 'inherit', ...options }).status === 0;

/** The npm that started this script. */
export const npm = (...args) => node([process.env.npm_execpath, ...args]);

function install() {
  const stamp = path.join(root, 'node_modules/.installed-for');
  // The database driver is compiled for one version of Node.
  const wanted = createHash('sha256')
    .update(process.versions.modules)
    .update(readFileSync(path.join(root, 'package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return true;
  console.error('Installing dependencies and building the app. This takes a few minutes, once.');
  if (!npm('ci', '--include=dev', '--foreground-scripts', '--no-audit', '--no-fund')) return false;
  writeFileSync(stamp, wanted);
  return true;
}

/** Installs and builds whatever is missing or out of date. */
export function getReady() {
  if (!install() || !node(['scripts/build-web.js'])) process.exit(1);
}
