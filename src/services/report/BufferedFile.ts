import type { FileStore } from '../../platform/FileStore';

/** Collects the output of a synchronous encoder, so that it reaches a new file in few large writes. */
export interface BufferedFile {
  /** Keeps `bytes` without copying it until the next `flush`. */
  write(bytes: Uint8Array): void;
  /** Returns the number of bytes written, flushed or not. */
  getSize(): number;
  flush(): Promise<void>;
}

export function createBufferedFile(fileStore: FileStore, path: string): BufferedFile {
  let chunks: Uint8Array[] = [];
  let size = 0;
  let flushedSize = 0;
  return {
    write(bytes) {
      chunks.push(bytes);
      size += bytes.length;
    },
    getSize: () => size,
    async flush() {
      const buffer = new Uint8Array(size - flushedSize);
      let offset = 0;
      for (const chunk of chunks) {
        buffer.set(chunk, offset);
        offset += chunk.length;
      }
      chunks = [];
      flushedSize = size;
      await fileStore.appendBytes(path, buffer);
    },
  };
}
