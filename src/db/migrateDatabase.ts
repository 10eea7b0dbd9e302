import { AppError } from '../domain/errors';
import type { SqlExecutor } from '../platform/SqlExecutor';
import migrations from './migrations/statements.json';
import { runInTransaction } from './runInTransaction';

/** Applies each migration after `user_version` in its own transaction. */
export async function migrateDatabase(executor: SqlExecutor): Promise<void> {
  const rows = await executor.executeStatement('pragma user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `Database user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
      { userMessage: 'Your data was saved by a newer version of Snagwren. Update the app to open it.' },
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(executor, async () => {
      for (const statement of statements) await executor.executeStatement(statement, []);
      await executor.executeStatement(`pragma user_version = ${index + 1}`, []);
    });
  }
}
