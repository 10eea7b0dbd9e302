/**
 * The private storage of the platform account, as directories one level deep. A method rejects with the error
 * of `createCloudError` when the user is signed out, or the storage is unreachable or full.
 */
export interface CloudFiles {
  /** The name that users know the storage by. */
  providerName: string;
  /** False in a build that has no iCloud container or OAuth client ID. */
  isConfigured(): boolean;
  /** Shows the account chooser, and resolves to false on cancel. Null when the system settings own the account. */
  signIn: (() => Promise<boolean>) | null;
  /** Returns the names of the direct children, or none when `path` is missing. The root is `''`. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns null when the file is missing or has not arrived. */
  readText(path: string): Promise<string | null>;
  /** Creates the parent directory. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the parent directory and replaces an existing file. `localPath` is a path of the file store. */
  uploadFile(path: string, localPath: string): Promise<void>;
  /**
   * Returns false when the file is missing or has not arrived. `localPath` must not exist, and its directory
   * must. The copy is short when the upload was incomplete.
   */
  downloadFile(path: string, localPath: string): Promise<boolean>;
  /** A missing file is not an error. */
  deleteFile(path: string): Promise<void>;
}
