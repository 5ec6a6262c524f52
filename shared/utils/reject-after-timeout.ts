export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not finish within ${timeoutMs} ms`);
  }
}

/** Does not cancel the operation behind `promise`; its late result is ignored. */
export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
