import { expect, test } from './support/test';
import { createThread } from './support/threads';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function openReportQueue(api, openApp) {
  const page = await openApp(await api.createAccount({ role: 'staff' }), { screen: 'StaffHome' });
  await clickButton(page, 'Reports, 1 waiting');
  return page;
}

test('a member blocks from a conversation and unblocks from her profile', async ({
  api,
  openApp,
}) => {
  const { buyer, seller, threadScreen } = await createThread(api, 'Lower the price');
  const buyerPage = await openApp(buyer, threadScreen);
  const page = await openApp(seller, threadScreen);

  await clickButton(page, 'Report or block');
  await page.getByRole('button', { name: 'Block Amira' }).click();
  await clickButton(page, 'Block');
  await expect(page.getByText('You blocked Amira.')).toBeVisible();
  await expect(buyerPage.getByText('You can’t message this member.')).toBeVisible();

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Blocked members' }).click();
  await clickButton(page, 'Unblock Amira');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await expect(buyerPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a member reports a listing, then blocks its seller and no longer sees it', async ({
  api,
  openApp,
}) => {
  const { buyer, shopName } = await createThread(api);
  const page = await openApp(buyer);
  await page.getByRole('button', { name: 'Floral sundress' }).click();

  await clickButton(page, 'More options');
  await page.getByRole('button', { name: 'Report listing' }).click();
  await page.getByRole('radio', { name: 'Fake or misleading' }).click();
  await clickButton(page, 'Send report');
  await expect(page.getByText('Report sent.')).toBeVisible();

  await clickButton(page, 'More options');
  await page.getByRole('button', { name: `Block ${shopName}` }).click();
  await clickButton(page, 'Block');
  await expect(page.getByText('No listings yet')).toBeVisible();
});

test('staff read a reported conversation and revoke the sender', async ({ api, openApp }) => {
  const { buyer, seller, threadScreen } = await createThread(api, 'Pay me by bank transfer');
  const sellerPage = await openApp(seller, threadScreen);
  await clickButton(sellerPage, 'Report or block');
  await sellerPage.getByRole('button', { name: 'Report conversation' }).click();
  await clickButton(sellerPage, 'Send report');
  await expect(sellerPage.getByText('Choose a reason.')).toBeVisible();
  await sellerPage.getByRole('radio', { name: 'Scam or off-app payment' }).click();
  await sellerPage.getByRole('textbox', { name: 'Details' }).fill('She asked twice');
  await clickButton(sellerPage, 'Send report');
  await expect(sellerPage.getByText('Report sent.')).toBeVisible();

  const page = await openReportQueue(api, openApp);
  await page.getByRole('button', { name: 'Scam or off-app payment' }).click();
  await expect(page.getByText('She asked twice')).toBeVisible();
  await expect(page.getByText('Pay me by bank transfer')).toBeVisible();
  await clickButton(page, 'Take action');
  await page.getByRole('button', { name: 'Revoke her verification' }).click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await clickButton(page, 'Revoke verification');
  await expect(page.getByText('No open reports')).toBeVisible();

  const buyerPage = await openApp(buyer, threadScreen);
  await expect(buyerPage.getByRole('button', { name: 'Open verification' })).toBeVisible();
});

test('staff take down a reported listing', async ({ api, openApp }) => {
  const { buyer, seller, listing } = await createThread(api);
  await api.post('/reports', { listingId: listing.id, reason: 'counterfeit' }, buyer);
  const page = await openReportQueue(api, openApp);

  await page.getByRole('button', { name: 'Floral sundress' }).click();
  await clickButton(page, 'Take action');
  await page.getByRole('button', { name: 'Take down the listing' }).click();
  await page.getByRole('radio', { name: 'Counterfeit' }).click();
  await clickButton(page, 'Take down listing');

  await expect(page.getByText('No open reports')).toBeVisible();
  expect(await api.get(`/listings/${listing.id}`, seller)).toMatchObject({
    state: 'removed',
    takedownReason: 'This item appears to be counterfeit.',
  });
});

test('staff dismiss a report, and the count falls', async ({ api, openApp }) => {
  const { buyer, listing } = await createThread(api);
  await api.post('/reports', { listingId: listing.id, reason: 'prohibited' }, buyer);
  const page = await openReportQueue(api, openApp);

  await page.getByRole('button', { name: 'Floral sundress' }).click();
  await clickButton(page, 'Dismiss');
  await clickButton(page, 'Dismiss report');
  await clickButton(page, 'Back to Staff');

  await expect(page.getByRole('button', { name: 'Reports, 0 waiting' })).toBeVisible();
});

test('staff cannot decide their own report', async ({ api, openApp }) => {
  const { listing } = await createThread(api);
  const staff = await api.createAccount({ role: 'staff' });
  const report = await api.post('/reports', { listingId: listing.id, reason: 'scam' }, staff);

  const page = await openApp(staff, { screen: 'ReportReview', params: { reportId: report.id } });

  await expect(page.getByText('A colleague has to decide this')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeHidden();
});
