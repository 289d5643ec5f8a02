export const MAX_BODY_BYTES = 512 * 1024;
export const MAX_PUSH_ROW_COUNT = 500;
export const MAX_PULL_ROW_COUNT = 2000;
export const DEFAULT_PULL_ROW_COUNT = 500;
