import { forEachYielding } from '../background/forEachYielding';
import type { ServiceContext } from '../ServiceContext';
import { findUnreferencedPaths } from './findUnreferencedPaths';

/**
 * Deletes those of `paths` that no record or draft names. The caller holds the media lock, unless the files
 * were the draft's, which no backup lists. A failure is logged and not thrown:
 * the caller's change is already decided, and the purge job finds the files again.
 */
export async function deleteUnreferencedMedia(
  context: ServiceContext,
  paths: readonly string[],
): Promise<void> {
  if (paths.length === 0) return;
  try {
    const unreferencedPaths = await findUnreferencedPaths(context, paths);
    await forEachYielding(unreferencedPaths, (path) => context.fileStore.deletePath(path));
  } catch (error) {
    context.logError(error);
  }
}
