/** The backup archive. `docs/data-formats.md` describes it. */
import { DIRECTORIES } from '../../constants/directories';
import { getMediaPaths } from '../mediaPaths';
import { ENTITIES, type Entity, type RecordsByEntity } from '../records';
import type { Settings } from '../settings';

export const BACKUP_FORMAT = 'snagwren-backup';
/** The version of the archive's layout. Records have their own, `RECORD_FORMAT_VERSION`. */
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';
export const DUMP_FILE_NAME = 'records.json';

export interface FileDigest {
  size: number;
  md5: string;
}

export interface BackupFile extends FileDigest {
  /** The media path as records name it. */
  path: string;
}

export interface Manifest {
  format: typeof BACKUP_FORMAT;
  version: number;
  recordVersion: number;
  createdAt: number;
  /** Deleted records count too. */
  recordCounts: Record<Entity, number>;
  dump: FileDigest;
  files: BackupFile[];
  /** Media paths that a record names, and whose file the phone did not have. */
  missingFiles: string[];
}

export type BackupSettings = Pick<Settings, 'captureCount' | 'dailyReviewTime'>;

export type RecordSet = { [Name in Entity]: RecordsByEntity[Name][] };

export interface Dump {
  settings: BackupSettings;
  records: RecordSet;
}

/** What a user recognises their data by. Deleted records do not count. */
export interface ContentCounts {
  visitCount: number;
  findingCount: number;
  photoCount: number;
  voiceNoteCount: number;
}

/** The archive holds the content of the media directory at its root. */
export function getEntryPath(mediaPath: string): string {
  return mediaPath.slice(DIRECTORIES.media.length + 1);
}

export function getRecordSetMediaPaths(records: RecordSet): Set<string> {
  return new Set(ENTITIES.flatMap((entity) => records[entity].flatMap(getMediaPaths)));
}

export function countContent(records: RecordSet): ContentCounts {
  const findingIds = new Set(
    records.finding.filter((finding) => finding.deletedAt === null).map(({ id }) => id),
  );
  const countMedia = (media: { findingId: string; deletedAt: number | null }[]): number =>
    media.filter(({ findingId, deletedAt }) => deletedAt === null && findingIds.has(findingId)).length;
  return {
    visitCount: records.visit.filter((visit) => visit.deletedAt === null).length,
    findingCount: findingIds.size,
    photoCount: countMedia(records.photo),
    voiceNoteCount: countMedia(records.voiceNote),
  };
}
