import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { inMemoryContext } from 'expo-router/build/testing-library/context-stubs';
import { Platform } from 'react-native';

import StackRoutes from './StackRoutes';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `packagingtracker://${path}`,
}));

const Nothing = () => null;

it('opens no modal on iOS, where one would hide the root’s dialogs and toasts', async () => {
  const routes = inMemoryContext({
    _layout: StackRoutes,
    '(tabs)/_layout': Nothing,
    '(tabs)/index': Nothing,
    assistant: Nothing,
    lesson: Nothing,
    quiz: Nothing,
  });
  render(<ExpoRoot context={routes} location="/" />);
  for (const address of ['/assistant', '/lesson', '/quiz']) {
    await act(async () => router.push(address));
  }
  const presentations = screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.stackPresentation)
    .map(({ props }) => props.stackPresentation);
  const sheet = Platform.OS === 'ios' ? 'push' : 'containedTransparentModal';
  expect(presentations).toHaveLength(4);
  expect(presentations.slice(0, 2)).toEqual(['push', sheet]);
  if (Platform.OS === 'ios') expect(presentations.slice(2)).toEqual(['push', 'push']);
});
