import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { inMemoryContext } from 'expo-router/build/testing-library/context-stubs';

import TabsLayout from '../../app/(tabs)/_layout';
import Home from '../../app/(tabs)/index';
import Portfolio from '../../app/(tabs)/portfolio';
import { queryClient } from '../../services/queries';
import { restoreSession } from '../../services/session';
import { standInServer } from '../../testing/stand-in-server';
import DataProvider from '../common/DataProvider';
import SessionGate from './SessionGate';

// Background work belongs to other features, which have tests of their own.
jest.mock('./Workspace', () => require('expo-router').Stack);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `packagingtracker://${path}`,
}));

const PATIENTLY = { timeout: 30_000 };
const list = (...items) => ({ items, nextCursor: null, removed: [], syncToken: 't' });
const jar = {
  id: 's1',
  code: 'JAM-1',
  name: 'Jam jar',
  grade: 'NR',
  docState: 'draft',
  markets: ['DE'],
  gtins: [],
};
const workspace = {
  id: 'w1',
  name: 'Orchard',
  role: 'admin',
  skuCount: 2,
  compliantCount: 1,
  complianceLevel: 50,
  complianceBand: 'medium',
};
const step = {
  ruleId: 'not-recyclable',
  title: 'Plan a recyclable pack',
  targetType: 'sku',
  targetId: 's1',
  actionLabel: 'Open JAM-1',
  affectedCount: 1,
  advisories: [{ id: 'doc-not-issued', label: '1 SKU has no issued DoC' }],
  assessedOn: '2027-06-15',
};

const Root = () => (
  <DataProvider>
    <SessionGate />
  </DataProvider>
);

afterAll(() => queryClient.clear());

// Native views are stricter than a browser's: text outside a Text, for one, is a crash.
it('goes from sign-in to Home and the portfolio with native views', async () => {
  standInServer({
    'POST /auth/login': () => ({ accessToken: 'a', refreshToken: 'r', user: { id: 'u1' } }),
    'GET /workspaces': () => list(workspace),
    'GET /next-step': () => step,
    'GET /deadlines': () => list(),
    'GET /skus': () => list(jar),
  });
  const routes = inMemoryContext({
    _layout: Root,
    '(tabs)/_layout': TabsLayout,
    '(tabs)/index': Home,
    '(tabs)/portfolio': Portfolio,
  });
  render(<ExpoRoot context={routes} location="/" />);
  await act(restoreSession);

  fireEvent.changeText(screen.getByLabelText('Email'), 'ana@orchard.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText(step.title, {}, PATIENTLY)).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('1 SKU has no issued DoC'));
  expect(await screen.findByText('Jam jar', {}, PATIENTLY)).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove filter: DoC draft')).toBeOnTheScreen();
});
