/** Holds one secret string: the serialized session. */
export interface TokenStore {
  readTokens(): Promise<string | null>;
  writeTokens(value: string): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface PreferenceStorage {
  readAll(): Promise<Record<string, string | null>>;
  /** Null removes the key. */
  writeValue(key: string, value: string | null): Promise<void>;
}
