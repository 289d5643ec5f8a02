export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
