import { DIRECTORIES } from '../constants/directories';
import { openDatabase, type Database } from '../db/Database';
import { initializeSettings } from '../db/queries/settings';
import type { Dependencies } from '../platform/Dependencies';

/** The first parameter of every service. */
export interface ServiceContext extends Dependencies {
  database: Database;
}

/** Discards the unfinished files of the previous process, then opens and migrates the database. */
export async function createServiceContext(dependencies: Dependencies): Promise<ServiceContext> {
  // First, because an interrupted export or restore may hold the space that the database needs.
  await dependencies.fileStore.deletePath(DIRECTORIES.temporary).catch(dependencies.logError);
  const database = await openDatabase(await dependencies.openSqlExecutor());
  try {
    await database.write((connection) => initializeSettings(connection, dependencies.createId()));
  } catch (error) {
    await database.close();
    throw error;
  }
  return { ...dependencies, database };
}
