import * as ImagePicker from 'expo-image-picker';

import { system } from '../../testing/fakeFileSystem';
import { pickPhoto, takePhoto } from './photoPicker';
import { removePhotoScraps } from './photoScraps';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const mockUnreleased = new Set();

// A file's name gives its upright size, and a saved file's name says what was saved.
jest.mock('expo-image-manipulator', () => {
  const shared = (object) => {
    mockUnreleased.add(object);
    return Object.assign(object, { release: () => mockUnreleased.delete(object) });
  };
  function manipulate(uri) {
    let [width, height] = uri.match(/\d+/g).map(Number);
    const saveAsync = async ({ format }) => ({ uri: `saved-${width}x${height}.${format}` });
    return shared({
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [width, height].map((edge) => Math.round(edge * scale));
      },
      renderAsync: async () => shared({ width, height, saveAsync }),
    });
  }
  return { SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' }, ImageManipulator: { manipulate } };
});

afterEach(() => expect(mockUnreleased.size).toBe(0));

it('resizes a rotated HEIC by its upright long edge, and keeps the capture time', async () => {
  const exif = { DateTimeOriginal: '2027:03:04 10:20:30', OffsetTimeOriginal: '+01:00' };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: '3024x4032.heic', width: 4032, height: 3024, exif }],
  });
  expect(await pickPhoto()).toEqual({
    uri: 'saved-1536x2048.jpeg',
    takenAt: '2027-03-04T09:20:30.000Z',
  });
});

it('encodes a small photo afresh without enlarging it, and notes when it was taken', async () => {
  const before = new Date().toISOString();
  const { uri, takenAt } = await takePhoto({ takePictureAsync: () => ({ uri: '800x600.jpg' }) });
  expect([uri, takenAt >= before]).toEqual(['saved-800x600.jpeg', true]);
});

it('keeps a picture’s transparency for the server, since JPEG would make it black', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: '4096x2048.png', mimeType: 'image/png', width: 4096 }],
  });
  expect((await pickPhoto()).uri).toBe('saved-2048x1024.webp');
});

it('gives nothing for a cancelled choice', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto()).toBeNull();
});

it('removes the working copies', async () => {
  system.entries.set(`${system.home}/cache/ImagePicker`, null);
  system.entries.set(`${system.home}/cache/ImagePicker/original.jpg`, Buffer.from('with GPS'));
  await removePhotoScraps();
  expect(system.files()).toEqual([]);
});
