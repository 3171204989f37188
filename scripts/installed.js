// Uses Node's own modules only: this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

/** Whether npm's own record of what it installed, however it was run, matches the lockfile. */
export function hasLockedPackages(root) {
  const record = path.join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(path.join(root, 'package-lock.json')))
    .filter(([place]) => place.includes('node_modules/'))
    .every(([place, { version, optional }]) =>
      place in installed ? installed[place].version === version : optional,
    );
}

/** The database driver is compiled for one version of Node. */
export const hasWorkingDriver = (root) =>
  spawnSync(process.execPath, ['--eval', "require('better-sqlite3')(':memory:')"], { cwd: root })
    .status === 0;
