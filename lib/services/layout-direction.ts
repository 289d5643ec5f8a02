export type Direction = 'ltr' | 'rtl';

export interface LayoutDirection {
  /** Reloads the app if `direction` differs from the current one, so save state before calling. */
  apply(direction: Direction): Promise<void>;
}
