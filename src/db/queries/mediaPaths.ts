import { ne } from 'drizzle-orm';

import { getDraftMediaPaths, getMediaPaths } from '../../domain/mediaPaths';
import type { Connection } from '../Database';
import { photos, voiceNotes } from '../schema';
import { getDraft } from './drafts';
import { selectRecords } from './records';

/** Returns every media path that the draft or a record, deleted or not, names. */
export async function getReferencedPaths(connection: Connection): Promise<Set<string>> {
  const profiles = await selectRecords(connection, 'reportProfile');
  const paths = new Set([
    ...profiles.flatMap(getMediaPaths),
    ...getDraftMediaPaths(await getDraft(connection)),
  ]);
  for (const table of [photos, voiceNotes]) {
    const rows = await connection
      .select({ path: table.filePath })
      .from(table)
      .where(ne(table.filePath, ''))
      .values();
    for (const [path] of rows) paths.add(path as string);
  }
  return paths;
}

export async function getUnreferencedPaths(
  connection: Connection,
  paths: readonly string[],
): Promise<string[]> {
  const referencedPaths = await getReferencedPaths(connection);
  return paths.filter((path) => !referencedPaths.has(path));
}
