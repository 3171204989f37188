import * as ImagePicker from 'expo-image-picker';

import { pickPhoto } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

// A file's name gives its upright size, and a saved file's name says what was saved.
jest.mock('expo-image-manipulator', () => {
  const rendering = (width, height) => ({
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      return rendering(Math.round(width * scale), Math.round(height * scale));
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({ uri: `saved-${width}x${height}.${format}` }),
    }),
  });
  const manipulate = (source) =>
    source.width
      ? rendering(source.width, source.height)
      : rendering(...source.match(/\d+/g).map(Number));
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

it('resizes a rotated HEIC by its upright long edge, and keeps the capture time', async () => {
  const exif = { DateTimeOriginal: '2027:03:04 10:20:30', OffsetTimeOriginal: '+01:00' };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: '3024x4032.heic', width: 4032, height: 3024, exif }],
  });
  expect(await pickPhoto('library')).toEqual({
    uri: 'saved-1536x2048.jpeg',
    takenAt: '2027-03-04T09:20:30.000Z',
  });
});

it('encodes a small photo afresh without enlarging it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: '800x600.jpg', exif: null }] });
  expect(await pickPhoto('camera')).toEqual({ uri: 'saved-800x600.jpeg', takenAt: null });
});

it('tells a denied camera from a cancelled choice', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto('camera')).toEqual({ denied: true });
  expect(await pickPhoto('library')).toBeNull();
});
