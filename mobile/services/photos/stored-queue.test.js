import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { system } from '../../testing/fakeFileSystem';
import { signedInPhone } from '../../testing/signedInPhone';
import { api } from '../api/client';
import { loadQueue } from './queue';
import { startSending } from './sender';

// What release 1.0 leaves on a phone. These photos exist nowhere else, so every later release must
// be able to send them: add a fixture for a new format, and never edit this one.
const KEY = 'https://tracker.example|ana|unsent/photos';
const VALUE =
  '[{"state":"failed","attempts":2,"retryAt":1804151000000,"refusal":null,"takenAt":"2027-03-04T09:20:30.000Z","skuId":"jar","skuCode":"SKU-1042","caption":"Déchirure","id":"p1","authorId":"ana","workspaceId":"w1","path":"unsent-photos/p1.jpg"},' +
  '{"state":"failed","attempts":1,"retryAt":1804151000000,"refusal":"Full","takenAt":null,"skuId":"tray","skuCode":"SKU-2001","caption":"","id":"p2","authorId":"ana","workspaceId":"w1","path":"unsent-photos/p2.jpg"}]';
const ROWS = [
  [KEY, '1'],
  [`${KEY}\u241F0`, VALUE],
];
const FILES = {
  'documents/files': null,
  'documents/files/unsent-photos': null,
  'documents/files/unsent-photos/p1.jpg': Buffer.from('first'),
  'documents/files/unsent-photos/p2.jpg': Buffer.from('second'),
};

it('sends the queue that release 1.0 stored, after an update of the app', async () => {
  await signedInPhone();
  await AsyncStorage.multiSet(ROWS);
  for (const [path, bytes] of Object.entries(FILES)) {
    system.entries.set(`${system.home}/${path}`, bytes);
  }
  system.updateApp();
  const append = jest.spyOn(FormData.prototype, 'append');
  const post = jest.spyOn(api, 'post').mockResolvedValue({ id: 'p1' });

  const stop = startSending('ana');
  await waitFor(async () => expect(await loadQueue('ana')).toHaveLength(1));
  stop();

  expect(post.mock.calls).toMatchObject([['/skus/jar/photos', {}, { workspaceId: 'w1' }]]);
  const { file, ...fields } = Object.fromEntries(append.mock.calls);
  expect(fields).toEqual({ id: 'p1', caption: 'Déchirure', takenAt: '2027-03-04T09:20:30.000Z' });
  expect(file.uri).toMatch(/install%202\/documents\/files\/unsent-photos\/p1\.jpg$/);
  expect(await loadQueue('ana')).toMatchObject([{ skuCode: 'SKU-2001', refusal: 'Full' }]);
  expect(system.files()).toEqual([expect.stringMatching(/p2\.jpg$/)]);
});
