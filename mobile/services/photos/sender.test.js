import AsyncStorage from '@react-native-async-storage/async-storage';

import { useConnectionStore } from '../../stores/connection';
import { useSessionStore } from '../../stores/session';
import { system } from '../../testing/fakeFileSystem';
import { ApiError } from '../api/errors';
import { photos } from '../api/photos';
import cleanup from '../cleanup/photos';
import { files } from '../device/files';
import { activeCache } from '../offline/cache';
import { readDetail, saveDetail } from '../offline/details';
import { queryClient } from '../queries';
import { deleteUnsentPhoto, loadQueue, queuePhoto } from './queue';
import { startSending } from './sender';

jest.mock('../api/photos', () => ({ photos: { upload: jest.fn(), withdraw: jest.fn() } }));

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const connect = () => useConnectionStore.setState({ hasNetwork: true });
const lastUpload = () => photos.upload.mock.lastCall[1];
const untilStopped = (_, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('canceled'))));
let stop;

beforeEach(async () => {
  jest.useFakeTimers();
  photos.upload.mockReset();
  photos.withdraw.mockReset().mockResolvedValue();
  system.reset();
  await AsyncStorage.clear();
  useSessionStore.setState({ user: { id: 'ana' }, workspaceId: 'north' });
  useConnectionStore.setState({ hasNetwork: false });
  await files.writeText('picked.jpg', 'pixels');
  await queuePhoto({ skuId: 'jar', uri: (await files.open('picked.jpg')).uri, caption: '' });
  stop = startSending('ana');
});

afterEach(() => {
  stop();
  queryClient.clear();
});

it('waits while offline, then backs off, and never gives up', async () => {
  photos.upload.mockRejectedValue(new ApiError({ status: 503 }));
  await pass(3600);
  expect(await loadQueue('ana')).toMatchObject([{ state: 'pending', attempts: 0 }]);
  connect();
  await pass(20);
  expect(await loadQueue('ana')).toMatchObject([{ state: 'failed', attempts: 3 }]);
  await pass(3 * 3600);
  photos.upload.mockResolvedValue({});
  await pass(301);
  expect(await loadQueue('ana')).toEqual([]);
  expect(await files.list('unsent-photos')).toEqual([]);
});

it('keeps a refusal, and does not try again', async () => {
  photos.upload.mockRejectedValue(new ApiError({ status: 409, message: 'Full' }));
  connect();
  await pass(3600);
  expect(photos.upload).toHaveBeenCalledTimes(1);
  expect(await loadQueue('ana')).toMatchObject([{ state: 'failed', refusal: 'Full' }]);
});

it('gives a slow upload all the time it needs, and ends a silent one', async () => {
  photos.upload.mockImplementation(untilStopped);
  connect();
  for (let tenth = 1; tenth <= 9; tenth += 1) {
    await pass(50);
    lastUpload().onProgress(tenth / 10);
  }
  expect(await loadQueue('ana')).toMatchObject([{ state: 'pending', attempts: 0 }]);
  await pass(61);
  expect(await loadQueue('ana')).toMatchObject([{ state: 'failed', refusal: null }]);
  await pass(100);
  expect([photos.upload.mock.calls.length, lastUpload().signal.aborted]).toEqual([2, false]);
});

describe('a photo that is deleted', () => {
  const deleteIt = async () => deleteUnsentPhoto((await loadQueue('ana'))[0]);

  it('stops on its way, and is deleted on the server too', async () => {
    photos.upload.mockImplementation(untilStopped);
    connect();
    await pass(1);
    await deleteIt();
    await pass(1);
    expect(lastUpload().signal.aborted).toBe(true);
    expect([photos.withdraw.mock.calls.length, await loadQueue('ana')]).toEqual([1, []]);
  });

  it('is deleted on the server although its upload then succeeds', async () => {
    let arrive;
    photos.upload.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    connect();
    await pass(1);
    await deleteIt();
    arrive({});
    await pass(1);
    expect(photos.withdraw).toHaveBeenCalledTimes(1);
  });

  it('leaves the device at once when offline, and the server when it next answers', async () => {
    await deleteIt();
    expect([await files.list('unsent-photos'), await cleanup.warning()]).toEqual([[], null]);
    photos.withdraw.mockRejectedValueOnce(new ApiError({ status: 503 }));
    connect();
    await pass(60);
    expect([photos.withdraw.mock.calls.length, await loadQueue('ana')]).toEqual([2, []]);
    expect(photos.upload).not.toHaveBeenCalled();
  });

  it('by someone else is not offered again', async () => {
    photos.upload.mockRejectedValue(new ApiError({ status: 410, code: 'photo_deleted' }));
    connect();
    await pass(1);
    expect(await loadQueue('ana')).toEqual([]);
  });
});

it('shows a photo that has arrived without passing its SKU off as fresh', async () => {
  await saveDetail(activeCache(), { id: 'jar', photos: [] }, 1234);
  photos.upload.mockResolvedValue({ id: 'new' });
  connect();
  await pass(1);
  expect(await readDetail(activeCache(), 'jar')).toMatchObject({
    sku: { photos: [{ id: 'new' }] },
    fetchedAt: 1234,
  });
});

it('outlasts a sign-out, for its own user and workspace only', async () => {
  expect(await cleanup.warning()).toMatch(/1 photo/);
  await cleanup.wipe({ userId: 'ana', workspaceId: null });
  await cleanup.wipe({ userId: 'ana', workspaceId: 'south' });
  expect(await loadQueue('ben')).toEqual([]);
  expect(await loadQueue('ana')).toHaveLength(1);
  await cleanup.wipe({ userId: 'ana', workspaceId: 'north' });
  expect(await cleanup.warning()).toBeNull();
});
