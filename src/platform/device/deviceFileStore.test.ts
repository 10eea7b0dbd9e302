import { deviceFileStore } from './deviceFileStore';

const ROOT = 'file:///documents/';
const mockDisk = { fileSizes: new Map(), directories: new Set(), maxWriteSize: Infinity };

// As in the native code: a write needs its parent directory, deleting a missing path throws, and a move
// deletes its destination before it opens its source. A `content://` source is a pipe, whose size is 0.
jest.mock('expo-file-system', () => {
  const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));
  class Directory {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return mockDisk.directories.has(this.uri);
    }
    create() {
      mockDisk.directories.add(this.uri);
    }
  }
  class File {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return mockDisk.fileSizes.has(this.uri);
    }
    get size() {
      return mockDisk.fileSizes.get(this.uri) ?? 0;
    }
    get parentDirectory() {
      return new Directory(getParentUri(this.uri));
    }
    write(content, options) {
      if (!this.parentDirectory.exists) throw new Error('parent directory does not exist');
      mockDisk.fileSizes.set(
        this.uri,
        (options?.append ? this.size : 0) + Math.min(content.length, mockDisk.maxWriteSize),
      );
    }
    delete() {
      if (!mockDisk.fileSizes.delete(this.uri)) throw new Error('path does not exist');
    }
    async copy(destination, options) {
      if (destination.exists && !options?.overwrite) throw new Error('destination already exists');
      mockDisk.fileSizes.delete(destination.uri);
      if (!this.exists) throw new Error('source does not exist');
      destination.write(new Uint8Array(this.uri.startsWith('content://') ? 0 : this.size));
    }
    async move(destination, options) {
      await this.copy(destination, options);
      this.delete();
    }
  }
  return { Directory, File, Paths: { document: { uri: 'file:///documents/' } } };
});

// The mock above has no `md5`, `list` or directory `delete`, so that a blocking call fails its test.
jest.mock('expo-file-system/legacy', () => ({
  copyAsync: async ({ from, to }) => mockDisk.fileSizes.set(to, mockDisk.fileSizes.get(from)),
  deleteAsync: async (uri) => mockDisk.directories.delete(uri),
  getInfoAsync: async (uri, { md5 }) =>
    mockDisk.fileSizes.has(uri) ? { exists: true, md5: md5 ? 'digest' : undefined } : { exists: false },
  async readDirectoryAsync(uri) {
    if (!mockDisk.directories.has(uri)) throw new Error('directory does not exist');
    return [...mockDisk.directories, ...mockDisk.fileSizes.keys()]
      .filter((childUri) => childUri.slice(0, childUri.lastIndexOf('/')) === uri)
      .map((childUri) => childUri.slice(uri.length + 1));
  },
}));

beforeEach(() => {
  Object.assign(mockDisk, { fileSizes: new Map(), directories: new Set(), maxWriteSize: Infinity });
});

test('getUri percent-encodes each segment', () => {
  expect(deviceFileStore.getUri('reports/Plot [14] 50%.pdf')).toBe(
    `${ROOT}reports/Plot%20%5B14%5D%2050%25.pdf`,
  );
});

test.each(['../SQLite/snagwren.db', 'media/../../x', '/media/a.jpg', 'file:///a.jpg'])(
  'refuses the path %s',
  async (path) => {
    await expect(deviceFileStore.deletePath(path)).rejects.toThrow('must be relative');
  },
);

test('appendBytes creates the parent directory and extends the file', async () => {
  await deviceFileStore.appendBytes('temporary/dump.json', new Uint8Array(3));
  await deviceFileStore.appendBytes('temporary/dump.json', new Uint8Array(4));

  expect(await deviceFileStore.getFileSize('temporary/dump.json')).toBe(7);
});

test('a short write rejects', async () => {
  mockDisk.maxWriteSize = 2;

  await expect(deviceFileStore.writeFile('media/a.jpg', new Uint8Array(5))).rejects.toThrow('Short write');
});

test('moveFromUri replaces the destination and removes the source', async () => {
  mockDisk.fileSizes.set('file:///cache/photo.jpg', 9);
  await deviceFileStore.writeFile('media/a.jpg', 'old');

  await deviceFileStore.moveFromUri('file:///cache/photo.jpg', 'media/a.jpg');

  expect([...mockDisk.fileSizes]).toEqual([[`${ROOT}media/a.jpg`, 9]]);
});

test.each(['content://picked/1', 'file:///cache/a.zip'])('copyFromUri copies all of %s', async (uri) => {
  mockDisk.fileSizes.set(uri, 9);

  await deviceFileStore.copyFromUri(uri, 'temporary/backup.zip');

  expect([...mockDisk.fileSizes]).toEqual([
    [uri, 9],
    [`${ROOT}temporary/backup.zip`, 9],
  ]);
});

test('moving a missing file keeps the destination', async () => {
  await deviceFileStore.writeFile('media/a.jpg', 'old');

  await expect(deviceFileStore.moveFile('temporary/a.jpg', 'media/a.jpg')).rejects.toThrow('does not exist');

  expect(await deviceFileStore.getFileSize('media/a.jpg')).toBe(3);
});

test('a missing path has no size and no entries, and deleting it succeeds', async () => {
  await deviceFileStore.deletePath('missing');

  expect(await deviceFileStore.getFileSize('missing')).toBeNull();
  expect(await deviceFileStore.listDirectory('missing')).toEqual([]);
});

test('getChecksum rejects for a file that cannot be read', async () => {
  await expect(deviceFileStore.getChecksum('media/a.jpg')).rejects.toThrow('missing or unreadable');
});

test('getChecksum returns the MD5 digest', async () => {
  await deviceFileStore.writeFile('media/a.jpg', 'a');

  expect(await deviceFileStore.getChecksum('media/a.jpg')).toBe('digest');
});

test('listDirectory returns the names of files and directories', async () => {
  await deviceFileStore.writeFile('media/photos/a.jpg', 'a');
  await deviceFileStore.writeFile('media/b.txt', 'b');

  expect(await deviceFileStore.listDirectory('media')).toEqual(['photos', 'b.txt']);
});

test.each(['media/photos', 'media/b.txt'])('deletePath deletes %s', async (path) => {
  await deviceFileStore.writeFile('media/photos/a.jpg', 'a');
  await deviceFileStore.writeFile('media/b.txt', 'b');

  await deviceFileStore.deletePath(path);

  expect(await deviceFileStore.listDirectory('media')).toHaveLength(1);
});
