import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { storage } from './storage';

const rows = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

beforeEach(() => AsyncStorage.clear());

it('keeps a large value in rows that Android can read back, none ending in half a character', async () => {
  const value = '€📦'.repeat(500_000);
  await storage.set('big', value);
  for (const [, row] of await rows()) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
  expect((await storage.get('big')) === value).toBe(true);
});

it('leaves nothing behind of a value that shrinks or is removed', async () => {
  await storage.set('list', 'x'.repeat(1_000_000));
  await storage.set('list', ['short']);
  expect(JSON.stringify(await rows())).not.toContain('xx');
  await storage.remove('list');
  expect(await rows()).toEqual([]);
});

it('treats a failed read as nothing stored', async () => {
  await storage.set('list', [1]);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  expect(await storage.get('list')).toBeNull();
  expect(await storage.get('list')).toEqual([1]);
});

if (Platform.OS === 'android') {
  it('reports a full store, keeps the earlier value, and can still make room', async () => {
    jest.replaceProperty(AsyncStorage, 'capacity', 1_000_000);
    const [first, larger] = [500_000, 900_000].map((length) => 'x'.repeat(length));
    await Promise.all([storage.set('list', first), storage.set('other', 'y'.repeat(400_000))]);
    await expect(storage.set('list', larger)).rejects.toThrow('SQLITE_FULL');
    expect(await storage.get('list')).toHaveLength(first.length);

    await storage.remove('other');
    await storage.set('list', larger);
    expect(await storage.get('list')).toHaveLength(larger.length);
  });
}
