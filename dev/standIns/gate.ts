/** Keeps a stand-in's operation pending for as long as a test or a preview control needs. It starts open. */
export interface Gate {
  close(): void;
  open(): void;
  waitUntilOpen(): Promise<void>;
}

export function createGate(): Gate {
  let waiters: (() => void)[] | null = null;
  return {
    close() {
      waiters ??= [];
    },
    open() {
      for (const resolve of waiters ?? []) resolve();
      waiters = null;
    },
    waitUntilOpen: () =>
      new Promise((resolve) => {
        if (waiters === null) resolve();
        else waiters.push(resolve);
      }),
  };
}
