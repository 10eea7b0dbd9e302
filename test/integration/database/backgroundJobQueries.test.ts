/** A Save waits for whatever holds the database, so background work must never read a whole large table. */
import { openDatabase } from '../../../src/db/Database';
import { getBackupStatus } from '../../../src/db/queries/backup';
import { PURGE_GRACE_MS, RETENTION_MS } from '../../../src/domain/retention';
import type { SqlExecutor } from '../../../src/platform/SqlExecutor';
import type { BackgroundJob } from '../../../src/services/background/BackgroundJob';
import { refreshEntitlement } from '../../../src/services/billing/subscription';
import { removePhoto } from '../../../src/services/findings/removePhoto';
import { createDerivedImageJob } from '../../../src/services/photos/derivedImageJob';
import { createNotificationJob } from '../../../src/services/reminders/notificationJob';
import type { ServiceContext } from '../../../src/services/ServiceContext';
import { createSyncJob } from '../../../src/services/sync/syncJob';
import { createTranscriptionJob } from '../../../src/services/transcription/transcriptionJob';
import { createPurgeJob } from '../../../src/services/trash/purgeJob';
import { capturePhotos } from '../../support/capturePhotos';
import { registerCleanup } from '../../support/cleanup';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { runJob } from '../../support/runJob';

const TABLE_SCAN_PATTERN =
  /^SCAN (findings|photos|annotations|voice_notes|reinspection_results|derived_image\w+)\b|^SEARCH \w+$/;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Runs `action` on a second connection, and returns the steps of its query plans that read a whole large table. */
async function findTableScans(
  action: (observedContext: ServiceContext) => Promise<unknown>,
): Promise<string[]> {
  const executor: SqlExecutor = await context.openSqlExecutor();
  const database = await openDatabase(executor);
  registerCleanup(() => database.close());
  const executeStatement = jest.spyOn(executor, 'executeStatement');
  await action({ ...context, database });

  const scans: string[] = [];
  for (const [sql, parameters] of [...executeStatement.mock.calls]) {
    const rows = await executor.executeStatement(`explain query plan ${sql}`, parameters);
    const steps = rows.map((row) => String(row.at(-1)));
    scans.push(...steps.filter((step) => TABLE_SCAN_PATTERN.test(step)).map((step) => `${step} in: ${sql}`));
  }
  return scans;
}

test.each<[string, (jobContext: ServiceContext) => BackgroundJob]>([
  ['derived image', createDerivedImageJob],
  ['transcription', (jobContext) => createTranscriptionJob(jobContext, jest.fn())],
  ['notification', createNotificationJob],
  ['sync', createSyncJob],
])('the %s job scans no large table after a capture', async (_, createJob) => {
  await capturePhotos(context, {});
  expect(await findTableScans((observedContext) => runJob(createJob(observedContext)))).toEqual([]);
});

test('the purge job scans no large table while it purges a photo', async () => {
  const photo = await capturePhotos(context, {});
  await removePhoto(context, photo.id);
  context.clock.advanceTime(RETENTION_MS);
  await runJob(createPurgeJob(context));
  context.clock.advanceTime(PURGE_GRACE_MS);
  expect(await findTableScans((observedContext) => runJob(createPurgeJob(observedContext)))).toEqual([]);
  expect(await context.fileStore.getFileSize(photo.filePath)).toBeNull();
});

test('the backup status scans only the small tables', async () => {
  const scans = await findTableScans(({ database }) => database.read(getBackupStatus));
  expect(scans.filter((scan) => !/^SEARCH (visits|list_items|report_\w+) /.test(scan))).toEqual([]);
});

test('the database is free while the keychain stores the entitlement', async () => {
  const readResults: string[] = [];
  jest.spyOn(context.secureStore, 'setItem').mockImplementation(async () => {
    readResults.push(await context.database.read(() => Promise.resolve('completed')));
  });
  await refreshEntitlement(context);
  expect(readResults).toEqual(['completed']);
});
