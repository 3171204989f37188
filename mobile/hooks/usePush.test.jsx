import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { notifications } from '../services/api/notifications';
import { reminders } from '../services/api/reminders';
import { queryClient } from '../services/queries';
import { useLockStore } from '../stores/lock';
import { useSessionStore } from '../stores/session';
import { useToastStore } from '../stores/toast';
import { controlAppState } from '../testing/appState';
import { system } from '../testing/fakeNotifications';
import { usePush } from './usePush';
import { useReminderSchedule } from './useReminders';

jest.mock('expo-router', () => ({ router: { push: jest.fn(), dismissTo: jest.fn() } }));
jest.mock('../services/api/notifications');
jest.mock('../services/api/reminders');
jest.mock('../services/api/accounts', () => ({
  accounts: { workspaces: async () => [{ id: 'first' }, { id: 'second' }] },
}));

const moveApp = controlAppState();
const tap = (target) => act(async () => system.tap({ content: { data: { target } } }));
const TRAY = { targetType: 'sku', targetId: 'tray' };
const TRAY_ROUTE = { pathname: '/sku/[id]', params: { id: 'tray' } };

const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-06-15T10:00:00Z') });
  jest.clearAllMocks();
  system.reset();
  queryClient.clear();
  useSessionStore.setState({ status: 'signedIn', user: { id: 'user' }, workspaceId: 'first' });
  notifications.page.mockResolvedValue({ items: [], nextCursor: null, unreadCount: 0 });
  reminders.list.mockResolvedValue([
    { id: 'r', title: 'Audit', fireAt: '2027-06-15T12:00:00Z', leadMinutes: 60, skuId: 'tray' },
  ]);
  renderHook(() => [usePush(), useReminderSchedule()], { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(100));
});

test('a tap on a notification waits for the lock to open', async () => {
  act(() => useLockStore.setState({ locked: true }));
  await tap({ ...TRAY, notificationId: 'news' });
  expect(router.push).not.toHaveBeenCalled();
  expect(notifications.markRead).not.toHaveBeenCalled();

  await act(async () => useLockStore.setState({ locked: false }));
  expect(router.push.mock.calls).toEqual([[TRAY_ROUTE]]);
  expect(notifications.markRead.mock.calls[0][0]).toBe('news');
});

test("a tap switches to its target's workspace, unless the user has left it", async () => {
  await tap({ ...TRAY, workspaceId: 'left' });
  expect(useToastStore.getState().current.message).toMatch(/no longer a member/);
  expect(router.push).not.toHaveBeenCalled();

  await tap({ ...TRAY, workspaceId: 'second' });
  expect(useSessionStore.getState().workspaceId).toBe('second');
  expect(router.push.mock.calls).toEqual([[TRAY_ROUTE]]);
});

test("reminders are scheduled once the user allows them in the system's settings", async () => {
  expect(system.pending.size).toBe(0);
  system.answer = true;
  await act(async () => moveApp('active'));
  await waitFor(() => expect(system.pending.size).toBe(2));

  const [lead, due] = system.pending.values();
  expect(new Date(lead.trigger.date).toISOString()).toBe('2027-06-15T11:00:00.000Z');
  expect(new Date(due.trigger.date).toISOString()).toBe('2027-06-15T12:00:00.000Z');
  await act(async () => system.tap(lead));
  expect(router.push).toHaveBeenCalledWith(TRAY_ROUTE);
});
