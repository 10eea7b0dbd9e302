import { isNull, sql } from 'drizzle-orm';

import type { ReportTemplate } from '../../domain/records';
import type { Connection } from '../Database';
import { reportTemplates } from '../schema';
import { selectRecords } from './records';

/** Returns the live templates by name. */
export function getReportTemplates(connection: Connection): Promise<ReportTemplate[]> {
  return selectRecords(connection, 'reportTemplate', {
    where: isNull(reportTemplates.deletedAt),
    orderBy: [sql`${reportTemplates.name} collate nocase`],
  });
}
