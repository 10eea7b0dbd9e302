import type { ReportFormat } from '../records';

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
