export interface PickedDirectory {
  /** Copies the file at the file store's `path` into the directory, under the same name. */
  copyFile(path: string): Promise<void>;
}

export interface DirectoryPicker {
  /** Returns null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
}
