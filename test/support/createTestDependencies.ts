import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { inspect } from 'node:util';

import type { Dependencies } from '../../src/platform/Dependencies';
import type { SqlExecutor } from '../../src/platform/SqlExecutor';
import { registerCleanup } from './cleanup';
import {
  createNodeDependencies,
  createNodeStandIns,
  type NodeDependencies,
  type NodeStandIns,
} from './createNodeDependencies';
import { createTemporaryDirectory } from './temporaryDirectory';

export interface RelaunchOptions {
  /** Moves the app's files to another absolute path first, as an iOS update does. */
  moveContainer?: boolean;
}

export interface TestDependencies extends NodeDependencies {
  /** Returns and clears the errors passed to `logError`. One that is never taken fails the test. */
  takeLoggedErrors: () => unknown[];
  /** Ends this launch as a killed process does, and returns the dependencies of the next one. */
  relaunchDependencies: (options?: RelaunchOptions) => Promise<TestDependencies>;
}

async function launchDependencies(
  containerDirectory: string,
  standIns: NodeStandIns,
  overrides: Partial<Dependencies>,
): Promise<TestDependencies> {
  const dependencies = {
    ...(await createNodeDependencies(containerDirectory, standIns)),
    ...overrides,
  } as NodeDependencies;
  const executors: SqlExecutor[] = [];
  const loggedErrors: unknown[] = [];
  let isTerminated = false;

  async function terminateLaunch(): Promise<void> {
    isTerminated = true;
    for (const executor of executors.splice(0)) await executor.close();
  }

  registerCleanup(async () => {
    await terminateLaunch();
    if (loggedErrors.length > 0) {
      throw new Error(
        `logError received errors that takeLoggedErrors did not take:\n${inspect(loggedErrors)}`,
      );
    }
  });

  return {
    ...dependencies,
    logError(error) {
      // Work that was in flight at termination fails on the closed connection; a killed process logs nothing.
      if (!isTerminated) loggedErrors.push(error);
    },
    async openSqlExecutor() {
      const executor = await dependencies.openSqlExecutor();
      executors.push(executor);
      return executor;
    },
    takeLoggedErrors: () => loggedErrors.splice(0),
    async relaunchDependencies({ moveContainer = false } = {}) {
      await terminateLaunch();
      const nextDirectory = moveContainer ? join(createTemporaryDirectory(), 'moved') : containerDirectory;
      renameSync(containerDirectory, nextDirectory);
      return launchDependencies(nextDirectory, standIns, overrides);
    },
  };
}

/** A fresh install in a temporary directory, which is deleted after the test. */
export function createTestDependencies(overrides: Partial<Dependencies> = {}): Promise<TestDependencies> {
  return launchDependencies(createTemporaryDirectory(), createNodeStandIns(), overrides);
}
