import type { FileStore } from '../../platform/FileStore';
import type { ServiceContext } from '../ServiceContext';

/** `filePath` is undefined when any original may have arrived. */
type MediaArrivalListener = (filePath: string | undefined) => void;

const listenersByFileStore = new WeakMap<FileStore, Set<MediaArrivalListener>>();

/** Reports an original that was stored after its record, so that frames and derived images try again. */
export function notifyMediaArrival({ fileStore }: ServiceContext, filePath?: string): void {
  for (const listener of listenersByFileStore.get(fileStore) ?? []) listener(filePath);
}

/** Returns the unsubscribe function. */
export function subscribeToMediaArrivals(
  { fileStore }: ServiceContext,
  listener: MediaArrivalListener,
): () => void {
  const listeners = listenersByFileStore.get(fileStore) ?? new Set();
  listenersByFileStore.set(fileStore, listeners.add(listener));
  return () => listeners.delete(listener);
}

/** Calls `listener` whenever the original at `filePath` may have arrived. Returns the unsubscribe function. */
export function subscribeToFileArrival(
  context: ServiceContext,
  filePath: string,
  listener: () => void,
): () => void {
  return subscribeToMediaArrivals(context, (arrivedPath) => {
    if (arrivedPath === undefined || arrivedPath === filePath) listener();
  });
}
