/** Stores a photo or recording. After a failure it can be called again, and resumes at the step that failed. */
export type MediaWrite = () => Promise<void>;

/** `storeFile` moves its source, so it must not run again once it has succeeded. */
export function createMediaWrite<Media>(
  storeFile: () => Promise<Media>,
  insertRow: (media: Media) => Promise<void>,
): MediaWrite {
  let media: Media | undefined;
  return async () => {
    media ??= await storeFile();
    await insertRow(media);
  };
}

/** Runs `writes` in order as one write, which resumes at the one that failed. */
export function combineMediaWrites(writes: readonly MediaWrite[]): MediaWrite {
  let finishedCount = 0;
  return async () => {
    for (const write of writes.slice(finishedCount)) {
      await write();
      finishedCount += 1;
    }
  };
}
