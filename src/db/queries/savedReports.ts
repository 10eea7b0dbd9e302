import { desc, eq, sql } from 'drizzle-orm';

import type { SavedReport } from '../../domain/report/savedReport';
import type { Connection } from '../Database';
import { savedReports } from '../schema';

/** Returns the newest first. Files that were made together keep their order. */
export function getSavedReports(connection: Connection, limit: number): Promise<SavedReport[]> {
  return connection
    .select()
    .from(savedReports)
    .orderBy(desc(savedReports.createdAt), sql`rowid`)
    .limit(limit);
}

export async function insertSavedReports(connection: Connection, reports: SavedReport[]): Promise<void> {
  await connection.insert(savedReports).values(reports);
}

export async function deleteSavedReport(connection: Connection, id: string): Promise<void> {
  await connection.delete(savedReports).where(eq(savedReports.id, id));
}
