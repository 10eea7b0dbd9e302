export interface PickedDocument {
  /** Readable only with `FileStore.copyFromUri`. */
  uri: string;
  /** Null when the document's provider does not report it. */
  size: number | null;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
