export interface ArchiveEntry {
  /** The entry's name as the archive stores it. It is untrusted. */
  path: string;
  /** The declared size after extraction, in bytes. */
  size: number;
}

export interface ExtractOptions {
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Reads and writes zip files without passing their content through JavaScript. Paths are file store paths. */
export interface Archiver {
  /**
   * Stores the content of each of `sourceDirectories` at the root of a new archive, uncompressed. They must
   * exist, as must the parent of `archivePath`. Only the last one may have subdirectories.
   */
  createArchive(
    sourceDirectories: readonly string[],
    archivePath: string,
    signal: AbortSignal,
  ): Promise<void>;
  /** Returns the files, without directory entries. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(archivePath: string, outputDirectory: string, options: ExtractOptions): Promise<void>;
}
