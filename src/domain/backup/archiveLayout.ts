import { LIMITS } from '../../constants/limits';
import { createTooLargeError, createUnreadableError } from './errors';
import { DUMP_FILE_NAME, MANIFEST_FILE_NAME } from './format';

interface Entry {
  path: string;
  size: number;
}

export interface ArchiveLayout {
  /** The prefix of every entry of the backup: empty, or the directories that repacking added, with a "/". */
  rootPrefix: string;
  extractedBytes: number;
  dumpBytes: number;
}

const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)|\0/i;

function isManifestPath(path: string): boolean {
  const segments = path.split('/');
  return segments.at(-1) === MANIFEST_FILE_NAME && !segments.includes('__MACOSX');
}

/** Checks an archive's listing against the limits before extraction, and locates the backup in it. */
export function inspectEntries(entries: readonly Entry[]): ArchiveLayout {
  if (entries.length > LIMITS.backupEntries) {
    throw createTooLargeError(`Entry count ${entries.length} exceeds ${LIMITS.backupEntries}`);
  }
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafeEntry)
    throw createUnreadableError(`Entry path "${unsafeEntry.path}" leaves the output directory`);

  const [manifest, ...otherManifests] = entries.filter(({ path }) => isManifestPath(path));
  if (!manifest || otherManifests.length > 0) {
    throw createUnreadableError(`Expected exactly one entry named "${MANIFEST_FILE_NAME}"`);
  }
  const rootPrefix = manifest.path.slice(0, -MANIFEST_FILE_NAME.length);
  const dumpBytes = entries.find(({ path }) => path === rootPrefix + DUMP_FILE_NAME)?.size ?? 0;
  assertJsonSize(Math.max(manifest.size, dumpBytes));
  return { rootPrefix, dumpBytes, extractedBytes: entries.reduce((sum, { size }) => sum + size, 0) };
}

export function assertJsonSize(size: number): void {
  if (size > LIMITS.backupDumpBytes) {
    throw createTooLargeError(`JSON size ${size} exceeds ${LIMITS.backupDumpBytes} bytes`);
  }
}
