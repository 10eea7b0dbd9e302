import { getDownloadingPaths } from '../db/queries/syncMedia';
import { useDatabaseQuery } from './useDatabaseQuery';

/** True while sync expects the media file from another phone. It reads nothing unless `isMissing`. */
export function useIsDownloading(filePath: string, isMissing: boolean): boolean {
  const { data } = useDatabaseQuery({
    queryKey: ['isDownloading', filePath],
    tables: ['sync_media_queue', 'settings'],
    query: async (connection) => (await getDownloadingPaths(connection, [filePath])).length > 0,
    enabled: isMissing,
  });
  return isMissing && data === true;
}
