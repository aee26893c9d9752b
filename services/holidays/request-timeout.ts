const REQUEST_TIMEOUT_MILLISECONDS = 8000;

/**
 * Limits the whole of `sendRequest`, the reading of the body included. The race keeps the limit
 * even where aborting the signal does not reject a pending body read.
 */
export async function runWithTimeout<Result>(
  sendRequest: (signal: AbortSignal) => Promise<Result>,
  timeoutMilliseconds = REQUEST_TIMEOUT_MILLISECONDS,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`Request exceeded timeoutMilliseconds=${timeoutMilliseconds}`));
      controller.abort();
    }, timeoutMilliseconds);
  });
  try {
    return await Promise.race([sendRequest(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
