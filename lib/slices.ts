export type ProgressListener = (fraction: number) => void;

/** Work runs this long before the event loop gets a turn to draw and handle touches. */
const SLICE_DURATION_MS = 30;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `visit` for each item in order, and yields to the event loop between time slices. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let sliceStart = performance.now();
  for (const [index, item] of items.entries()) {
    visit(item);
    if (performance.now() - sliceStart >= SLICE_DURATION_MS) {
      onProgress?.((index + 1) / items.length);
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
  }
  onProgress?.(1);
}
