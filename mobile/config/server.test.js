import { isSafeAddress } from './server';

it.each([
  ['https://tracker.example', true, true],
  ['http://127.0.0.1:3000', true, true],
  ['http://localhost', true, true],
  ['http://192.168.1.20:3000', false, true],
  ['http://localhost.tracker.example', false, true],
  ['http://localhost:80@tracker.example', false, true],
  ['', false, false],
])('“%s” is allowed in a release: %s, in development: %s', (url, release, development) => {
  expect([isSafeAddress(url, false), isSafeAddress(url, true)]).toEqual([release, development]);
});
