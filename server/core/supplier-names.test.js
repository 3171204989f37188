import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { lookAlikes } from './supplier-names.js';

describe('suppliers whose names look alike', () => {
  const areAlike = (name, known) => lookAlikes([{ name }], [{ name: known }]).length > 0;

  it('include a name whose umlauts are spelled out', () => {
    assert.ok(areAlike('Folien Brueckner', 'Folien Brückner GmbH'));
    assert.ok(areAlike('Søborg Emballage', 'Soeborg Emballage ApS'));
  });

  it('leave out a name with another letter', () => {
    assert.ok(!areAlike('Folien Breckner', 'Folien Brückner GmbH'));
  });
});
