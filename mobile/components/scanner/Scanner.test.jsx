import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { router, useIsFocused } from 'expo-router';
import { AppState, Linking, TextInput } from 'react-native';

import { queryClient } from '../../services/queries';
import { useConnectionStore } from '../../stores/connection';
import { signedInPhone } from '../../testing/signedInPhone';
import Scanner from './Scanner';

jest.mock('expo-router', () => ({ router: { replace: jest.fn() }, useIsFocused: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const JAR = { id: 'jar', code: 'SKU-1042', name: 'Jar', markets: [], gtins: ['00036000291452'] };
const UNKNOWN = { type: 'ean13', data: '4006381333931' };

let lookUp;

const scanner = () => (
  <QueryClientProvider client={queryClient}>
    <Scanner />
  </QueryClientProvider>
);
const pause = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const opened = () => router.replace.mock.calls.map(([{ params }]) => params.id);

async function show() {
  render(scanner());
  await pause(100);
}

function scan(...barcodes) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  act(() => barcodes.forEach(onBarcodeScanned));
}

beforeEach(async () => {
  jest.clearAllMocks();
  lookUp = jest.fn(() => ({ items: [] }));
  await signedInPhone({
    'GET /skus': () => ({ items: [JAR], removed: [], nextCursor: null, syncToken: '1' }),
    'GET /skus/lookup': lookUp,
  });
  useIsFocused.mockReturnValue(true);
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['a UPC-A as iOS gives it', { type: 'ean13', data: '036000291452' }],
  ['a UPC-A with a leading zero', { type: 'ean13', data: '0036000291452' }],
  ['Android’s GS1-128', { type: 'code128', data: 'null', raw: ']C1010003600029145210LOT' }],
  ['a code whose raw text is absent', { type: 'qr', data: 'SKU-1042', raw: 'null' }],
])('opens the SKU once for a burst of %s, without asking the server', async (_, barcode) => {
  await show();
  scan(barcode, barcode, barcode, barcode);
  await pause(2000);
  expect([opened(), notificationAsync.mock.calls]).toEqual([['jar'], [['success']]]);
  expect(lookUp).not.toHaveBeenCalled();
});

it('keeps reading after a code that matches nothing', async () => {
  await show();
  scan(UNKNOWN);
  await pause(500);
  scan({ type: 'qr', data: JAR.code });
  await pause(2000);
  expect(opened()).toEqual(['jar']);
  expect(screen.queryByText('Not in this workspace')).toBeNull();
});

it('asks the server about a SKU that the device doesn’t have yet', async () => {
  lookUp.mockReturnValue({ items: [{ id: 'new' }], certain: true });
  await show();
  scan(UNKNOWN, UNKNOWN);
  await pause(2000);
  expect([opened(), lookUp.mock.calls.length]).toEqual([['new'], 1]);
});

it('lets a person confirm a SKU that the label only suggests', async () => {
  await show();
  act(() => useConnectionStore.setState({ hasNetwork: false }));
  scan({ type: 'code128', data: `(01)0${UNKNOWN.data}(240)${JAR.code}` });
  await pause(2000);
  screen.getByText('Is this the SKU?');
  expect(opened()).toEqual([]);
  fireEvent.press(screen.getByText(JAR.name));
  expect(opened()).toEqual(['jar']);
});

it('says that a number with a wrong check digit looks mistyped', async () => {
  TextInput.prototype.setSelection = jest.fn();
  await show();
  fireEvent.press(screen.getByRole('button', { name: 'Enter a code' }));
  fireEvent.changeText(screen.getByLabelText('SKU code or barcode'), '036000291453');
  fireEvent.press(screen.getByRole('button', { name: 'Find the SKU' }));
  await pause(2000);
  screen.getByText('This number looks mistyped');
});

it('says offline that only the device’s list was checked, and scans again', async () => {
  await show();
  act(() => useConnectionStore.setState({ hasNetwork: false }));
  scan(UNKNOWN);
  await pause(2000);
  screen.getByText(/checked against the list on this device/);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  scan({ type: 'qr', data: JAR.code });
  expect(opened()).toEqual(['jar']);
});

it('runs the camera only while it has the focus, and lights the torch', async () => {
  await show();
  fireEvent.press(screen.getByLabelText('Turn the torch on'));
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
  useIsFocused.mockReturnValue(false);
  screen.rerender(scanner());
  expect(screen.queryByTestId('camera')).toBeNull();
});

it('leads to Settings when denied, and starts the camera on return from there', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await show();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('active')));
  expect(screen.getByTestId('camera')).toBeTruthy();
});
