import { DIRECTORIES } from '../constants/directories';
import type { Draft } from './draft';
import type { Entity, RecordsByEntity } from './records';

export const MEDIA_DIRECTORIES = [DIRECTORIES.photos, DIRECTORIES.audio, DIRECTORIES.branding] as const;

const MEDIA_PATH_PATTERN = new RegExp(`^(?:${MEDIA_DIRECTORIES.join('|')})/\\w[\\w.-]{0,199}$`);

/** True when `path` is a plain file name directly inside one of `MEDIA_DIRECTORIES`. */
export function isMediaPath(path: string): boolean {
  return MEDIA_PATH_PATTERN.test(path);
}

/** Returns the media files that `record` names, deleted or not. A bare tombstone names none. */
export function getMediaPaths(record: RecordsByEntity[Entity]): string[] {
  if ('filePath' in record) return record.filePath === '' ? [] : [record.filePath];
  if ('logo' in record) return [record.logo, record.signature].flatMap((image) => image?.filePath ?? []);
  return [];
}

export function getDraftMediaPaths({ photos, voiceNote }: Draft): string[] {
  return [...photos, voiceNote].flatMap((media) => media?.filePath ?? []);
}
