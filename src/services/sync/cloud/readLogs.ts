import type { RawChange } from '../../../domain/sync/changes';
import { createCloudError } from '../../../domain/sync/cloudErrors';
import type { CloudFiles } from '../../../platform/CloudFiles';
import type { ChangePage } from './CloudStore';
import {
  countWaitingFiles,
  createCursorEntry,
  isLogFile,
  parseCursor,
  parseLogDirectory,
  type LogCursor,
} from './logCursor';

/** Bounds the memory of a page. */
const PAGE_CHANGE_COUNT = 2_000;

/** Returns null for a file that is missing, empty or partial, all of which mean "retry". */
async function readLogFile(files: CloudFiles, path: string, deviceId: string): Promise<RawChange[] | null> {
  const text = await files.readText(path);
  let contents: unknown;
  try {
    contents = JSON.parse(text ?? '');
  } catch {
    return null;
  }
  if (!Array.isArray(contents)) return null;
  return contents.map((content: unknown, index) => ({ id: `${path}#${index}`, deviceId, content }));
}

/** No platform call names the iCloud account, so an account is recognized by the logs that it holds. */
export async function listVerifiedRoot(files: CloudFiles, cursor: LogCursor): Promise<string[]> {
  const rootNames = await files.listDirectory('');
  const knownNames = Object.keys(cursor);
  if (knownNames.length === 0 || rootNames.some((name) => knownNames.includes(name))) return rootNames;
  throw createCloudError('accountChanged', `None of the ${knownNames.length} known log directories exists`);
}

/**
 * Returns the unfinished directories and one finished directory. Finished ones take turns, because a restored
 * phone can add a file to one, and listing them all would make each run cost more than the last.
 */
function selectDirectories(cursor: LogCursor, rootNames: readonly string[]): string[] {
  const finishedName = Object.keys(cursor).find((name) => typeof cursor[name] === 'number');
  const openNames = rootNames.filter((name) => typeof cursor[name] !== 'number').sort();
  return finishedName === undefined ? openNames : [...openNames, finishedName];
}

export async function readLogs(files: CloudFiles, since: string, segmentSize: number): Promise<ChangePage> {
  const cursor = parseCursor(since);
  const rootNames = await listVerifiedRoot(files, cursor);

  const entries = new Map(Object.entries(cursor));
  const changes: RawChange[] = [];
  let readFileCount = 0;
  let waitingFileCount = 0;
  for (const directory of selectDirectories(cursor, rootNames)) {
    const log = parseLogDirectory(directory);
    if (log === null || changes.length >= PAGE_CHANGE_COUNT) continue;
    const listedNames = (await files.listDirectory(directory)).filter(isLogFile).sort();
    const entry = entries.get(directory) ?? [];
    // Re-inserting moves the directory to the end of the rotation.
    entries.delete(directory);
    if (typeof entry === 'number' && listedNames.length <= entry) {
      entries.set(directory, entry);
      continue;
    }
    const readNames = new Set(typeof entry === 'number' ? [] : entry);
    for (const name of listedNames) {
      if (readNames.has(name) || changes.length >= PAGE_CHANGE_COUNT) continue;
      const fileChanges = await readLogFile(files, `${directory}/${name}`, log.deviceId);
      if (fileChanges === null) continue;
      changes.push(...fileChanges);
      readNames.add(name);
      readFileCount += 1;
    }
    waitingFileCount += countWaitingFiles(listedNames, [...readNames]);
    entries.set(directory, createCursorEntry([...readNames], segmentSize));
  }
  return {
    changes,
    cursor: JSON.stringify(Object.fromEntries(entries)),
    hasMore: changes.length >= PAGE_CHANGE_COUNT,
    readFileCount,
    waitingFileCount,
  };
}
