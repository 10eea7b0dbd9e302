export interface ShareRequest {
  uri: string;
  /** The name that the recipient sees. On a phone it is the last segment of `uri`. */
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether the user shared the file or cancelled. */
  shareFile(request: ShareRequest): Promise<void>;
}
