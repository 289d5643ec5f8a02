export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns a function that removes the listener. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}
