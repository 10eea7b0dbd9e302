export interface PickedDocument {
  /** Readable only with `FileStore.copyFromUri` or `moveFromUri`. */
  uri: string;
  /** True when `uri` is a copy that the system made for this app, which must then dispose of it. */
  isTemporaryCopy: boolean;
  /** Null when the document's provider does not report it. */
  size: number | null;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
