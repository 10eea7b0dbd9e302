import { formatCount, formatFileSize } from '../formatQuantities';
import type { ReportFormat } from '../records';
import { REPORT_FORMAT_NAMES } from './reportRequest';

/** A report file on this phone. It is never synced or backed up. */
export interface SavedReport {
  id: string;
  title: string;
  /** The date range and the filters, or null for a whole visit. */
  description: string | null;
  format: ReportFormat;
  filePath: string;
  byteCount: number;
  findingCount: number;
  createdAt: number;
}

/** "PDF · 19 findings · 2.1 MB". */
export function describeFile({ format, findingCount, byteCount }: SavedReport): string {
  return [REPORT_FORMAT_NAMES[format], formatCount(findingCount, 'finding'), formatFileSize(byteCount)].join(
    ' · ',
  );
}
