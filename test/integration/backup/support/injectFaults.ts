import { cpSync } from 'node:fs';

import { createStandInArchiver } from '../../../../dev/standIns/archiver';
import { createServiceContext, type ServiceContext } from '../../../../src/services/ServiceContext';
import { createTestDependencies } from '../../../support/createTestDependencies';
import type { TestContext } from '../../../support/createTestContext';
import { readState, type State } from './readState';

/** `error` fails one operation. `kill` also fails every later one, so that no handler can clean up. */
export type FaultMode = 'error' | 'kill';

export interface Outcome {
  /** The operation that failed, or null for the run without a fault. */
  operation: string | null;
  isResolved: boolean;
  /** The state after a relaunch. */
  state: State;
}

type Action = (context: ServiceContext) => Promise<unknown>;

function interceptCalls<Target extends object>(
  target: Target,
  beforeCall: (description: string) => void,
): Target {
  const methods = Object.entries(target) as [string, (...parameters: unknown[]) => unknown][];
  return Object.fromEntries(
    methods.map(([name, method]) => [
      name,
      name === 'getUri'
        ? method
        : async (...parameters: unknown[]) => {
            beforeCall(`${name} ${String(parameters[0]).slice(0, 80)}`);
            return method(...parameters);
          },
    ]),
  ) as Target;
}

async function runWithFault(
  template: TestContext,
  action: Action,
  mode: FaultMode,
  faultIndex: number,
): Promise<Outcome> {
  const dependencies = await createTestDependencies();
  cpSync(template.documentDirectory, dependencies.documentDirectory, { recursive: true });
  let operationIndex = -Infinity;
  let operation: string | null = null;
  let idCount = 0;

  function beforeCall(description: string): void {
    const index = operationIndex++;
    if (index === faultIndex) operation = description;
    if (index === faultIndex || (mode === 'kill' && index > faultIndex))
      throw new Error(`Injected fault: ${description}`);
  }

  const fileStore = interceptCalls(dependencies.fileStore, beforeCall);
  const context = await createServiceContext({
    ...dependencies,
    archiver: createStandInArchiver(fileStore),
    // Every run gives out the same IDs, so that their new states are comparable.
    createId: () => `id-${(idCount += 1)}`,
    fileStore,
    logError: () => undefined,
    openSqlExecutor: async () => interceptCalls(await dependencies.openSqlExecutor(), beforeCall),
  });
  operationIndex = 0;
  const [result] = await Promise.allSettled([action(context)]);
  const relaunchedContext = await createServiceContext(await dependencies.relaunchDependencies());
  const state = await readState(relaunchedContext);
  await relaunchedContext.database.close();
  return { operation, isResolved: result.status === 'fulfilled', state };
}

/**
 * Runs `action` on copies of `template`'s files, failing its first file or database operation, then its second,
 * and so on. The last run has no operation left to fail, and gives `newState`.
 */
export async function injectFaults(
  template: TestContext,
  mode: FaultMode,
  action: Action,
): Promise<{ outcomes: Outcome[]; newState: State }> {
  // Otherwise every run copies and checkpoints the log of all the migrations.
  await template.database.read((connection) =>
    connection.executeStatement('pragma wal_checkpoint(truncate)', []),
  );
  const outcomes: Outcome[] = [];
  for (;;) {
    const outcome = await runWithFault(template, action, mode, outcomes.length);
    if (outcome.operation === null) return { outcomes, newState: outcome.state };
    outcomes.push(outcome);
  }
}
