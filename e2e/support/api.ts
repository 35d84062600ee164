import { createPhotoFile } from './pickers';

/** Calls the API, as `account` where one is given, to arrange and inspect a test's state. */
export function createApi(apiUrl) {
  async function send(method, path, body, account) {
    const isForm = body instanceof FormData;
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(account && { Authorization: `Bearer ${account.token}` }),
        ...(body && !isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  }

  return {
    apiUrl,
    send,
    get: (path, account) => send('GET', path, undefined, account),
    post: (path, body, account) => send('POST', path, body, account),
    /** Creates an approved member unless `role` or `verification` says otherwise. */
    createAccount: (values = {}) => send('POST', '/dev/accounts', values),
    setGateway: outcomes => send('PUT', '/dev/gateway', outcomes),
    setCourier: bookingOutcome => send('PUT', '/dev/courier', { bookingOutcome }),
    sendCourierEvent: (orderId, event) => send('POST', '/dev/courier/events', { orderId, event }),
    advanceClock: ({ days = 0, hours = 0, minutes = 0 }) =>
      send('POST', '/dev/clock', { advanceSeconds: ((days * 24 + hours) * 60 + minutes) * 60 }),
    async uploadPhoto(account, file = createPhotoFile()) {
      const form = new FormData();
      form.append('file', new Blob([file.buffer], { type: file.mimeType }), file.name);
      return (await send('POST', '/media', form, account)).url;
    },
  };
}
