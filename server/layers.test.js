import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { Linter } from 'eslint';
import { layersRule } from '../scripts/eslint-layers.js';

const root = fileURLToPath(new URL('.', import.meta.url));
const config = {
  plugins: { server: { rules: { layers: layersRule(root) } } },
  rules: { 'server/layers': 'error' },
};
const faultsOf = (file, specifier) =>
  new Linter({ cwd: root })
    .verify(`import '${specifier}';`, config, path.join(root, file))
    .map(({ message }) => message);

describe("the lint rule for the server's layers", () => {
  it('lets imports run downwards', () =>
    assert.deepEqual(faultsOf('photos/new.js', '../core/change.js'), []));

  it('refuses an import that runs upwards', () => {
    assert.match(faultsOf('platform/new.js', '../core/change.js')[0], /may not import the core/);
    assert.match(faultsOf('core/new.js', '../mail/outbox.js')[0], /may not import a feature/);
    assert.match(faultsOf('photos/new.js', '../http/guard.js')[0], /may not import an entrance/);
  });

  it('refuses a circle among features', () =>
    assert.deepEqual(faultsOf('mail/new.js', '../requests/ask.js'), [
      'This closes a circle: mail → requests → mail.',
    ]));
});
