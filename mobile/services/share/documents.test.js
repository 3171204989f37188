import { shareAsync } from 'expo-sharing';

import { useConnectionStore } from '../../stores/connection';
import { useShareStore } from '../../stores/share';
import { useToastStore } from '../../stores/toast';
import { system } from '../../testing/fakeFileSystem';
import { signedInPhone } from '../../testing/signedInPhone';
import { refusal } from '../../testing/stand-in-server';
import { signOut } from '../session';
import { deliverFresh, runShare } from './deliver';
import { shareDocument } from './documents';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => new Promise(() => {})) }));

let phone;
let routes;
let asked;
let replies;

const version = (number, facts) =>
  phone.publish(`version ${number}`, {
    id: `d${number}`,
    skuId: 'a',
    kind: 'doc',
    series: 'doc-de',
    version: number,
    status: 'current',
    issuedOn: `2027-0${number}-01`,
    ...facts,
  });
const skuWith = (...documents) => ({ id: 'a', docState: 'issued', documents });
const serverHas = (sku) => (routes['POST /skus/details'] = () => ({ items: sku ? [sku] : [] }));
const share = (document, more) =>
  shareDocument(document, {
    sku: skuWith(document),
    confirmedAt: Date.UTC(2027, 5, 1, 12),
    today: '2027-06-15',
    ...more,
  });
const sent = () => shareAsync.mock.calls.map(([uri]) => system.read(uri).toString());

// Plays the dialog: it presses the next of `replies`, or Cancel, and closes when told to.
useShareStore.subscribe(({ step, visible, onHidden }) => {
  if (!visible) return onHidden?.();
  if (!step.options) return;
  asked.push([step.title, ...step.notes.map(({ message }) => message)].join(' '));
  const reply = replies.shift();
  step.choose(step.options.find(({ title }) => title === reply)?.value ?? null);
});

beforeEach(async () => {
  [routes, asked, replies] = [{}, [], []];
  phone = await signedInPhone(routes);
  shareAsync.mockClear();
});

it('shares once for a double tap, and again although the first sheet never settled', async () => {
  serverHas(skuWith(version(1)));
  await Promise.all([share(version(1)), share(version(1))]);
  await share(version(1));
  expect([sent(), asked]).toEqual([['version 1', 'version 1'], []]);
});

it('warns that the newer version on offer has itself expired', async () => {
  serverHas({ ...skuWith(version(1, { status: 'superseded' }), version(2)), docState: 'expired' });
  replies = ['Share version 2', 'Share anyway'];
  await share(version(1));
  expect(asked).toEqual([
    expect.stringMatching(/^Version 2 is the current/),
    expect.stringMatching(/has expired/),
  ]);
  expect(sent()).toEqual(['version 2']);
  expect(shareAsync.mock.calls[0][0]).toMatch(/_EXPIRED\.pdf$/);
});

it.each([
  ['the phone is offline', () => useConnectionStore.setState({ hasNetwork: false })],
  ['the server fails', () => (routes['POST /skus/details'] = () => refusal(503))],
])('says when the version was last confirmed if %s', async (_, spoil) => {
  spoil();
  await share(version(1));
  expect([asked, sent()]).toEqual([[expect.stringContaining('Last confirmed: 1 Jun 2027')], []]);
});

it('says offline that the SKU is known to have changed', async () => {
  useConnectionStore.setState({ hasNetwork: false });
  await share(version(1), { staleness: 'changed' });
  expect(asked).toEqual([expect.stringContaining('is known to have changed since 1 Jun 2027')]);
});

it('asks before a DoC goes whose SKU has a result beyond a limit', async () => {
  serverHas({ ...skuWith(version(1)), beyondLimit: true });
  await share(version(1));
  expect([asked, sent()]).toEqual([[expect.stringContaining('beyond a limit')], []]);
});

it('hands no withdrawn version to another app', async () => {
  serverHas(skuWith(version(1, { status: 'withdrawn' })));
  await share(version(1), { how: 'openElsewhere' });
  expect([asked, sent()]).toEqual([[expect.stringContaining('can’t be shared')], []]);
});

it('shares nothing of a SKU that has gone', async () => {
  serverHas(null);
  await share(version(1));
  expect(useToastStore.getState().current.message).toMatch(/no longer in the workspace/);
  expect(sent()).toEqual([]);
});

it('waits most of a minute for a file that the server makes on request', async () => {
  jest.useFakeTimers();
  system.serve = () => new Promise((resolve) => setTimeout(resolve, 55_000, { body: 'a pack' }));
  const file = { fileName: 'Pack.zip', mime: 'application/zip' };
  const sharing = runShare((run) => deliverFresh(run, '/evidence-pack', file));
  await jest.advanceTimersByTimeAsync(59_000);
  jest.useRealTimers();
  await sharing;
  expect(sent()).toEqual(['a pack']);
});

it('removes its copies at sign-out', async () => {
  serverHas(skuWith(version(1)));
  await share(version(1));
  expect(system.files()).toHaveLength(3);
  await signOut();
  expect(system.files()).toEqual([]);
});
