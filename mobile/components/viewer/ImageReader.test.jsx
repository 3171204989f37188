import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import ImageReader from './ImageReader';

jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('./CannotShow', () => 'CannotShow');

async function pinch(scale) {
  const steps = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, scale }));
  await act(async () => fireGestureHandler(getByGestureTestId('pinch'), steps));
  // The detector takes up its new callbacks a turn later.
  await act(() => new Promise(setImmediate));
  return screen.getByLabelText('Label').props.style.width;
}

it('zooms with a pinch, within the limits of the buttons', async () => {
  render(<ImageReader uri="file:///label.jpg" title="Label" />, {
    wrapper: GestureHandlerRootView,
  });
  const layout = { width: 400, height: 600 };
  fireEvent(screen.getByLabelText('Label'), 'layout', { nativeEvent: { layout } });
  expect([await pinch(2), await pinch(9), await pinch(0.1)]).toEqual([800, 2000, 400]);
});
