import { createApiClient, REQUEST_TIMEOUT_MS } from './client';

function createClient(getToken = () => 'token') {
  const callbacks = { onUnauthorized: jest.fn(), onUnreachable: jest.fn() };
  return {
    api: createApiClient({ apiUrl: 'http://api.test', getToken, ...callbacks }),
    ...callbacks,
  };
}

const createUnauthorizedResponse = () =>
  Response.json({ code: 'unauthorized', message: 'Sign in.' }, { status: 401 });

it('rejects with the code, message and fields of a refusal', async () => {
  const refusal = { code: 'invalid_input', message: 'Too short.', fields: { title: 'Too short.' } };
  global.fetch = async () => Response.json(refusal, { status: 422 });

  await expect(createClient().api.GET('/me')).rejects.toMatchObject({ status: 422, ...refusal });
});

it('does not show a proxy’s error page', async () => {
  global.fetch = async () => new Response('<html>Bad Gateway</html>', { status: 502 });

  await expect(createClient().api.GET('/me')).rejects.toThrow('Something went wrong. Try again.');
});

it('aborts a request at the timeout', async () => {
  global.fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const errorPromise = createClient()
    .api.GET('/me')
    .catch(error => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await errorPromise).code).toBe('timeout');
});

it('ignores a 401 for a token that has since been replaced', async () => {
  const getToken = jest.fn().mockReturnValueOnce('old').mockReturnValue('new');
  const { api, onUnauthorized } = createClient(getToken);
  global.fetch = async () => createUnauthorizedResponse();

  await expect(api.GET('/me')).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});
