export interface StoredCredentials {
  userId: string;
  token: string;
  /** When the token was issued or last refreshed, as an ISO datetime. */
  refreshedAt: string;
}

export interface TokenStore {
  load(): Promise<StoredCredentials | null>;
  save(credentials: StoredCredentials): Promise<void>;
  clear(): Promise<void>;
}
