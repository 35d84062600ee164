import { addPhotos, CLAIM_TEXT, createClaim, fillClaimForm } from './support/claims';
import { restartApp } from './support/device';
import { clickTwiceInOneFrame, swipeLeft } from './support/gestures';
import { createOrder } from './support/scenarios';
import { expect, test } from './support/test';

async function openClaimForm(api, openApp, orderState = 'delivered') {
  const { buyer, order } = await createOrder(api, orderState);
  return openApp(buyer, { screen: 'ClaimForm', params: { orderId: order.id } });
}

async function expectFilledClaimForm(page) {
  await expect(page.getByRole('radio', { name: /Damaged/ })).toBeChecked();
  await expect(page.getByLabel('Tell us what happened')).toHaveValue(CLAIM_TEXT);
  await expect(page.getByRole('button', { name: 'Photo 2' }).locator('img')).toHaveCount(1);
}

async function expectClaimSent(page) {
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Yes, send it' }).click();
  await expect(page.getByRole('button', { name: 'Your photo 2 of 2' })).toBeVisible();
}

test('Keep editing returns to the report without sending it', async ({ api, openApp }) => {
  const page = await openClaimForm(api, openApp);
  await fillClaimForm(page);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('dialog')).toContainText('you get $55.00 back');

  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectFilledClaimForm(page);
});

test('two taps in one frame send one report', async ({ api, openApp }) => {
  const page = await openClaimForm(api, openApp);
  await fillClaimForm(page);
  await page.getByRole('button', { name: 'Send report' }).click();

  const postedPaths = await clickTwiceInOneFrame(
    page.getByRole('button', { name: 'Yes, send it' }),
  );

  await expect(page.getByText('We’re reviewing your claim').last()).toBeVisible();
  expect(postedPaths.filter(path => path === '/claims')).toHaveLength(1);
});

test('an empty report shows an error beside each field', async ({ api, openApp }) => {
  const page = await openClaimForm(api, openApp);

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('alert')).toHaveText([
    'Choose what’s wrong.',
    'Describe the problem.',
    'Add at least one photo.',
  ]);
});

test('the draft survives an offline restart and is sent later', async ({ api, openApp }) => {
  const page = await openClaimForm(api, openApp);
  await fillClaimForm(page);
  // The query cache, which holds the order, is written at most once a second.
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('referenceCode')),
  );

  await restartApp(page, { isOffline: true });

  await expectFilledClaimForm(page);
  await expect(page.getByRole('button', { name: 'Send report' })).toBeDisabled();
  await expect(page.getByText('Needs a connection.')).toBeVisible();
  await restartApp(page);
  await expectClaimSent(page);
});

test('the draft survives a failed upload', async ({ api, openApp }) => {
  const page = await openClaimForm(api, openApp);
  await page.route('**/media', route => route.abort());
  await fillClaimForm(page);

  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Yes, send it' }).click();

  await expect(page.getByText('Not sent. Your draft is saved.')).toBeVisible();
  await expectFilledClaimForm(page);
  await page.unroute('**/media');
  await expectClaimSent(page);
});

test('a discarded draft is absent after a restart', async ({ api, openApp }) => {
  const page = await openClaimForm(api, openApp);
  await fillClaimForm(page);

  await page.getByRole('button', { name: 'Discard draft' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await restartApp(page);

  await expect(page.getByLabel('Tell us what happened')).toHaveValue('');
});

test('a completed order has no claim form', async ({ api, openApp }) => {
  const page = await openClaimForm(api, openApp, 'completed');

  await expect(page.getByText('This order can’t be reported')).toBeVisible();
});

test('the seller replies once, from a restored draft', async ({ api, openApp }) => {
  const replyText = 'It was fine when I packed it.';
  const { buyer, seller, claim } = await createClaim(api);
  const screen = { screen: 'ClaimDetail', params: { claimId: claim.id } };
  const page = await openApp(seller, screen);
  const replyButton = page.getByRole('button', { name: 'Reply', exact: true });
  await expect(page.getByText('Your payout is on hold')).toBeVisible();
  await replyButton.click();
  await page.getByLabel('Your reply').fill(replyText);
  await addPhotos(page, 1);

  await restartApp(page);
  await replyButton.click();
  await page.getByRole('button', { name: 'Send reply' }).click();
  await page.getByRole('button', { name: 'Yes, send it' }).click();

  await expect(page.getByText('You replied')).toBeVisible();
  await expect(replyButton).toBeHidden();
  const buyerPage = await openApp(buyer, screen);
  await expect(buyerPage.getByText(replyText)).toBeVisible();
  await expect(buyerPage.getByRole('button', { name: 'Seller’s photo 1 of 1' })).toBeVisible();
});

test('evidence opens full screen, where it swipes and zooms', async ({ api, openApp }) => {
  const { seller, claim } = await createClaim(api);
  const page = await openApp(seller, { screen: 'ClaimDetail', params: { claimId: claim.id } });
  await page.getByRole('button', { name: 'Buyer’s photo 1 of 2' }).click();
  const firstPhoto = page.getByRole('img', { name: 'Photo 1 of 2', exact: true });
  await expect(firstPhoto.locator('img')).toHaveCount(1);

  await swipeLeft(firstPhoto);
  await expect(page.getByText('2 / 2', { exact: true })).toBeVisible();
  await page.mouse.dblclick(195, 400, { delay: 30 });

  const photo = page.getByRole('img', { name: 'Photo 2 of 2', exact: true });
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(390 * 2.5);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Your payout is on hold')).toBeVisible();
});
