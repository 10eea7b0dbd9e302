import { DIRECTORIES } from '../constants/directories';
import { openDatabase, type Database } from '../db/Database';
import { initializeSettings } from '../db/queries/settings';
import type { Dependencies } from '../platform/Dependencies';

/** The first parameter of every service. */
export interface ServiceContext extends Dependencies {
  database: Database;
}

/** Opens and migrates the database, and discards the unfinished files of the previous process. */
export async function createServiceContext(dependencies: Dependencies): Promise<ServiceContext> {
  const database = await openDatabase(await dependencies.openSqlExecutor());
  try {
    await database.write((connection) => initializeSettings(connection, dependencies.createId()));
  } catch (error) {
    await database.close();
    throw error;
  }
  await dependencies.fileStore.deletePath(DIRECTORIES.temporary).catch(dependencies.logError);
  return { ...dependencies, database };
}
