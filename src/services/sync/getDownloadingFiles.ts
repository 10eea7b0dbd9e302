import { getDownloadingPaths } from '../../db/queries/syncMedia';
import type { ServiceContext } from '../ServiceContext';

/** Returns those of `paths` that are not on this phone and that sync expects from another. */
export async function getDownloadingFiles(
  context: ServiceContext,
  paths: readonly string[],
): Promise<Set<string>> {
  const expectedPaths = await context.database.read((connection) => getDownloadingPaths(connection, paths));
  const downloadingPaths = new Set<string>();
  for (const path of expectedPaths) {
    if ((await context.fileStore.getFileSize(path)) === null) downloadingPaths.add(path);
  }
  return downloadingPaths;
}
