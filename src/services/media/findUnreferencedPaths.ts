import { getReferencedPaths } from '../../db/queries/mediaPaths';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import type { ServiceContext } from '../ServiceContext';

/** Small enough that a Save never waits long for the database. */
const BATCH_SIZE = 100;

/** Returns those of `paths` that no record or draft names. */
export async function findUnreferencedPaths(
  { database }: ServiceContext,
  paths: readonly string[],
): Promise<string[]> {
  const unreferencedPaths: string[] = [];
  for (const batch of splitIntoBatches(paths, BATCH_SIZE)) {
    const referencedPaths = await database.read((connection) => getReferencedPaths(connection, batch));
    unreferencedPaths.push(...batch.filter((path) => !referencedPaths.has(path)));
  }
  return unreferencedPaths;
}
