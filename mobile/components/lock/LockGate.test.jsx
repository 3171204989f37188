import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { startLock, switchLock } from '../../services/lock';
import { restoreSettings } from '../../services/settings';
import { useLockStore } from '../../stores/lock';
import { useSessionStore } from '../../stores/session';
import { useSettingsStore } from '../../stores/settings';
import { controlAppState } from '../../testing/appState';
import { Dialog } from '../ui';
import LockGate from './LockGate';

const ios = Platform.OS === 'ios';
const MINUTE = 60_000;
const LEVELS = { none: 0, passcode: 1, biometrics: ios ? 3 : 2 };
// Android keeps its prompt open after a wrong finger, until the user gives up.
const NOT_RECOGNISED = ios ? 'authentication_failed' : 'user_cancel';

const mockPhone = {};
const moveApp = controlAppState();

// Only the native halves are replaced, so the libraries' own JavaScript runs.
jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  getEnrolledLevelAsync: async () => mockPhone.level,
  authenticateAsync: (options) => mockPhone.prompt(options),
}));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => {
  const set = (shielded) => async () => Object.assign(mockPhone, { shielded });
  return {
    preventScreenCapture: set(true),
    allowScreenCapture: set(false),
    ...(require('react-native').Platform.OS === 'ios' && {
      enableAppSwitcherProtection: set(true),
      disableAppSwitcherProtection: set(false),
    }),
  };
});

let stopLock;

const App = ({ dialog = false }) => (
  <LockGate>
    <Text>Last screen</Text>
    <Dialog visible={dialog} title="A question" />
  </LockGate>
);

const settle = (work) => act(async () => void (await work?.()));
const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })));
const isOpen = () => screen.queryByText('Last screen') !== null;

/** A cold start with the lock on. Each prompt takes the next of `errors`, and then succeeds. */
async function launch({ level = 'biometrics', errors = [] } = {}) {
  Object.assign(mockPhone, { level: LEVELS[level], errors, offered: [] });
  useSettingsStore.setState({ lockEnabled: true });
  stopLock = startLock();
  render(<App />);
  await settle();
}

const stayAway = (minutes) =>
  settle(() => {
    moveApp(...(ios ? ['inactive', 'background'] : ['background']));
    jest.setSystemTime(Date.now() + minutes * MINUTE);
    moveApp('active');
  });

beforeEach(() => {
  jest.useFakeTimers();
  useLockStore.setState(useLockStore.getInitialState());
  useSessionStore.setState({ status: 'signedIn', user: { id: 'u', email: 'user@example.com' } });
  mockPhone.prompt = async ({ disableDeviceFallback }) => {
    mockPhone.offered.push(disableDeviceFallback ? 'biometrics' : 'passcode');
    const error = mockPhone.errors.shift();
    if (ios) moveApp('inactive', 'active');
    return { success: !error, error };
  };
});
afterEach(() => stopLock());

test('a cold start prompts once by itself, and shows nothing until that succeeds', async () => {
  await launch({ errors: ['user_cancel'] });
  expect(isOpen()).toBe(false);
  expect(mockPhone.offered).toEqual(['biometrics']);
  await press('Unlock');
  expect(isOpen()).toBe(true);
});

test.each([
  [4.9, true],
  [5, false],
  [-60, false],
])('after %d minutes in the background, open is %s', async (minutes, open) => {
  await launch();
  mockPhone.errors = [NOT_RECOGNISED];
  await stayAway(minutes);
  expect(isOpen()).toBe(open);
});

test('time spent inactive, as under the Face ID prompt, does not lock', async () => {
  await launch();
  await settle(() => moveApp('inactive'));
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  await settle(() => moveApp('active'));
  expect(isOpen()).toBe(true);
  expect(mockPhone.offered).toHaveLength(1);
});

test('a slow passcode on a screen of the system does not lock again', async () => {
  await launch({ errors: [NOT_RECOGNISED] });
  mockPhone.prompt = async () => {
    moveApp('background');
    jest.setSystemTime(Date.now() + 6 * MINUTE);
    return { success: true };
  };
  await press('Unlock');
  mockPhone.prompt = async () => ({ success: false, error: NOT_RECOGNISED });
  await settle(() => moveApp('active'));
  expect(isOpen()).toBe(true);
});

test('the passcode follows 3 failures, of which an interruption is not one', async () => {
  await launch({ errors: [NOT_RECOGNISED, 'app_cancel', NOT_RECOGNISED, NOT_RECOGNISED] });
  for (let tries = 0; tries < 3; tries++) await press('Unlock');
  await press('Use device passcode');
  expect(mockPhone.offered).toEqual([...Array(4).fill('biometrics'), 'passcode']);
  expect(isOpen()).toBe(true);
});

test.each([
  ['nothing enrolled', { level: 'passcode' }, ['passcode']],
  ['a sensor that locks itself', { errors: ['lockout'] }, ['biometrics', 'passcode']],
])('%s leads straight to the passcode', async (name, phone, offered) => {
  await launch(phone);
  expect(mockPhone.offered).toEqual(offered);
  expect(isOpen()).toBe(true);
});

test('a phone whose screen lock was removed stays locked, and says what to do', async () => {
  await launch({ level: 'none' });
  expect(isOpen()).toBe(false);
  expect(screen.getByText(/no longer has a screen lock/)).toBeTruthy();
});

test('a dialog waits for the lock, and one that is open is hidden by it', async () => {
  await launch({ errors: [NOT_RECOGNISED] });
  screen.rerender(<App dialog />);
  expect(screen.queryByText('A question', { includeHiddenElements: true })).toBeNull();
  await press('Unlock');
  expect(screen.getByText('A question')).toBeTruthy();

  mockPhone.errors = [NOT_RECOGNISED];
  await stayAway(6);
  expect(screen.queryByText('A question')).toBeNull();
});

test('the app switcher shows no content while the lock is on', async () => {
  await launch();
  expect(mockPhone.shielded).toBe(true);
  await settle(() => moveApp(ios ? 'inactive' : 'background'));
  expect(screen.getByTestId('lock-cover')).toBeTruthy();

  // Android may recreate the activity, with a new window.
  if (!ios) mockPhone.shielded = false;
  await settle(() => moveApp('active'));
  expect(mockPhone.shielded).toBe(true);

  await settle(() => switchLock(false));
  await settle(() => moveApp('background'));
  expect(mockPhone.shielded).toBe(false);
  expect(screen.queryByTestId('lock-cover')).toBeNull();
});

test('the lock goes on only for a user who is recognised, and is then remembered', async () => {
  await launch();
  await switchLock(false);
  mockPhone.errors = ['user_cancel'];
  expect(await switchLock(true)).toBe('failed');
  expect(useSettingsStore.getState().lockEnabled).toBe(false);

  await settle(() => switchLock(true));
  useSettingsStore.setState(useSettingsStore.getInitialState());
  await restoreSettings();
  expect(useSettingsStore.getState().lockEnabled).toBe(true);
});
