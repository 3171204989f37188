import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { serverUrl, useServerStore } from '../../config/server';
import { restoreSession } from '../../services/session';
import { useConfirmStore } from '../../stores/confirm';
import { standInServer } from '../../testing/stand-in-server';
import SessionGate from './SessionGate';

jest.mock('./Workspace', () => 'Workspace');
jest.mock('../../config/server', () => ({
  ...jest.requireActual('../../config/server'),
  builtInServer: '',
}));

const PATIENTLY = { timeout: 30_000 };
const shown = (text) => screen.findByText(text, {}, PATIENTLY);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(async () => {
  standInServer({ 'GET /health': () => ({ sandbox: false }) });
  await AsyncStorage.clear();
  await restoreSession();
  render(<SessionGate />);
});

it('asks for the server before the password, shows its host, and lets it be changed', async () => {
  expect(screen.queryByLabelText('Password')).toBeNull();
  press('Continue');
  await shown(/needs a secure address/);
  for (const host of ['north.example', 'south.example']) {
    fireEvent.changeText(screen.getByLabelText('Server address'), host);
    press('Continue');
    await shown(`Server: ${host}`);
    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    press('Change server');
  }
});

it('takes the server from an invitation only once the user has agreed', async () => {
  const invite = () => act(() => useServerStore.setState({ invited: 'https://north.example' }));
  const answer = (agreed) => act(async () => useConfirmStore.getState().answer(agreed));
  invite();
  expect(useConfirmStore.getState().question.title).toBe('Sign in at north.example?');
  await answer(false);
  expect(serverUrl()).toBe('');
  invite();
  await answer(true);
  expect(await shown('Server: north.example')).toBeOnTheScreen();
});
