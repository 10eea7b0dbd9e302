import { ne } from 'drizzle-orm';

import { getDraftMediaPaths, getMediaPaths } from '../../domain/mediaPaths';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { photos, voiceNotes } from '../schema';
import { getDraft } from './drafts';
import { selectRecords } from './records';

/** Returns the media paths that the draft or a record, deleted or not, names. `candidates` limits the search. */
export async function getReferencedPaths(
  connection: Connection,
  candidates?: readonly string[],
): Promise<Set<string>> {
  const profiles = await selectRecords(connection, 'reportProfile');
  const paths = new Set([
    ...profiles.flatMap(getMediaPaths),
    ...getDraftMediaPaths(await getDraft(connection)),
  ]);
  for (const table of [photos, voiceNotes]) {
    const rows = await connection
      .select({ path: table.filePath })
      .from(table)
      .where(candidates === undefined ? ne(table.filePath, '') : isOneOf(table.filePath, candidates))
      .values();
    for (const [path] of rows) paths.add(path as string);
  }
  return paths;
}
