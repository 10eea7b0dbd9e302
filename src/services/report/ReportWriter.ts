import type { Report } from '../../domain/report/reportModel';
import type { ServiceContext } from '../ServiceContext';
import type { ReportTask } from './ReportTask';

export interface WriteOptions {
  /** A new file in a temporary directory. A writer may keep working files beside it. */
  outputPath: string;
  task: ReportTask;
}

export type ReportWriter = (context: ServiceContext, report: Report, options: WriteOptions) => Promise<void>;
