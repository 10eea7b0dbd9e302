import { useQuery } from '@tanstack/react-query';

import { getDownloadingFiles } from '../services/sync/getDownloadingFiles';
import { useServiceContext } from './useServiceContext';

/** True while the media file is on its way from another phone. It reads nothing unless `mayBeMissing`. */
export function useIsDownloading(filePath: string, mayBeMissing = true): boolean {
  const context = useServiceContext();
  const { data } = useQuery({
    queryKey: ['isDownloading', filePath],
    queryFn: async () => (await getDownloadingFiles(context, [filePath])).size > 0,
    meta: { tables: ['sync_media_queue', 'settings'] },
    enabled: mayBeMissing,
  });
  return mayBeMissing && data === true;
}
