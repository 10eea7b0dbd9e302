import { deviceFileStore } from './deviceFileStore';

const ROOT = 'file:///documents/';
const mockDisk = { fileSizes: new Map(), directories: new Set(), maxWriteSize: Infinity };

// As in the native code: a write needs its parent directory, deleting a missing path throws, and a move
// deletes its destination before it opens its source.
jest.mock('expo-file-system', () => {
  const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));
  class Directory {
    constructor(uri) {
      this.uri = uri;
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockDisk.directories.has(this.uri);
    }
    create() {
      mockDisk.directories.add(this.uri);
    }
    delete() {
      if (!mockDisk.directories.delete(this.uri)) throw new Error('path does not exist');
    }
    list() {
      const isChild = (uri) => getParentUri(uri) === this.uri;
      return [
        ...[...mockDisk.directories].filter(isChild).map((uri) => new Directory(uri)),
        ...[...mockDisk.fileSizes.keys()].filter(isChild).map((uri) => new File(uri)),
      ];
    }
  }
  class File {
    md5 = null;
    constructor(uri) {
      this.uri = uri;
    }
    get name() {
      return this.uri.split('/').at(-1);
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
      destination.write(new Uint8Array(this.size));
    }
    async move(destination, options) {
      await this.copy(destination, options);
      this.delete();
    }
  }
  return { Directory, File, Paths: { document: { uri: 'file:///documents/' } } };
});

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

test('copyFromUri keeps the source', async () => {
  mockDisk.fileSizes.set('content://picked/1', 9);

  await deviceFileStore.copyFromUri('content://picked/1', 'temporary/backup.zip');

  expect([...mockDisk.fileSizes.keys()]).toEqual(['content://picked/1', `${ROOT}temporary/backup.zip`]);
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

test('listDirectory tells files from directories', async () => {
  await deviceFileStore.writeFile('media/photos/a.jpg', 'a');
  await deviceFileStore.writeFile('media/b.txt', 'b');

  expect(await deviceFileStore.listDirectory('media')).toEqual([
    { name: 'photos', isDirectory: true },
    { name: 'b.txt', isDirectory: false },
  ]);
});
