import assert from 'node:assert/strict';
import { readdirSync, existsSync } from 'node:fs';
import { describe, it } from 'node:test';
import { FEATURES } from '../features.js';
import { collectHooks } from './hooks.js';

describe('the list of features', () => {
  it('refuses a misspelt hook', () =>
    assert.throws(() => collectHooks({ photos: { findFiles() {} } }), /photos.*findFiles/));

  it('names every folder that has a feature.js', () => {
    const root = new URL('../', import.meta.url);
    const folders = readdirSync(root).filter((name) =>
      existsSync(new URL(`${name}/feature.js`, root)),
    );
    assert.deepEqual(Object.keys(FEATURES).sort(), folders.sort());
  });
});
