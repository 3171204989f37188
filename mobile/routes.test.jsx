import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { ExpoRoot, router } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { format } from 'node:util';
import { Dimensions } from 'react-native';

import { i18n } from './localization';
import { api } from './services/api/client';
import { queryClient } from './services/queries';
import { nativeFaults } from './testing/nativeFaults';
import { connectToDemoServer } from './testing/realServer';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `packagingtracker://${path}`,
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const PATIENTLY = { timeout: 60_000, interval: 50 };
// From react-native-modal, in development only.
const HARMLESS = /^InteractionManager has been deprecated/;
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET = { width: 1024, height: 768, scale: 2, fontScale: 1 };

const files = require.context('./app', true, /\.jsx$/);
const ROUTES = files
  .keys()
  .filter((file) => !/_layout|\+not-found/.test(file))
  .map((file) => file.replace(/^\.|\/\(tabs\)|(\/index)?\.jsx$/g, '') || '/');

/** The addresses at which to open the routes that need a record. Any other is opened as it is. */
const ADDRESSES = {
  '/add-photo': ({ sku }) => [`/add-photo?sku=${sku.id}`],
  '/articles/[ref]': () => ['/articles/5'],
  '/courses/[id]': ({ courses }) => courses.slice(0, 2).map(({ id }) => `/courses/${id}`),
  '/evidence-pack': ({ sku }) => [`/evidence-pack?skus=${sku.id}`],
  '/lessons/[id]': ({ courses }) => [`/lessons/${courses[0].lessons[0].id}`],
  '/packs/[id]': ({ pack }) => [`/packs/${pack.id}`],
  '/quiz/[id]': ({ courses }) => [`/quiz/${courses[0].id}`],
  '/report': () => ['/report', '/report?market=DE'],
  '/requests/[id]': ({ requests }) => requests.map(({ id }) => `/requests/${id}`),
  '/requests/new': ({ gap }) => [`/requests/new?componentId=${gap.id}`],
  '/sku/[id]': ({ sku, gapped }) => [
    `/sku/${gapped.id}?tab=photos`,
    `/sku/${sku.id}`,
    `/sku/${sku.id}?tab=history`,
  ],
  '/item-steps': ({ item }) => [`/item-steps?item=${encodeURIComponent(item.id)}`],
  '/step-skus': ({ step }) => [`/step-skus?step=${encodeURIComponent(step.id)}`],
  '/suppliers/[id]': ({ gap }) => [`/suppliers/${gap.supplierId}`],
  '/viewer': ({ sku }) =>
    ['doc', 'dpp']
      .map((wanted) => sku.documents.find(({ kind }) => kind === wanted))
      .map(({ id }) => `/viewer?sku=${sku.id}&document=${id}`),
};

const complaints = [];
const clocks = jest.spyOn(globalThis, 'setInterval');
let server;
let records;

const resize = (size) => act(() => Dimensions.set({ window: size, screen: size }));

// Testing Library's queries take several times as long on a tree of this size.
const wordsIn = (tree) =>
  [tree]
    .flat()
    .flatMap((node) =>
      typeof node === 'string'
        ? [node]
        : [
            node.props.accessibilityLabel ?? node.props['aria-label'],
            ...wordsIn(node.children ?? []),
          ],
    );

/** Waits until all is loaded, and then holds the screen to a phone's rules. */
async function expectSound() {
  const tree = await waitFor(() => {
    if (server.isBusy() || queryClient.isFetching() > 0) throw new Error('Still fetching');
    const drawn = screen.toJSON();
    if (wordsIn(drawn).includes(i18n.t('loading'))) throw new Error('Still loading');
    return drawn;
  }, PATIENTLY);
  const failures = ['failed.title', 'offline.title', 'errors.unexpected'].map((key) => i18n.t(key));
  expect([
    ...complaints.splice(0).filter((complaint) => !HARMLESS.test(complaint)),
    ...nativeFaults(tree),
    ...wordsIn(tree).filter((words) => failures.includes(words)),
  ]).toEqual([]);
}

async function visit(address, whileThere) {
  act(() => router.navigate(address));
  try {
    await expectSound();
    expect(store.getRouteInfo().pathname).toBe(address.split('?')[0]);
    await whileThere?.();
  } finally {
    act(() => (router.canDismiss() ? router.dismissAll() : router.navigate('/')));
  }
}

async function findRecords() {
  const rows = await api.getAll('/skus');
  const detail = ({ id }) => api.get(`/skus/${id}`);
  const sku = await detail(rows.find(({ code }) => code === 'SKU-1042'));
  const gapped = await detail(rows.find(({ hasGaps }) => hasGaps));
  const requests = await api.getAll('/supplier-requests');
  const fireAt = new Date(Date.now() + 3_600_000);
  await api.post('/reminders', { title: 'Chase the cap', fireAt, skuId: sku.id });
  await api.post('/assistant', { question: 'Which article covers substance restrictions?' });
  // The client takes only JSON for an answer, but the pack is recorded all the same.
  await api.get(`/evidence-pack?sku=${sku.id}`).catch(() => {});
  return {
    sku,
    pack: (await api.get('/packs')).items[0],
    gapped,
    gap: gapped.components.find(({ missingFields }) => missingFields.length > 0),
    // One in each state.
    requests: [...new Map(requests.map((request) => [request.state, request])).values()],
    courses: await api.getAll('/courses'),
    item: (await api.get('/action-plan?grouped=true')).items[0],
    step: (await api.get('/action-plan')).items[0],
  };
}

beforeAll(async () => {
  // Replies arrive when they will, as on a phone, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(format(...words).slice(0, 500)));
  }
  server = await connectToDemoServer();
  resize(PHONE);
  render(<ExpoRoot context={files} location="/deadlines" />);
});

afterAll(async () => {
  screen.unmount();
  await queryClient.cancelQueries();
  queryClient.clear();
  clocks.mock.results.forEach(({ value }) => clearInterval(value));
  await server.stop();
});

it('signs in, and then opens the link that launched the app', async () => {
  const email = await screen.findByLabelText('Email', {}, PATIENTLY);
  await expectSound();
  fireEvent.changeText(email, 'member@larkfield.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'packaging-demo');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByLabelText(i18n.t('back'), {}, PATIENTLY);
  await expectSound();
  expect(store.getRouteInfo().pathname).toBe('/deadlines');
  records = await findRecords();
});

it.each(ROUTES)('draws %s', async (route) => {
  for (const address of ADDRESSES[route]?.(records) ?? [route]) await visit(address);
});

it('draws a sheet', () =>
  visit('/portfolio', async () => {
    fireEvent.press(screen.getByLabelText(/^Filters/));
    await screen.findByLabelText(i18n.t('close'), {}, PATIENTLY);
    await expectSound();
    fireEvent.press(screen.getByLabelText(i18n.t('close')));
  }));

it('draws a list beside its detail on a tablet', async () => {
  resize(TABLET);
  const expectShown = (...testIds) => {
    // Elements that are not displayed are left out by these queries.
    for (const id of testIds) expect(screen.getAllByTestId(id).length).toBeGreaterThan(0);
  };
  const bothPanes = () => expectShown('list-pane', 'detail-pane');
  await visit(`/academy?course=${records.courses[0].id}`, bothPanes);
  await visit(`/portfolio?sku=${records.sku.id}`, () => {
    expectShown('list-pane', 'sku-row', 'detail-pane', 'sku-summary');
    resize(PHONE);
    expectShown('detail-pane');
    expect(screen.queryByTestId('list-pane')).toBeNull();
  });
});
