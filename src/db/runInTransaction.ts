import type { SqlExecutor } from '../platform/SqlExecutor';

/** Commits when `action` resolves, and rolls back when it or the commit throws. */
export async function runInTransaction<Result>(
  executor: SqlExecutor,
  action: () => Promise<Result>,
): Promise<Result> {
  await executor.executeStatement('begin immediate', []);
  try {
    const result = await action();
    await executor.executeStatement('commit', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and `rollback` fails. `error` is the cause to report.
    await Promise.allSettled([executor.executeStatement('rollback', [])]);
    throw error;
  }
}
