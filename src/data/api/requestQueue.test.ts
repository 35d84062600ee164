import { ApiError } from './ApiError';
import { createRequestQueue } from './requestQueue';

const TIMEOUT = new ApiError(0, { code: 'timeout', message: 'Too slow.' });
const REFUSAL = new ApiError(422, { code: 'invalid_input', message: 'Not a photo.' });

it('sends the next request after a refusal', async () => {
  const enqueue = createRequestQueue();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(REFUSAL)),
    enqueue(async () => 'sent'),
  ]);

  expect(results[1]).toEqual({ status: 'fulfilled', value: 'sent' });
});

it('fails the waiting requests when one gets no answer', async () => {
  const enqueue = createRequestQueue();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(TIMEOUT)),
    enqueue(async () => 'sent'),
  ]);

  expect(results[1]).toEqual({ status: 'rejected', reason: TIMEOUT });
});

it('sends a request that is made after a failure', async () => {
  const enqueue = createRequestQueue();
  await enqueue(() => Promise.reject(TIMEOUT)).catch(() => {});

  expect(await enqueue(async () => 'sent')).toBe('sent');
});
