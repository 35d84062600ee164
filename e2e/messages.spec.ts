import { restartApp } from './support/device';
import { createOrder } from './support/scenarios';
import { expect, test } from './support/test';
import { createThread } from './support/threads';

const getComposer = page => page.getByRole('textbox', { name: 'Message' });

async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a buyer asks about a listing and the seller answers from her inbox', async ({
  api,
  openApp,
}) => {
  const { buyer, seller, listing, shopName } = await createThread(api);
  const buyerPage = await openApp(buyer, {
    screen: 'ListingDetail',
    params: { listingId: listing.id },
  });
  await buyerPage.getByRole('button', { name: 'Message seller' }).click();
  await sendMessage(buyerPage, 'How long is it?');
  await expect(buyerPage.getByText(/^Sent /)).toBeVisible();

  const sellerPage = await openApp(seller);
  await sellerPage.getByRole('tab', { name: 'Messages, 1 waiting' }).click();
  await sellerPage.getByRole('button', { name: 'Amira, Floral sundress, 1 unread' }).click();
  await sendMessage(sellerPage, 'About 96 cm');

  await expect(buyerPage.getByLabel(`${shopName}: About 96 cm`)).toBeVisible();
  await sellerPage.getByRole('button', { name: 'Back' }).click();
  await expect(sellerPage.getByText('You: About 96 cm')).toBeVisible();
  await expect(sellerPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('Buy on the pinned listing opens Checkout', async ({ api, openApp }) => {
  const { buyer, threadScreen } = await createThread(api);
  const page = await openApp(buyer, threadScreen);

  await page.getByRole('button', { name: 'Buy', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
});

test('a seller starts a conversation from an order', async ({ api, openApp }) => {
  const { buyer, seller, order } = await createOrder(api, 'paid');
  const page = await openApp(seller, { screen: 'Thread', params: { orderId: order.id } });

  await sendMessage(page, 'Packing it today');

  await expect(page.getByText(/^Sent /)).toBeVisible();
  await expect(page.getByRole('button', { name: 'View order' })).toBeVisible();
  expect((await api.get('/threads', buyer)).items[0].lastMessage.body).toBe('Packing it today');
});

test('scrolling up pages in older messages', async ({ api, openApp }) => {
  const bodies = Array.from({ length: 45 }, (_, index) => `Question ${index + 1}`);
  const { seller, threadScreen } = await createThread(api, ...bodies);
  const page = await openApp(seller, threadScreen);
  await expect(page.getByText('Question 45', { exact: true })).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await expect(page.getByText('Question 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a failed message and typed text survive a restart, and Retry sends once', async ({
  api,
  openApp,
}) => {
  const { buyer, thread, threadScreen } = await createThread(api);
  const page = await openApp(buyer, threadScreen);
  await expect(page.getByText('Pay in the app to stay protected.')).toBeVisible();
  await page.route('**/messages', route => route.abort(), { times: 1 });
  await sendMessage(page, 'Is it silk?');
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await getComposer(page).fill('And is it li');

  await restartApp(page);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(/^Sent /)).toBeVisible();
  await expect(getComposer(page)).toHaveValue('And is it li');
  const { items } = await api.get(`/threads/${thread.id}/messages`, buyer);
  expect(items.map(message => message.body)).toEqual(['Is it silk?']);
});

test('an unverified member is sent to Verification', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount({ verification: 'none' }));

  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: 'Open verification' }).click();

  await expect(page.getByText('I am a woman')).toBeVisible();
});

test('a deleted member appears as Former member', async ({ api, openApp }) => {
  const { buyer, seller, threadScreen } = await createThread(api, 'Call me Amira');
  await api.send('DELETE', '/me', undefined, buyer);

  const page = await openApp(seller, threadScreen);

  await expect(page.getByLabel('Former member: Message deleted')).toBeVisible();
  await expect(page.getByText('This member has left Sorella.')).toBeVisible();
});
