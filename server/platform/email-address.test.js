import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isEmailAddress, isPublicEmailAddress } from './email-address.js';

test('an address may have an international domain', () => {
  for (const address of ['qs@müller.example', 'Q.S@ŻÓŁW.example', 'qs@xn--mller-kva.example'])
    assert.equal(isPublicEmailAddress(address), true, address);
});

test('what is not one address stays refused', () => {
  const others = ['qs@mü ller.example', 'a@ü.example, b@ü.example', 'qs@ü.example/x', 'ü', ''];
  for (const text of [...others, undefined]) assert.equal(isEmailAddress(text), false, text);
});
