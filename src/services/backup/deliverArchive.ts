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

/** The share sheet does not report a cancellation, so after sharing only the user's word records a backup. */
export function recordBackup(context: ServiceContext, { createdAt }: ExportedBackup): Promise<void> {
  return changeSettings(context, { lastBackupAt: createdAt });
}

/** Returns false, and records nothing, when the user cancels the picker. */
export async function saveBackup(context: ServiceContext, backup: ExportedBackup): Promise<boolean> {
  const isSaved = await saveArchive(context, backup);
  if (isSaved) await recordBackup(context, backup);
  return isSaved;
}
