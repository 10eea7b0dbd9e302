/** Leaves half of a 60 Hz frame to rendering and touches. */
const TIME_SLICE_MS = 8;

interface IterationOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The operation was aborted by its signal');
}

/** Returns a function that yields to the event loop when its time slice is used up, after calling `onYield`. */
export function createYielder(): (onYield?: () => void) => Promise<void> {
  let sliceStart = performance.now();
  return async (onYield) => {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return;
    onYield?.();
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  };
}

/**
 * Calls `callback` for one item at a time, and yields to the event loop after each time slice. Awaiting alone
 * does not yield, because checksums, listings and deletions block the JavaScript thread.
 */
export async function forEachYielding<Item>(
  items: readonly Item[],
  callback: (item: Item) => Promise<void> | void,
  { onProgress, signal }: IterationOptions = {},
): Promise<void> {
  const yieldIfDue = createYielder();
  for (const [index, item] of items.entries()) {
    assertNotAborted(signal);
    await callback(item);
    await yieldIfDue(() => onProgress?.((index + 1) / items.length));
  }
  onProgress?.(1);
}
