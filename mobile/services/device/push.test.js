import { system } from '../../testing/fakeNotifications';
import cleanup from '../cleanup/notifications';
import { push } from './push';

const MINUTE = 60_000;
const target = { targetType: 'sku', targetId: 'tray' };
const inMinutes = (minutes) => ({
  id: `in-${minutes}`,
  title: 'Call the mill',
  target,
  at: Date.now() + minutes * MINUTE,
});
const pendingIds = () => [...system.pending.keys()];

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-06-15T10:00:00Z') });
  system.reset();
});

test('permission is undecided until the user is asked, on Android 13 too', async () => {
  expect(await push.permission()).toBe('undecided');
  expect(await push.register()).toBe('granted');
});

test('nothing is scheduled once permission is denied', async () => {
  system.willAllow = false;
  expect(await push.register()).toBe('denied');
  await push.schedule([inMinutes(10)]);
  expect(pendingIds()).toEqual([]);
});

test('notifications that the system has switched off count as denied', async () => {
  await push.register();
  system.switchedOff = true;
  expect(await push.permission()).toBe('denied');
});

describe('with permission', () => {
  beforeEach(() => push.register());

  test('the soonest 64 are scheduled, and later ones follow as those ring', async () => {
    const latestFirst = Array.from({ length: 70 }, (_, index) => inMinutes(70 - index));
    await push.schedule(latestFirst);
    expect(pendingIds()).toEqual(Array.from({ length: 64 }, (_, index) => `in-${index + 1}`));

    jest.setSystemTime(Date.now() + 2 * MINUTE);
    await system.ring('in-1');
    await system.ring('in-2');
    await push.schedule(latestFirst);
    expect(pendingIds()).toHaveLength(64);
    expect(pendingIds().slice(-2)).toEqual(['in-65', 'in-66']);
    expect(system.shown).toHaveLength(2);
  });

  test('one that is due is not scheduled again, nor cancelled before a late ring', async () => {
    const messages = [inMinutes(-5), inMinutes(0.01), inMinutes(1)];
    await push.schedule(messages);
    jest.setSystemTime(Date.now() + 2 * MINUTE);
    await push.schedule(messages);
    expect(pendingIds()).toEqual(['in-1']);
  });

  test('of two schedules set at once, the later one stands', async () => {
    await Promise.all([push.schedule([inMinutes(1), inMinutes(2)]), push.schedule([inMinutes(3)])]);
    expect(pendingIds()).toEqual(['in-3']);
  });

  test('signing out cancels and dismisses everything; leaving a workspace does not', async () => {
    await push.schedule([inMinutes(1), inMinutes(2)]);
    await system.ring('in-1');
    await cleanup.wipe({ workspaceId: 'left' });
    expect(pendingIds()).toEqual(['in-2']);
    await cleanup.wipe({ workspaceId: null });
    expect([pendingIds(), system.shown]).toEqual([[], []]);
  });

  test('onMessage hears of an emitted message, and of a tap on it', async () => {
    const handler = jest.fn();
    const stop = push.onMessage(handler);
    await push.emit({ title: 'Test', body: 'It works', target });
    system.tap(system.shown[0]);
    stop();
    expect(handler.mock.calls.flat()).toEqual([
      { title: 'Test', body: 'It works', target, opened: false },
      { title: 'Test', body: 'It works', target, opened: true },
    ]);
  });

  test('the tap that launched the app is handled once', async () => {
    await push.schedule([inMinutes(1)]);
    system.tap(system.pending.get('in-1'));
    const handler = jest.fn();
    push.onMessage(handler)();
    push.onMessage(handler)();
    expect(handler.mock.calls).toEqual([[expect.objectContaining({ target, opened: true })]]);
  });
});
