/** Throws unless `path` stays inside the file store. Paths also arrive in backups and synced records. */
export function assertRelativePath(path: string): void {
  if (path.startsWith('/') || path.includes('://') || path.split('/').includes('..')) {
    throw new Error(`path must be relative to the document directory, got "${path}"`);
  }
}
