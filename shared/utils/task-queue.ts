type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not block later tasks.
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Returns a function that enqueues `task`. Calls made while a run is waiting to start share that run. */
export function createCoalescedTask(
  task: () => Promise<void>,
  enqueueTask: EnqueueTask = createTaskQueue(),
): () => Promise<void> {
  let waitingRun: Promise<void> | null = null;
  return () => {
    waitingRun ??= enqueueTask(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
