type Cleanup = () => unknown;

const pendingCleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup): void {
  pendingCleanups.push(cleanup);
}

/** Runs every cleanup, even after one fails, and then throws the first failure. */
export async function runCleanups(): Promise<void> {
  const errors: unknown[] = [];
  for (const cleanup of pendingCleanups.splice(0).reverse()) {
    try {
      await cleanup();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
