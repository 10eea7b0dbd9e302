import type { Change } from '../../../src/domain/sync/changes';
import type { CloudFiles } from '../../../src/platform/CloudFiles';
import type { FileStore } from '../../../src/platform/FileStore';
import { INITIAL_CURSOR, type CloudStore } from '../../../src/services/sync/cloud/CloudStore';
import { createCloudStore } from '../../../src/services/sync/cloud/createCloudStore';
import { createNodeFileStore } from '../nodeFileStore';
import { createTemporaryDirectory } from '../temporaryDirectory';

/** One empty account of the implementation under test. */
export interface ContractAccount {
  connect(fileStore: FileStore): CloudFiles;
  signOut(): void;
}

const PHOTO_PATH = 'media/photos/crack.jpg';
const PHOTO_BYTES = Uint8Array.from([255, 216, 0, 1, 2, 128, 255, 217]);

export function createChange(name: string): Change {
  const record = { id: name, name, sections: [], format: 'pdf' as const, updatedAt: 1, deletedAt: null };
  return { formatVersion: 1, entity: 'reportTemplate', record };
}

export function createContractFileStore(): FileStore {
  // The space must survive the conversion from a URI to a plain path.
  return {
    ...createNodeFileStore(`${createTemporaryDirectory()}/Application Data`),
    getFreeBytes: async () => 0,
  };
}

let idCount = 0;

export function connectDevice(
  account: ContractAccount,
  deviceId: string,
  segmentSize?: number,
): { store: CloudStore; fileStore: FileStore; cloudFiles: CloudFiles } {
  const fileStore = createContractFileStore();
  const cloudFiles = account.connect(fileStore);
  const createId = (): string => `token${(idCount += 1)}`;
  return {
    store: createCloudStore({ cloudFiles, fileStore, createId }, deviceId, segmentSize),
    fileStore,
    cloudFiles,
  };
}

export function describeCloudStoreContract(createAccount: () => ContractAccount): void {
  describe('CloudStore contract', () => {
    let account: ContractAccount;
    let writer: ReturnType<typeof connectDevice>;
    let reader: ReturnType<typeof connectDevice>;

    beforeEach(async () => {
      account = createAccount();
      writer = connectDevice(account, 'writer');
      reader = connectDevice(account, 'reader');
      await writer.fileStore.writeFile(PHOTO_PATH, PHOTO_BYTES);
    });

    test('an empty account lists nothing', async () => {
      expect(await reader.store.list(INITIAL_CURSOR)).toMatchObject({
        changes: [],
        hasMore: false,
        waitingFileCount: 0,
      });
    });

    test('another device lists a change with its text intact', async () => {
      const change = createChange('Łazienka 🚿\r\n--foo_bar_baz-- "5 m²"');
      await writer.store.put([change], INITIAL_CURSOR);
      expect((await reader.store.list(INITIAL_CURSOR)).changes).toMatchObject([
        { deviceId: 'writer', content: change },
      ]);
    });

    test('a cursor excludes what it covers', async () => {
      const writerCursor = await writer.store.put([createChange('first')], INITIAL_CURSOR);
      const { cursor } = await reader.store.list(INITIAL_CURSOR);
      await writer.store.put([createChange('second')], writerCursor);
      expect((await reader.store.list(cursor)).changes).toMatchObject([{ content: createChange('second') }]);
    });

    test('a put with a stale cursor replaces nothing and is still listed', async () => {
      await writer.store.put([createChange('first')], INITIAL_CURSOR);
      const { cursor } = await reader.store.list(INITIAL_CURSOR);
      await writer.store.put([createChange('second')], INITIAL_CURSOR);
      expect((await reader.store.list(cursor)).changes).toMatchObject([{ content: createChange('second') }]);
      expect((await reader.store.list(INITIAL_CURSOR)).changes).toHaveLength(2);
    });

    test('a partial log file waits, and is read once it is whole', async () => {
      const path = 'log-writer.1/0001-a.json';
      await writer.cloudFiles.writeText(path, '[{"formatVer');
      const page = await reader.store.list(INITIAL_CURSOR);
      expect(page).toMatchObject({ changes: [], waitingFileCount: 1 });
      await writer.cloudFiles.writeText(path, JSON.stringify([createChange('first')]));
      expect((await reader.store.list(page.cursor)).changes).toHaveLength(1);
    });

    test('media arrives byte for byte', async () => {
      const media = await writer.store.putMedia(PHOTO_PATH, 1);
      expect(await reader.store.getMedia(PHOTO_PATH, media)).toBe(true);
      expect(await reader.fileStore.readBytes(PHOTO_PATH)).toEqual(PHOTO_BYTES);
    });

    test('a short media file is not stored, and a repeated upload replaces it', async () => {
      const media = await writer.store.putMedia(PHOTO_PATH, 1);
      await writer.cloudFiles.writeText(media.cloudId, '');
      expect(await reader.store.getMedia(PHOTO_PATH, media)).toBe(false);
      expect(await reader.fileStore.getFileSize(PHOTO_PATH)).toBeNull();
      await writer.store.putMedia(PHOTO_PATH, 1);
      expect(await reader.store.getMedia(PHOTO_PATH, media)).toBe(true);
    });

    test('deleted media is gone, and deleting it again is not an error', async () => {
      const media = await writer.store.putMedia(PHOTO_PATH, 1);
      await reader.store.delete(media.cloudId);
      await reader.store.delete(media.cloudId);
      expect(await reader.store.getMedia(PHOTO_PATH, media)).toBe(false);
    });

    test('a signed-out account rejects with signedOut', async () => {
      account.signOut();
      await expect(reader.store.list(INITIAL_CURSOR)).rejects.toMatchObject({ code: 'signedOut' });
      await expect(writer.store.put([createChange('first')], INITIAL_CURSOR)).rejects.toMatchObject({
        code: 'signedOut',
      });
    });
  });
}
