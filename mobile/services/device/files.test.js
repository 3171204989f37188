import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { useSessionStore } from '../../stores/session';
import { useSettingsStore } from '../../stores/settings';
import { controlAppState } from '../../testing/appState';
import { system } from '../../testing/fakeFileSystem';
import { startLock, unlock } from '../lock';
import { files } from './files';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./biometrics', () => ({ biometrics: { verify: async () => 'passed' } }));
jest.mock('./appSwitcher', () => ({ hideFromAppSwitcher: async () => {} }));

const PDF = { fileName: 'SKU-1_Declaration-of-Conformity_v3_de.pdf', mime: 'application/pdf' };
const sharedUri = () => shareAsync.mock.lastCall[0];

beforeEach(() => {
  system.reset();
  jest.clearAllMocks();
  // As on iOS after Print and then Cancel.
  shareAsync.mockReturnValue(new Promise(() => {}));
});

describe('files', () => {
  it('are written, replaced, listed, moved and removed', async () => {
    await files.writeText('a/b/note.json', 'first');
    await files.writeText('a/b/note.json', 'second');
    await files.copyFrom((await files.open('a/b/note.json')).uri, 'a/copy');
    await files.move('a/copy', 'a/b/note.json');
    expect(await files.list('a/b')).toEqual(['note.json']);
    expect(Buffer.from(await files.readTail('a/b/note.json', 3)).toString()).toBe('ond');

    await files.remove('a');
    await files.remove('a');
    expect([await files.list('a'), await files.readText('a/b/note.json')]).toEqual([[], null]);
  });

  it('are found after an update has moved the app', async () => {
    await files.writeText('kept', 'abc');
    system.updateApp();
    expect(system.read((await files.open('kept')).uri).toString()).toBe('abc');
    expect(await files.sha256('kept')).toMatch(/^ba7816bf8f01cfea/);
  });

  it('stay out of iCloud backups', async () => {
    await files.writeText('kept', 'abc');
    expect(system.notBackedUp).toEqual(
      Platform.OS === 'ios' ? [`${system.home}/documents/files`] : [],
    );
  });

  it('count the space that iOS would purge as free', async () => {
    system.purgeable = system.capacity - 1000;
    expect(await files.freeBytes()).toBe(system.capacity);
    await expect(files.copyFrom('file:///gone.jpg', 'photo')).rejects.toThrow(/could not be read/);
  });

  it('are listed and copied without holding up the JavaScript thread', async () => {
    for (const name of ['a', 'b']) await files.writeText(`content/${name}`, 'a large pack');
    await files.list('content');
    await sharing.share('content/a', PDF);
    expect(system.blocking).toEqual({ urls: 0, bytes: 0 });
  });

  it('name a full disk, whatever the system’s language, and keep the earlier text', async () => {
    await files.writeText('note', 'first');
    system.capacity = 10;
    await expect(files.writeText('note', 'much longer text')).rejects.toMatchObject({
      code: 'disk-full',
    });
    expect(await files.readText('note')).toBe('first');
  });
});

describe('sharing', () => {
  beforeEach(() => files.writeText('content/0a1b', 'version 3'));

  it('hands over a copy under its name, without waiting for the sheet', async () => {
    await sharing.share('content/0a1b', PDF);
    expect(sharedUri().split('/').at(-1)).toBe(PDF.fileName);
    expect(system.read(sharedUri()).toString()).toBe('version 3');
    expect(shareAsync.mock.lastCall[1].mimeType).toBe(PDF.mime);
  });

  it('leaves an earlier copy of the same name to the app that is reading it', async () => {
    await sharing.share('content/0a1b', PDF);
    const earlier = sharedUri();
    await files.writeText('content/2c3d', 'other bytes');
    await sharing.share('content/2c3d', PDF);
    expect(system.read(earlier).toString()).toBe('version 3');
  });

  it.each(['../../Report.pdf', 'Größe 100% #1?.pdf', 'Test [final] {2}^|`.pdf'])(
    'keeps a copy named %s where it is cleared',
    async (fileName) => {
      await sharing.share('content/0a1b', { ...PDF, fileName });
      expect(system.read(sharedUri()).toString()).toBe('version 3');
      await sharing.removeCopies();
      expect(system.files()).toEqual([`${system.home}/documents/files/content/0a1b`]);
    },
  );

  it('reports a sheet that fails to open', async () => {
    shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
    const failure = await new Promise((resolve) => sharing.share('content/0a1b', PDF, resolve));
    expect(failure.message).toMatch(/couldn’t be handed to another app/);
  });

  it('opens a file in another app in the platform’s own way', async () => {
    await sharing.openElsewhere('content/0a1b', PDF);
    const intent = [[system.files().at(-1), PDF.mime]];
    expect(BlobUtil.android.actionViewIntent.mock.calls).toEqual(
      Platform.OS === 'android' ? intent : [],
    );
    expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('a share that is ready while the app is away', () => {
  const settle = () => new Promise((resolve) => setTimeout(resolve));
  let stopLock;
  let sharingDone;

  beforeEach(async () => {
    await files.writeText('content/0a1b', 'version 3');
    const moveApp = controlAppState();
    useSessionStore.setState({ status: 'signedIn' });
    useSettingsStore.setState({ lockEnabled: true });
    stopLock = startLock();
    await unlock();

    moveApp('inactive', 'background');
    sharingDone = sharing.share('content/0a1b', PDF);
    await settle();
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60_000);
    moveApp('active');
    later.mockRestore();
    await settle();
  });
  afterEach(() => stopLock());

  it('waits until the lock has been opened', async () => {
    expect(shareAsync).not.toHaveBeenCalled();
    await unlock();
    await sharingDone;
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('is dropped by a sign-out from the lock screen', async () => {
    await sharing.removeCopies();
    useSessionStore.setState({ status: 'signedOut' });
    await sharingDone;
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
