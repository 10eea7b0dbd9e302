import type { Dependencies } from '../../src/platform/Dependencies';
import { createServiceContext, type ServiceContext } from '../../src/services/ServiceContext';
import {
  createTestDependencies,
  type RelaunchOptions,
  type TestDependencies,
} from './createTestDependencies';

export type TestContext = TestDependencies & ServiceContext;

async function openTestContext(dependencies: TestDependencies): Promise<TestContext> {
  return { ...dependencies, ...(await createServiceContext(dependencies)) } as TestContext;
}

/** A fresh install with a migrated database. No background job runs. */
export async function createTestContext(overrides: Partial<Dependencies> = {}): Promise<TestContext> {
  return openTestContext(await createTestDependencies(overrides));
}

/** Kills the launch of `context` and starts another on the same files and stand-ins. */
export async function relaunchTestContext(
  context: TestContext,
  options?: RelaunchOptions,
): Promise<TestContext> {
  return openTestContext(await context.relaunchDependencies(options));
}
