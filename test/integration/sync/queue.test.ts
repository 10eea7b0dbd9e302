import { getTableName, sql } from 'drizzle-orm';

import { TABLES_BY_ENTITY } from '../../../src/db/queries/records';
import { syncMediaQueue, syncQueue } from '../../../src/db/schema';
import { editFindings } from '../../../src/services/findings/editFindings';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';

async function getQueuedEntities(context: TestContext): Promise<string[]> {
  const entries = await context.database.read((connection) => connection.select().from(syncQueue));
  return entries.map((entry) => entry.entity).sort();
}

test('every synced table has its triggers after all migrations', async () => {
  const context = await createTestContext();
  const rows = await context.database.read((connection) =>
    connection.values<[string]>(sql`select name from sqlite_master where type = 'trigger'`),
  );
  const expectedNames = [
    ...Object.values(TABLES_BY_ENTITY).flatMap((table) =>
      ['insert', 'update'].map((event) => `${getTableName(table)}_sync_${event}`),
    ),
    ...['photos', 'voice_notes', 'report_profiles'].flatMap((tableName) =>
      ['insert', 'update', 'delete'].map((event) => `${tableName}_media_${event}`),
    ),
  ];
  expect(rows.flat()).toEqual(expect.arrayContaining(expectedNames));
});

test('a record is queued once however often it changes', async () => {
  const context = await createTestContext();
  const finding = await captureFinding(context, { text: 'Crack', photos: 1 });
  await editFindings(context, [finding.id], { priority: 'critical' });
  expect(await getQueuedEntities(context)).toEqual(['finding', 'photo', 'visit']);
});

test('saving queues each media file', async () => {
  const context = await createTestContext();
  await captureFinding(context, { photos: 2, voiceNoteSeconds: 3 });
  const entries = await context.database.read((connection) => connection.select().from(syncMediaQueue));
  expect(entries).toHaveLength(3);
});
