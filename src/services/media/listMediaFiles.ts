import { MEDIA_DIRECTORIES } from '../../domain/mediaPaths';
import type { FileStore } from '../../platform/FileStore';

/** Returns the path of every original on disk, whether or not a record names it. */
export async function listMediaFiles(fileStore: FileStore): Promise<string[]> {
  let paths: string[] = [];
  for (const directory of MEDIA_DIRECTORIES) {
    const names = await fileStore.listDirectory(directory);
    paths = paths.concat(names.map((name) => `${directory}/${name}`));
  }
  return paths;
}
