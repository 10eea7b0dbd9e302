import type { Connection } from '../../db/Database';
import { getRecordPage } from '../../db/queries/backup';
import { selectRecords } from '../../db/queries/records';
import { getSettings } from '../../db/queries/settings';
import { describeVisitCycle } from '../../domain/backup/assertConsistent';
import type { BackupSettings } from '../../domain/backup/format';
import { getMediaPaths } from '../../domain/mediaPaths';
import { ENTITIES, type Entity } from '../../domain/records';
import type { FileStore } from '../../platform/FileStore';
import { assertNotAborted } from '../background/forEachYielding';
import type { TaskOptions } from './progress';

export interface DumpSummary {
  recordCounts: Record<Entity, number>;
  mediaPaths: string[];
  /** Why restore would refuse one of the records, or null when it would accept them all. */
  validationMessage: string | null;
}

/** Unlike a string, bytes are checked for a short write. */
export function appendText(fileStore: FileStore, path: string, text: string): Promise<void> {
  return fileStore.appendBytes(path, new TextEncoder().encode(text));
}

/** Writes a `Dump` as JSON, one page of records at a time, with one record on each line. */
export async function writeDump(
  connection: Connection,
  fileStore: FileStore,
  dumpPath: string,
  { onProgress, signal }: TaskOptions,
): Promise<DumpSummary> {
  const { validateRecord } = await import('../../domain/recordSchemas');
  const { captureCount, dailyReviewTime } = await getSettings(connection);
  const settings: BackupSettings = { captureCount, dailyReviewTime };
  const recordCounts = {} as Record<Entity, number>;
  const mediaPaths = new Set<string>();
  // Foreign keys guarantee the other references that restore checks.
  let validationMessage = describeVisitCycle(await selectRecords(connection, 'visit'));

  await appendText(fileStore, dumpPath, `{"settings":${JSON.stringify(settings)},"records":{`);
  for (const [entityIndex, entity] of ENTITIES.entries()) {
    await appendText(fileStore, dumpPath, `${entityIndex > 0 ? ',' : ''}\n"${entity}":[`);
    recordCounts[entity] = 0;
    let page = await getRecordPage(connection, entity, '');
    for (let lastRecord = page.at(-1); lastRecord; lastRecord = page.at(-1)) {
      assertNotAborted(signal);
      const lines = page.map((record) => JSON.stringify(record)).join(',\n');
      await appendText(fileStore, dumpPath, `${recordCounts[entity] > 0 ? ',' : ''}\n${lines}`);
      recordCounts[entity] += page.length;
      for (const record of page) {
        for (const path of getMediaPaths(record)) mediaPaths.add(path);
        const validation = validateRecord(entity, record);
        if (!validation.isValid) validationMessage ??= validation.message;
      }
      page = await getRecordPage(connection, entity, lastRecord.id);
    }
    await appendText(fileStore, dumpPath, ']');
    onProgress((entityIndex + 1) / ENTITIES.length);
  }
  await appendText(fileStore, dumpPath, '}}\n');
  return { recordCounts, mediaPaths: [...mediaPaths], validationMessage };
}
