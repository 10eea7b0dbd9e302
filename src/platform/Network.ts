export interface Network {
  /** Reports whether the phone has a connection. It makes no request. */
  isConnected(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
