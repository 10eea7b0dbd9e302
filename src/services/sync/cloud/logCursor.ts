/**
 * A device's log is the directories `log-<deviceId>.<segment>`, each holding files `<sequence>-<token>.json`.
 *
 * The token keeps a file from being replaced when a number is used twice, as happens after a kill between upload
 * and bookkeeping, or on a phone restored from the platform's backup.
 */

/** For each log directory: the files read, or only their count once every sequence number has been read. */
export type LogCursor = Record<string, string[] | number>;

const DIRECTORY_PATTERN = /^log-([\w-]+)\.(\d+)$/;
const FILE_PATTERN = /^(\d{4})-\w+\.json$/;

export function parseCursor(cursor: string): LogCursor {
  return JSON.parse(cursor) as LogCursor;
}

/** Returns a cursor that covers no file and still identifies the account. */
export function rewindCursor(cursor: string): string {
  return JSON.stringify(Object.fromEntries(Object.keys(parseCursor(cursor)).map((name) => [name, []])));
}

export function parseLogDirectory(name: string): { deviceId: string; segment: number } | null {
  const [, deviceId, segment] = DIRECTORY_PATTERN.exec(name) ?? [];
  return deviceId === undefined ? null : { deviceId, segment: Number(segment) };
}

export function isLogFile(name: string): boolean {
  return FILE_PATTERN.test(name);
}

function getSequenceNumbers(fileNames: readonly string[]): Set<number> {
  return new Set(fileNames.map((name) => Number.parseInt(name, 10)));
}

/** Counts the sequence numbers up to the highest in either list for which no file has been read. */
export function countWaitingFiles(listedNames: readonly string[], readNames: readonly string[]): number {
  const highestNumber = Math.max(0, ...getSequenceNumbers([...listedNames, ...readNames]));
  return highestNumber - getSequenceNumbers(readNames).size;
}

export function createCursorEntry(readNames: string[], segmentSize: number): LogCursor[string] {
  return getSequenceNumbers(readNames).size >= segmentSize ? readNames.length : readNames;
}

export interface LogPosition {
  directory: string;
  fileName: string;
  /** The files of `directory` that the cursor already covers. */
  readNames: string[];
}

export function getNextLogPosition(
  cursor: LogCursor,
  deviceId: string,
  token: string,
  segmentSize: number,
): LogPosition {
  const ownSegments = Object.keys(cursor)
    .map(parseLogDirectory)
    .flatMap((log) => (log?.deviceId === deviceId ? log.segment : []));
  for (let segment = Math.max(1, ...ownSegments); ; segment += 1) {
    const directory = `log-${deviceId}.${segment}`;
    const readNames = cursor[directory] ?? [];
    if (typeof readNames === 'number') continue;
    const sequenceNumber = Math.max(0, ...getSequenceNumbers(readNames)) + 1;
    if (sequenceNumber > segmentSize) continue;
    return { directory, fileName: `${String(sequenceNumber).padStart(4, '0')}-${token}.json`, readNames };
  }
}
