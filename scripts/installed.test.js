import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';
import { hasLockedPackages, hasWorkingDriver } from './installed.js';
import { root } from './run.js';

describe('the install', () => {
  it('that npm made for this checkout is kept', () =>
    assert.deepEqual([hasLockedPackages(root), hasWorkingDriver(root)], [true, true]));

  it('is made again if a package is missing or another version, unless it is optional', (test) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'tracker-install-'));
    test.after(() => rmSync(folder, { recursive: true }));
    const write = (file, packages) =>
      writeFileSync(path.join(folder, file), JSON.stringify({ packages }));
    const needed = { 'node_modules/a': { version: '2.0.0' } };
    write('package-lock.json', { ...needed, 'node_modules/b': { version: '1', optional: true } });
    assert.equal(hasLockedPackages(folder), false);
    mkdirSync(path.join(folder, 'node_modules'));
    const verdicts = [{}, { 'node_modules/a': { version: '1.0.0' } }, needed].map((installed) => {
      write('node_modules/.package-lock.json', installed);
      return hasLockedPackages(folder);
    });
    assert.deepEqual(verdicts, [false, false, true]);
  });
});
