/** Load this module with `await import`, to keep zod off the launch path. */
import { assertJsonSize } from '../../domain/backup/archiveLayout';
import { assertConsistent } from '../../domain/backup/assertConsistent';
import { createUnreadableError } from '../../domain/backup/errors';
import {
  DUMP_FILE_NAME,
  getEntryPath,
  MANIFEST_FILE_NAME,
  type BackupFile,
  type Dump,
  type FileDigest,
  type Manifest,
  type RecordSet,
} from '../../domain/backup/format';
import { parseBackupFile, parseDumpOutline, parseManifestOutline } from '../../domain/backup/schemas';
import { ENTITIES, type Entity, type RecordsByEntity } from '../../domain/records';
import { validateRecord } from '../../domain/recordSchemas';
import type { FileStore } from '../../platform/FileStore';
import { forEachYielding } from '../background/forEachYielding';
import { getFileDigest, isSameDigest } from './fileDigest';
import { createStepOptions, type TaskOptions } from './progress';

async function readJson(fileStore: FileStore, path: string): Promise<unknown> {
  // The archive's listing can understate a size.
  assertJsonSize((await fileStore.getFileSize(path)) ?? 0);
  return JSON.parse(await fileStore.readText(path));
}

async function assertFileIntact(fileStore: FileStore, path: string, expected: FileDigest): Promise<void> {
  if (!isSameDigest(await getFileDigest(fileStore, path), expected)) {
    throw createUnreadableError(
      `"${path}" is missing, or lacks size ${expected.size} and MD5 ${expected.md5}`,
    );
  }
}

async function readManifest(fileStore: FileStore, path: string): Promise<Manifest> {
  const outline = parseManifestOutline(await readJson(fileStore, path));
  const files: BackupFile[] = [];
  await forEachYielding(outline.files, (value) => {
    files.push(parseBackupFile(value));
  });
  return { ...outline, files };
}

async function parseRecords<Name extends Entity>(
  entity: Name,
  values: readonly unknown[],
  signal: AbortSignal,
): Promise<RecordsByEntity[Name][]> {
  const records: RecordsByEntity[Name][] = [];
  await forEachYielding(
    values,
    (value) => {
      const validation = validateRecord(entity, value);
      if (!validation.isValid) throw createUnreadableError(validation.message);
      records.push(validation.record);
    },
    { signal },
  );
  return records;
}

async function readDump(
  fileStore: FileStore,
  path: string,
  { onProgress, signal }: TaskOptions,
): Promise<Dump> {
  const outline = parseDumpOutline(await readJson(fileStore, path));
  const records: Partial<Record<Entity, unknown>> = {};
  for (const [index, entity] of ENTITIES.entries()) {
    records[entity] = await parseRecords(entity, outline.records[entity], signal);
    onProgress((index + 1) / ENTITIES.length);
  }
  return { settings: outline.settings, records: records as RecordSet };
}

/** Validates the version, every record, every reference and every file of the extracted backup. */
export async function readBackup(
  fileStore: FileStore,
  rootPrefix: string,
  options: TaskOptions,
): Promise<{ manifest: Manifest; dump: Dump }> {
  const manifest = await readManifest(fileStore, rootPrefix + MANIFEST_FILE_NAME);
  await assertFileIntact(fileStore, rootPrefix + DUMP_FILE_NAME, manifest.dump);
  const dump = await readDump(fileStore, rootPrefix + DUMP_FILE_NAME, createStepOptions(options, 0, 0.2));
  assertConsistent(dump.records, manifest);
  await forEachYielding(
    manifest.files,
    (file) => assertFileIntact(fileStore, rootPrefix + getEntryPath(file.path), file),
    createStepOptions(options, 0.2, 1),
  );
  return { manifest, dump };
}
