import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { signedInPhone } from '../../testing/signedInPhone';
import Viewer from './Viewer';

const mockSetPage = jest.fn();
jest.mock('react-native-pdf', () => {
  const { Component, createElement } = require('react');
  return class Pdf extends Component {
    setPage = mockSetPage;
    render = () => createElement('Pdf', { ...this.props, testID: 'pdf' });
  };
});

let file;

const pdf = () => screen.getByTestId('pdf');
const report = (event, ...values) => act(() => pdf().props[event](...values));
const button = (name) => screen.getByRole('button', { name });

async function show() {
  render(<Viewer file={file} title="Dossier" onShare={() => {}} />);
  await screen.findByTestId('pdf');
}

beforeEach(async () => {
  file = (await signedInPhone()).publish('%PDF-1.7');
});

it('shows the file on the device, and returns to the page that was reached', async () => {
  await show();
  expect(pdf().props.source.uri).toMatch(new RegExp(`^file:.*/${file.fileKey}$`));
  await report('onLoadComplete', 117);
  await report('onPageChanged', 40, 117);
  screen.getByText('Page 40 of 117');
  // A change of this prop would load the file again at every page.
  expect(pdf().props.page ?? 1).toBe(1);

  screen.unmount();
  await show();
  await report('onLoadComplete', 117);
  expect(Platform.OS === 'ios' ? mockSetPage.mock.lastCall[0] : pdf().props.page).toBe(40);
});

it('goes to a page, and zooms on from a pinch without losing the page', async () => {
  await show();
  await report('onLoadComplete', 117);
  fireEvent.press(button(/Go to page/));
  fireEvent.changeText(screen.getByLabelText('Page number'), '12');
  await act(async () => fireEvent.press(button('Go')));
  expect(mockSetPage).toHaveBeenCalledWith(12);

  // On iOS the buttons leave the library's props alone.
  if (Platform.OS === 'ios') return;
  await report('onPageChanged', 12, 117);
  await report('onScaleChanged', 2);
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(pdf().props).toMatchObject({ page: 12, scale: 3 });
});

it('asks for a password, with Share and another app still on offer', async () => {
  await show();
  await report('onError', new Error('Password required or incorrect password.'));
  expect([button('Share'), button('Open in another app')]).toHaveLength(2);
  fireEvent.changeText(screen.getByLabelText('Password'), 'sesame');
  await act(async () => fireEvent.press(button('Unlock')));
  expect(pdf().props.password).toBe('sesame');
});

it('offers another app when the view stays blank without an error', async () => {
  jest.useFakeTimers();
  await show();
  await act(() => jest.advanceTimersByTime(20_000));
  expect(button('Open in another app')).toBeTruthy();
  jest.useRealTimers();
});
