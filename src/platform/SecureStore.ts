/** Small values (under 2 KB) in the keychain or keystore. They can survive an iOS reinstall. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
