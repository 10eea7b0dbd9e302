import type { FileStore } from '../../FileStore';

export const BINARY_MIME_TYPE = 'application/octet-stream';

/** The library's binary transfers take a plain path: no scheme and no percent-encoding. */
export function getPlainPath(fileStore: FileStore, path: string): string {
  return decodeURIComponent(fileStore.getUri(path).replace(/^file:\/\//, ''));
}

export function splitCloudPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, Math.max(0, separatorIndex)), name: path.slice(separatorIndex + 1) };
}
