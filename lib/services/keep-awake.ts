export interface KeepAwake {
  /** Prevents the screen from locking until `deactivate` is called. */
  activate(): void;
  deactivate(): void;
}
