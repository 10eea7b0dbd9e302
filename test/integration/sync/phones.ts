import { grantPro } from '../../../dev/billing.fake';
import { getRecords, selectRecords } from '../../../src/db/queries/records';
import type { Entity, RecordsByEntity } from '../../../src/domain/records';
import type { SyncStatus } from '../../../src/domain/sync/syncStatus';
import type { Dependencies } from '../../../src/platform/Dependencies';
import { getSyncStatus } from '../../../src/services/sync/getSyncStatus';
import { runSync } from '../../../src/services/sync/runSync';
import { turnSyncOn } from '../../../src/services/sync/syncSettings';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

/** A fresh install with Pro and sync on. `account` is the directory of the fake cloud. */
export async function createSyncingPhone(
  account: string,
  overrides?: Partial<Dependencies>,
): Promise<TestContext> {
  const phone = await createTestContext(overrides);
  phone.cloud.setAccount(account);
  await grantPro(phone);
  await turnSyncOn(phone);
  return phone;
}

export async function createPhonePair(): Promise<{
  phoneA: TestContext;
  phoneB: TestContext;
  account: string;
}> {
  const account = createTemporaryDirectory();
  return { phoneA: await createSyncingPhone(account), phoneB: await createSyncingPhone(account), account };
}

export async function syncInOrder(...phones: TestContext[]): Promise<void> {
  for (const phone of phones) await runSync(phone);
}

export function readStatus(phone: TestContext): Promise<SyncStatus> {
  return phone.database.read((connection) => getSyncStatus(phone, connection));
}

export function readRecords<Name extends Entity>(
  phone: TestContext,
  entity: Name,
): Promise<RecordsByEntity[Name][]> {
  return phone.database.read(async (connection) =>
    (await selectRecords(connection, entity)).sort((left, right) => (left.id < right.id ? -1 : 1)),
  );
}

export async function findRecord<Name extends Entity>(
  phone: TestContext,
  entity: Name,
  id: string,
): Promise<RecordsByEntity[Name] | undefined> {
  return (await phone.database.read((connection) => getRecords(connection, entity, [id])))[0];
}

/** Returns the checksum of each photo's file by photo ID, or null for a missing file. */
export async function readPhotoChecksums(phone: TestContext): Promise<Record<string, string | null>> {
  const checksums: Record<string, string | null> = {};
  for (const { id, filePath } of await readRecords(phone, 'photo')) {
    const isPresent = filePath !== '' && (await phone.fileStore.getFileSize(filePath)) !== null;
    checksums[id] = isPresent ? await phone.fileStore.getChecksum(filePath) : null;
  }
  return checksums;
}
