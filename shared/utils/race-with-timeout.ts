/** Resolves to `timeoutResult` after `timeoutMs`. The operation is not cancelled; its late result is ignored. */
export function raceWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  timeoutResult: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve(timeoutResult), timeoutMs);
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
