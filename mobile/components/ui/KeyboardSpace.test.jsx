import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import KeyboardSpace from './KeyboardSpace';

const WINDOW = { x: 0, y: 0, width: 400, height: 900 };
const SYSTEM_BARS = 72;

// As ReactRootView sends them from edge to edge: a closed keyboard "begins" at the height that is
// left between the bars.
const [SHOW, HIDE] =
  Platform.OS === 'android'
    ? ['keyboardDidShow', 'keyboardDidHide']
    : ['keyboardWillShow', 'keyboardWillHide'];
const CLOSED_AT = WINDOW.height - (Platform.OS === 'android' ? SYSTEM_BARS : 0);

const tell = (event, screenY) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
const room = () => StyleSheet.flatten(screen.root.props.style).paddingBottom;

it('makes room for the keyboard each time, and leaves no strip after it', async () => {
  render(<KeyboardSpace />);
  await act(async () =>
    fireEvent(screen.root, 'layout', { persist() {}, nativeEvent: { layout: WINDOW } }),
  );
  for (const height of [300, 340]) {
    await tell(SHOW, WINDOW.height - height);
    expect(room()).toBe(height);
    await tell(HIDE, CLOSED_AT);
    expect(room()).toBe(0);
  }
});
