// The library's own mock, with the two limits of its SQLite database on Android.
const { Platform } = require('react-native');
const mock = require('@react-native-async-storage/async-storage/jest/async-storage-mock');

const LARGEST_READABLE_ROW = 2 * 1024 * 1024;

const rows = () => mock.__INTERNAL_MOCK_STORAGE__;
const bytesOf = (texts) => texts.reduce((sum, text) => sum + Buffer.byteLength(text ?? ''), 0);

if (Platform.OS === 'android') {
  const { multiGet, multiSet } = mock;
  mock.multiGet = jest.fn(async (keys) => {
    if (keys.some((key) => bytesOf([rows()[key]]) > LARGEST_READABLE_ROW)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return multiGet(keys);
  });
  // One transaction: all of it is written, or none.
  mock.multiSet = jest.fn(async (pairs) => {
    if (bytesOf(Object.values({ ...rows(), ...Object.fromEntries(pairs) })) > mock.capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    return multiSet(pairs);
  });
}

module.exports = Object.assign(mock, { capacity: 256 * 1024 * 1024 });
