export interface CrashReporter {
  /** Reports an error that the app handled. Never throws. */
  captureError(error: unknown): void;
}
