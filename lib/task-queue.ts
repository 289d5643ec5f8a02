/** Returns a function that runs its tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    // The caller receives the rejection; the next task runs regardless.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
