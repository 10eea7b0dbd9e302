/** Keeps the screen on. The automatic lock would suspend the app, and with it any work in progress. */
export interface WakeLock {
  /** Returns the release function. The screen can lock again once every holder has released. */
  acquire(): () => void;
}

export async function runWithWakeLock<Result>(
  wakeLock: WakeLock,
  action: () => Promise<Result>,
): Promise<Result> {
  const releaseWakeLock = wakeLock.acquire();
  try {
    return await action();
  } finally {
    releaseWakeLock();
  }
}
