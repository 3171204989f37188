import assert from 'node:assert/strict';
import { it } from 'node:test';
import { translator, wordingIn } from './i18n.js';

it('a number in a message keeps its language and decimals, and leaves no formatter behind', (test) => {
  const shared = (name) =>
    wordingIn('de').t('component-gap.shared', { count: 1200, name, code: name });
  assert.match(shared('Jar'), /hält 1\.200 SKUs auf/);
  const excess = { measure: 'Blei', value: 100.00004, limit: 1000, unit: 'mg/kg', article: 5 };
  assert.match(translator('de')('requests:flags.beyond_limit', excess), /100,00004 mg.* 1\.000 mg/);

  const made = test.mock.method(Intl, 'NumberFormat');
  for (const name of ['Tray', 'Pouch', 'Bottle']) shared(name);
  assert.equal(made.mock.callCount(), 0);
});
