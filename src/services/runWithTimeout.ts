const TIMEOUT_MS = 10_000;

/** Rejects after TIMEOUT_MS, whether or not `request` observes `signal`. */
export function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      reject(new Error(`The request did not finish within ${TIMEOUT_MS} ms`));
      controller.abort();
    }, TIMEOUT_MS);
    request(controller.signal)
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject);
  });
}
