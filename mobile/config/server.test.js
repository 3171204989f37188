import { isSafeAddress, serverAddressIn } from './server';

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

it.each([
  [' Tracker.Example ', 'https://tracker.example'],
  ['HTTPS://tracker.example:443/', 'https://tracker.example'],
  ['tracker.example:8443/ppwr/', 'https://tracker.example:8443/ppwr'],
  ['https://tracker.example/manage/sign-in?language=de', 'https://tracker.example'],
  ['https://tracker.example/app/', 'https://tracker.example'],
  ['http://tracker.example', null],
  ['http://localhost:8040', null],
  ['https://tracker.example@other.example', null],
  ['https://trаcker.example', null],
  ['ftp://tracker.example', null],
  ['our server', null],
  ['', null],
])('“%s” typed into a release means %s', (text, address) => {
  expect(serverAddressIn(text, false)).toBe(address);
});
