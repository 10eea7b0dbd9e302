/** Leaves half of a 60 Hz frame to rendering and touches. */
const TIME_SLICE_MS = 8;

interface IterationOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The operation was aborted by its signal');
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
  let sliceStart = performance.now();
  for (const [index, item] of items.entries()) {
    assertNotAborted(signal);
    await callback(item);
    if (performance.now() - sliceStart < TIME_SLICE_MS) continue;
    onProgress?.((index + 1) / items.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  }
  onProgress?.(1);
}
