import { statSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { exportBackup } from '../../src/services/backup/exportBackup';
import type { TaskOptions } from '../../src/services/backup/progress';
import { restoreBackup, type RestoreResult } from '../../src/services/backup/restoreBackup';
import { stageBackup, type StagedBackup } from '../../src/services/backup/stageBackup';
import type { ServiceContext } from '../../src/services/ServiceContext';

export const SILENT_TASK: TaskOptions = { onProgress: () => undefined, signal: new AbortController().signal };

/** Exports a backup and returns its absolute path, which lasts until the next export or launch. */
export async function exportBackupFile(
  context: ServiceContext & { documentDirectory: string },
): Promise<string> {
  return join(context.documentDirectory, (await exportBackup(context, SILENT_TASK)).path);
}

export function stageBackupFile(
  context: ServiceContext,
  archivePath: string,
  options = SILENT_TASK,
): Promise<StagedBackup> {
  return stageBackup(
    context,
    { uri: pathToFileURL(archivePath).href, isTemporaryCopy: false, size: statSync(archivePath).size },
    options,
  );
}

export async function restoreBackupFile(
  context: ServiceContext,
  archivePath: string,
): Promise<RestoreResult> {
  return restoreBackup(context, await stageBackupFile(context, archivePath), SILENT_TASK.onProgress);
}
