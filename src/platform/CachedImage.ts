/** An image file in the cache. The caller takes it with `FileStore.moveFromUri`. */
export interface CachedImage {
  uri: string;
  /** Upright size in pixels, after EXIF orientation. */
  width: number;
  height: number;
}
