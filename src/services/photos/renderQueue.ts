import type { Graphics } from '../../platform/Graphics';
import { createMutexLookup } from '../background/createMutexLookup';

const PRIORITY_RANKS = { background: 0, export: 1, visible: 2, interactive: 3 } as const;

export type RenderPriority = keyof typeof PRIORITY_RANKS;

const getMutex = createMutexLookup();

/** Runs one `task` at a time, highest priority first, so that at most one original is decoded in memory. */
export function enqueueRender<Result>(
  graphics: Graphics,
  priority: RenderPriority,
  task: () => Promise<Result>,
): Promise<Result> {
  return getMutex(graphics).runExclusive(task, PRIORITY_RANKS[priority]);
}
