import { countInboxFindings } from '../db/queries/findings';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useInboxCount(): number {
  return (
    useDatabaseQuery({ queryKey: ['inboxCount'], tables: ['findings'], query: countInboxFindings }).data ?? 0
  );
}
