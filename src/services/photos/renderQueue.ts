import { Mutex } from 'async-mutex';

import type { Graphics } from '../../platform/Graphics';

const PRIORITY_RANKS = { background: 0, export: 1, visible: 2, interactive: 3 } as const;

export type RenderPriority = keyof typeof PRIORITY_RANKS;

const mutexesByGraphics = new WeakMap<Graphics, Mutex>();

/** Runs one `task` at a time, highest priority first, so that at most one original is decoded in memory. */
export function enqueueRender<Result>(
  graphics: Graphics,
  priority: RenderPriority,
  task: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexesByGraphics.get(graphics) ?? new Mutex();
  mutexesByGraphics.set(graphics, mutex);
  return mutex.runExclusive(task, PRIORITY_RANKS[priority]);
}
