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
