import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../testing/FakeDevice';
import { THREAD } from '../../../testing/fixtures';
import { pressControl, setAppState } from '../../../testing/interactions';
import { advanceTime, createRefusal, renderApp } from '../../../testing/renderApp';

const POLL_ROUTE = 'GET /threads/t1/messages/new';
const SEND_ROUTE = 'POST /threads/t1/messages';

const refuseMessage = () => createRefusal(429, 'rate_limited', 'Try again in a minute.');

/** Opens the thread against a server that `addMessage` adds messages to. */
async function renderThread({ device, onSend = refuseMessage } = {}) {
  const messages = [];
  function addMessage(body, idempotencyKey = null) {
    const sequence = messages.length + 1;
    const sentAt = new Date().toISOString();
    const isMine = idempotencyKey !== null;
    messages.push({ id: `m${sequence}`, sequence, isMine, body, idempotencyKey, sentAt });
    return messages.at(-1);
  }
  const app = await renderApp({
    screen: 'Thread',
    params: { threadId: 't1' },
    device,
    routes: {
      'GET /threads/t1': THREAD,
      'GET /threads/t1/messages': { items: [], nextCursor: null },
      [POLL_ROUTE]: ({ query }) => ({ items: messages.slice(Number(query.get('afterSequence'))) }),
      [SEND_ROUTE]: ({ body, headers }) =>
        onSend(() => addMessage(body.body, headers.get('Idempotency-Key'))),
    },
  });
  await advanceTime(100);
  const listRequests = route => app.requests.filter(request => request.route === route);
  const listSentKeys = () =>
    listRequests(SEND_ROUTE).map(({ headers }) => headers.get('Idempotency-Key'));
  return { ...app, addMessage, listRequests, listSentKeys };
}

async function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressControl('Send');
}

afterEach(() => setAppState('active'));

it('shows a new message within 3 seconds', async () => {
  const { addMessage } = await renderThread();

  addMessage('It has pockets');
  await advanceTime(3000);

  expect(screen.getByText('It has pockets')).toBeOnTheScreen();
});

it('sends no request in the background', async () => {
  const { requests } = await renderThread();
  await setAppState('background');
  const requestCount = requests.length;

  await advanceTime(60_000);

  expect(requests).toHaveLength(requestCount);
});

it('catches up on returning to the foreground', async () => {
  const { addMessage } = await renderThread();
  await setAppState('background');
  addMessage('Are you there?');

  await setAppState('active');

  expect(screen.getByText('Are you there?')).toBeOnTheScreen();
});

it('stops polling while another screen covers the thread', async () => {
  const { listRequests } = await renderThread();
  await pressControl('Buy');
  const pollCount = listRequests(POLL_ROUTE).length;

  await advanceTime(10_000);

  expect(listRequests(POLL_ROUTE)).toHaveLength(pollCount);
});

it('reuses the idempotency key for a retry, and not for the next message', async () => {
  const { listSentKeys } = await renderThread();
  await sendMessage('Hello');

  await pressControl('Retry');
  await sendMessage('Hello');

  const [firstKey, retryKey, nextKey] = listSentKeys();
  expect(retryKey).toBe(firstKey);
  expect(nextKey).not.toBe(firstKey);
});

it('keeps a failed message and its idempotency key across a restart', async () => {
  const device = createFakeDevice();
  const firstRun = await renderThread({ device });
  await sendMessage('Hello');
  firstRun.unmount();

  const secondRun = await renderThread({ device });
  await pressControl('Retry');

  expect(secondRun.listSentKeys()).toEqual([firstRun.listSentKeys()[0]]);
});

it('shows the message that arrived just before her own', async () => {
  const { addMessage } = await renderThread({ onSend: storeMessage => storeMessage() });

  addMessage('Just sold, sorry');
  await sendMessage('I’ll take it');

  expect(screen.getByText('Just sold, sorry')).toBeOnTheScreen();
  expect(screen.getByText('I’ll take it')).toBeOnTheScreen();
});

it('confirms a message whose response was lost, without showing it twice', async () => {
  await renderThread({
    onSend: storeMessage => {
      storeMessage();
      return createRefusal(500, 'internal_error', 'Something went wrong.');
    },
  });
  await sendMessage('Hello');

  await advanceTime(3000);

  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('says that a message is sending until the server answers', async () => {
  await renderThread({ onSend: () => new Promise(() => {}) });

  await sendMessage('Hello');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

it('keeps a message that is too long, and says so', async () => {
  await renderThread();

  fireEvent.changeText(screen.getByLabelText('Message'), '🧵'.repeat(1001));

  expect(screen.getByText('Too long: 1001 / 1000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
