import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../types/schema';
import { ApiError, UNEXPECTED_ERROR_MESSAGE } from './ApiError';
import { createRequestQueue } from './requestQueue';

export type ApiClient = Client<paths>;

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken(): string | null;
  onUnauthorized(): void;
  /** Called when a request gets no answer from the API. */
  onUnreachable(): void;
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch {
    throw controller.signal.aborted
      ? new ApiError(0, { code: 'timeout', message: 'This is taking too long. Try again.' })
      : new ApiError(0, {
          code: 'network_error',
          message: 'We can’t reach Sorella. Check your connection.',
        });
  } finally {
    clearTimeout(timer);
  }
}

async function readRefusal(response: Response): Promise<ApiError> {
  // A proxy in front of the API answers with a body that is not ours.
  const body = await response.json().catch(() => null);
  const fallback = { code: 'unexpected_response', message: UNEXPECTED_ERROR_MESSAGE };
  return new ApiError(response.status, body?.code ? body : fallback);
}

/** Returns a client whose calls reject with `ApiError` unless the status is 2xx. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken();
    if (token && !request.headers.has('Authorization')) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    const response = await fetchWithTimeout(request).catch(error => {
      options.onUnreachable();
      throw error;
    });
    if (response.ok) {
      return response;
    }
    if (response.status === 401 && token && token === options.getToken()) {
      options.onUnauthorized();
    }
    if (response.status >= 502) {
      options.onUnreachable();
    }
    throw await readRefusal(response);
  }

  // Photos sent together share a slow connection, and would all exceed the timeout together.
  const enqueueUpload = createRequestQueue();
  return createClient<paths>({
    baseUrl: options.apiUrl,
    fetch: request =>
      request.url.endsWith('/media')
        ? enqueueUpload(() => sendRequest(request))
        : sendRequest(request),
  });
}

/** Unwraps the body of a call, as in `api.GET('/me').then(readData)`. */
export function readData<Data>(result: { data?: Data }): Data {
  return result.data as Data;
}
