import type { Dependencies } from '../../platform/Dependencies';
import { runWithWakeLock } from '../../platform/WakeLock';
import type { ServiceContext } from '../ServiceContext';
import { changeSettings } from '../settings/changeSettings';
import type { ExportedBackup } from './exportBackup';
import type { ArchiveFile } from './writeArchive';

/** Returns false when the user cancels the picker. */
export async function saveArchive(
  { directoryPicker, wakeLock }: Dependencies,
  { path }: ArchiveFile,
): Promise<boolean> {
  const directory = await directoryPicker.pickDirectory();
  if (directory === null) return false;
  await runWithWakeLock(wakeLock, () => directory.copyFile(path));
  return true;
}

export function shareArchive(
  { fileStore, shareSheet }: Dependencies,
  { path, fileName }: ArchiveFile,
): Promise<void> {
  return shareSheet.shareFile({ uri: fileStore.getUri(path), fileName, mimeType: 'application/zip' });
}

/**
 * Records nothing for an archive that restore would refuse. The share sheet does not report a cancellation, so
 * after sharing call it only when the user confirms.
 */
export async function recordBackup(context: ServiceContext, backup: ExportedBackup): Promise<void> {
  if (backup.isRestorable) await changeSettings(context, { lastBackupAt: backup.createdAt });
}

/** Returns false, and records nothing, when the user cancels the picker. */
export async function saveBackup(context: ServiceContext, backup: ExportedBackup): Promise<boolean> {
  const isSaved = await saveArchive(context, backup);
  if (isSaved) await recordBackup(context, backup);
  return isSaved;
}
