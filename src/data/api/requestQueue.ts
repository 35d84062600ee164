import { ApiError } from './ApiError';

type RequestQueue = <Result>(send: () => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that sends requests one at a time. When one gets no answer, those waiting
 * behind it fail with the same error instead of each running to its own timeout.
 */
export function createRequestQueue(): RequestQueue {
  let lastRequest: Promise<unknown> = Promise.resolve();
  let pendingCount = 0;

  return async send => {
    const previousRequest = pendingCount > 0 ? lastRequest : Promise.resolve();
    const request = previousRequest.then(send, error =>
      error instanceof ApiError && error.status === 0 ? Promise.reject(error) : send(),
    );
    lastRequest = request;
    pendingCount += 1;
    try {
      return await request;
    } finally {
      pendingCount -= 1;
    }
  };
}
