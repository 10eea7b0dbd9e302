/**
 * The app's document directory. Every `path` is relative to it, because its absolute location changes between
 * iOS updates. A method that writes creates the parent directories and replaces an existing file.
 */
export interface FileStore {
  /** Returns the current URI of `path`, for views and native libraries. Never store it. */
  getUri(path: string): string;
  /** Returns the size in bytes, or null when no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the MD5 digest in lowercase hexadecimal, without loading the file into JavaScript memory. */
  getChecksum(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  /** Writes a string as UTF-8. Not atomic: write to a temporary path and move it when that matters. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a file that a device library produced (camera, recorder, printer) into the store. */
  moveFromUri(sourceUri: string, path: string): Promise<void>;
  /** Copies a file that the user picked into the store. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the names of the direct children of `path`, or none when it is missing. */
  listDirectory(path: string): Promise<string[]>;
}
