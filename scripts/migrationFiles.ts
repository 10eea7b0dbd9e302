import { readMigrationFiles } from 'drizzle-orm/migrator';

export const MIGRATIONS_DIRECTORY = 'src/db/migrations';
export const STATEMENTS_PATH = `${MIGRATIONS_DIRECTORY}/statements.json`;

/** Returns the statements of each of drizzle-kit's SQL files. */
export function readMigrationStatements(): string[][] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
    migration.sql.map((statement) => statement.trim()),
  );
}
