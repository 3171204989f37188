import { useConnectionStore } from '../../stores/connection';
import { useSessionStore } from '../../stores/session';
import { ApiError } from '../api/errors';
import { photos } from '../api/photos';
import cleanup from '../cleanup/photos';
import { loadQueue, queuePhoto } from './queue';
import { startSending } from './sender';

jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));
jest.mock('../api/photos', () => ({ photos: { upload: jest.fn() } }));
jest.mock('../device/files', () => ({ files: { copyFrom: jest.fn(), remove: jest.fn() } }));

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
let stop;

beforeEach(async () => {
  jest.useFakeTimers();
  photos.upload.mockReset();
  useSessionStore.setState({ user: { id: 'ana' }, workspaceId: 'north' });
  useConnectionStore.setState({ hasNetwork: false });
  await queuePhoto({ skuId: 'jar', uri: 'picked.jpg', caption: '' });
  stop = startSending('ana');
});

afterEach(async () => {
  stop();
  await cleanup.wipe({ userId: 'ana' });
});

it('waits while offline, then backs off until the photo arrives', async () => {
  photos.upload.mockRejectedValue(new ApiError({ status: 503 }));
  await pass(3600);
  expect(await loadQueue('ana')).toMatchObject([{ state: 'pending', attempts: 0 }]);
  useConnectionStore.setState({ hasNetwork: true });
  await pass(20);
  expect(await loadQueue('ana')).toMatchObject([{ state: 'failed', attempts: 3 }]);
  photos.upload.mockResolvedValue({});
  await pass(3600);
  expect(photos.upload).toHaveBeenCalledTimes(4);
  expect(await loadQueue('ana')).toEqual([]);
});

it('keeps a refusal, and does not try again', async () => {
  photos.upload.mockRejectedValue(new ApiError({ status: 409, message: 'Full' }));
  useConnectionStore.setState({ hasNetwork: true });
  await pass(3600);
  expect(photos.upload).toHaveBeenCalledTimes(1);
  expect(await loadQueue('ana')).toMatchObject([{ state: 'failed', problem: 'Full' }]);
});

it('outlasts a forced sign-out, for its own user and workspace only', async () => {
  expect(await cleanup.warning()).toMatch(/1 photo/);
  await cleanup.wipe({ userId: 'ana', keepUnsent: true });
  await cleanup.wipe({ userId: 'ana', workspaceId: 'south' });
  expect(await loadQueue('ben')).toEqual([]);
  expect(await loadQueue('ana')).toHaveLength(1);
  await cleanup.wipe({ userId: 'ana', workspaceId: 'north' });
  expect(await cleanup.warning()).toBeNull();
});
