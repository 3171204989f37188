// Stands in for expo-file-system, its legacy calls and react-native-blob-util, with the habits
// of their iOS and Android sources. Paths are joined and encoded by expo-file-system's own code.
const { Platform } = require('react-native');

const { Paths: PathUtilities } = jest.requireActual('expo-file-system');

const android = Platform.OS === 'android';
const NO_SPACE = android
  ? 'write failed: ENOSPC (No space left on device)'
  : 'Das Volume ist voll.';

const pathOf = (uri) => decodeURIComponent(uri.replace('file://', '')).replace(/\/$/, '');
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

/** The phone's side. `entries` holds a Buffer for each file and null for each folder. */
const system = {
  reset() {
    Object.assign(system, {
      home: '/app/install 1',
      capacity: 10e9,
      /** The part of the free space that iOS has filled with files that it would purge. */
      purgeable: 0,
      /** What holds up the JavaScript thread: URLs that it parses, and bytes that it copies. */
      blocking: { urls: 0, bytes: 0 },
      /** How many files and folders the system has been asked about. */
      touched: 0,
      entries: new Map(),
      notBackedUp: [],
      progressListeners: 0,
      /** `(url, headers)` gives `{ status, body, cutAt }`, or never settles. */
      serve: null,
    });
    for (const name of ['documents', 'cache']) system.entries.set(`${system.home}/${name}`, null);
  },
  /** iOS gives the app a new folder at each update, and moves its files there. */
  updateApp() {
    const before = system.home;
    system.home = '/app/install 2';
    const moved = [...system.entries].map(([path, bytes]) => [
      path.replace(before, system.home),
      bytes,
    ]);
    system.entries = new Map(moved);
  },
  files: () => [...system.entries].filter(([, bytes]) => bytes).map(([path]) => path),
  read: (uri) => system.entries.get(pathOf(uri)),
  free: () =>
    [...system.entries.values()].reduce(
      (left, bytes) => left - (bytes?.length ?? 0),
      system.capacity,
    ),
};
system.reset();

function put(path, bytes) {
  if (system.entries.get(parentOf(path)) !== null) throw new Error(`No folder for ${path}`);
  if (bytes.length > system.free()) {
    system.entries.set(path, bytes.subarray(0, system.free()));
    throw new Error(NO_SPACE);
  }
  system.entries.set(path, bytes);
}

class Entry {
  constructor(...parts) {
    system.blocking.urls += 1;
    this.uri = PathUtilities.join(...parts);
  }
  get path() {
    // Android hands the address to java.net.URI.
    if (android && /[[\]^|{}`"<> ]/.test(this.uri)) throw new Error('Illegal character in path');
    return pathOf(this.uri);
  }
  get name() {
    return PathUtilities.basename(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error('Unable to delete: path does not exist');
    for (const path of system.entries.keys()) {
      if (`${path}/`.startsWith(`${this.path}/`)) system.entries.delete(path);
    }
  }
}

class Directory extends Entry {
  get exists() {
    return system.entries.get(this.path) === null;
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create: it already exists');
    const parent = new Directory(PathUtilities.dirname(this.uri));
    if (!parent.exists && !intermediates) throw new Error('Unable to create: no parent');
    if (!parent.exists) parent.create({ intermediates });
    system.entries.set(this.path, null);
  }
  list() {
    if (!this.exists) throw new Error('Unable to list: path does not exist');
    return [...system.entries]
      .filter(([path]) => parentOf(path) === this.path)
      .map(([path, bytes]) => entryAt(path, bytes));
  }
}

class File extends Entry {
  get exists() {
    return Boolean(system.entries.get(this.path));
  }
  get size() {
    return system.entries.get(this.path)?.length ?? 0;
  }
  get parentDirectory() {
    return new Directory(PathUtilities.dirname(this.uri));
  }
  async text() {
    return system.entries.get(this.path).toString();
  }
  write(text) {
    put(this.path, Buffer.from(text));
  }
  open() {
    const bytes = system.entries.get(this.path);
    const handle = { offset: 0, size: bytes.length, close() {} };
    return Object.assign(handle, {
      readBytes: (count) => bytes.subarray(handle.offset, handle.offset + count),
    });
  }
  copy(target) {
    system.blocking.bytes += this.size;
    if (target.exists) throw new Error('The destination already exists');
    put(target.path, system.entries.get(this.path));
  }
  move(target) {
    if (target.exists) throw new Error('The destination already exists');
    const bytes = system.entries.get(this.path);
    this.delete();
    put(target.path, bytes);
    this.uri = target.uri;
  }
}

const entryAt = (path, bytes) => new (bytes ? File : Directory)(`file://${encodeURI(path)}`);
const folder = (name) => new Directory(`file://${encodeURI(system.home)}/${name}/`);
const Paths = {
  get document() {
    return folder('documents');
  },
  get cache() {
    return folder('cache');
  },
  get availableDiskSpace() {
    return system.free() - (android ? 0 : system.purgeable);
  },
};

/** A call that the system answers off the JavaScript thread. */
const queued =
  (work) =>
  async (...values) => {
    system.touched += 1;
    return work(...values);
  };

function bytesAt(uri) {
  if (!system.read(uri)) throw new Error(`File '${uri}' could not be read`);
  return system.read(uri);
}

function makeFolder(path, intermediates) {
  if (intermediates && !system.entries.has(parentOf(path)) && parentOf(path)) {
    makeFolder(parentOf(path), true);
  }
  if (!intermediates && system.entries.has(path)) throw new Error('It already exists');
  system.entries.set(path, null);
}

const legacy = {
  getInfoAsync: queued((uri) => ({
    exists: system.entries.has(pathOf(uri)),
    size: system.read(uri)?.length,
  })),
  readAsStringAsync: queued((uri) => bytesAt(uri).toString()),
  writeAsStringAsync: queued((uri, text) => put(pathOf(uri), Buffer.from(text))),
  copyAsync: queued(({ from, to }) => put(pathOf(to), bytesAt(from))),
  moveAsync: queued(({ from, to }) => {
    const bytes = bytesAt(from);
    for (const uri of [from, to]) system.entries.delete(pathOf(uri));
    put(pathOf(to), bytes);
  }),
  makeDirectoryAsync: queued((uri, options) => makeFolder(pathOf(uri), options?.intermediates)),
  deleteAsync: queued((uri, options) => {
    const doomed = pathOf(uri);
    if (!system.entries.has(doomed) && !options?.idempotent) throw new Error('It does not exist');
    for (const path of system.entries.keys()) {
      if (`${path}/`.startsWith(`${doomed}/`)) system.entries.delete(path);
    }
  }),
  readDirectoryAsync: queued((uri) => {
    const folder = pathOf(uri);
    if (system.entries.get(folder) !== null) throw new Error('The directory could not be read');
    const inside = [...system.entries.keys()].filter((path) => parentOf(path) === folder);
    system.touched += inside.length;
    return inside.map((path) => path.slice(folder.length + 1));
  }),
  getFreeDiskStorageAsync: async () => system.free(),
};

const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };

/** Any reply's body is saved as the file. Android writes as it goes, and iOS only at the end. */
function createDownloadResumable(url, uri, { headers, sessionType }, onProgress) {
  let cancel;
  const cancelled = new Promise((resolve) => (cancel = resolve));
  return {
    async downloadAsync() {
      system.progressListeners += 1;
      const reply = await Promise.race([system.serve(url, headers), cancelled]);
      if (!reply) return null;
      const body = Buffer.from(reply.body).subarray(0, reply.cutAt);
      onProgress({ totalBytesWritten: body.length });
      const cut = reply.cutAt !== undefined;
      if (android || !cut) put(pathOf(uri), body);
      if (!cut) return { uri, status: reply.status ?? 200 };
      if (!android && sessionType !== FileSystemSessionType.FOREGROUND) return cancelled;
      throw new Error(android ? 'unexpected end of stream' : 'The network connection was lost.');
    },
    async cancelAsync() {
      system.progressListeners -= 1;
      cancel(null);
    },
  };
}

const blobUtil = {
  fs: {
    exists: async (path) => system.entries.has(path),
    // It takes a plain path, not an address.
    hash: async (path, algorithm) =>
      require('node:crypto').createHash(algorithm).update(system.entries.get(path)).digest('hex'),
  },
  ios: { excludeFromBackupKey: jest.fn(async (path) => system.notBackedUp.push(path)) },
  android: { actionViewIntent: jest.fn(async () => true) },
};

module.exports = {
  get documentDirectory() {
    return `file://${encodeURI(system.home)}/documents/`;
  },
  get cacheDirectory() {
    return `file://${encodeURI(system.home)}/cache/`;
  },
  system,
  Directory,
  File,
  Paths,
  FileSystemSessionType,
  createDownloadResumable,
  blobUtil,
};
Object.assign(module.exports, legacy);
