import { confirmRefund, createClaim, listRefundCalls } from './support/claims';
import { clickTwiceInOneFrame } from './support/gestures';
import { createListing } from './support/scenarios';
import { expect, test } from './support/test';

async function openReview(api, openApp, claim, staff) {
  const account = staff ?? (await api.createAccount({ role: 'staff' }));
  return openApp(account, { screen: 'ClaimReview', params: { claimId: claim.id } });
}

function openDetail(openApp, member, claim) {
  return openApp(member, { screen: 'ClaimDetail', params: { claimId: claim.id } });
}

const getRejectButton = page => page.getByRole('button', { name: 'Reject', exact: true });

test('two taps in one frame send one refund request', async ({ api, openApp }) => {
  const { claim } = await createClaim(api);
  const page = await openReview(api, openApp, claim);
  await page.getByRole('button', { name: 'Refund · $55.00' }).click();

  const postedPaths = await clickTwiceInOneFrame(
    page.getByRole('button', { name: 'Refund $55.00' }),
  );

  await expect(page.getByText('No open claims')).toBeVisible();
  expect(postedPaths).toEqual([`/claims/${claim.id}/decide`]);
});

test('staff share the refund’s idempotency key', async ({ api, openApp }) => {
  const { claim } = await createClaim(api);
  const page = await openReview(api, openApp, claim);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await api.setGateway({ refundOutcome: 'decline' });
  await confirmRefund(page);

  await page.getByRole('button', { name: 'Share refund reference' }).click();

  const [{ idempotencyKey }] = await listRefundCalls(api);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(idempotencyKey);
});

test('a refused refund shows the reason and succeeds on retry', async ({ api, openApp }) => {
  const { claim } = await createClaim(api);
  const page = await openReview(api, openApp, claim);
  await api.setGateway({ refundOutcome: 'decline' });

  await confirmRefund(page);

  await expect(page.getByRole('alert')).toContainText(/Refund refused.*card issuer declined/);
  await api.setGateway({ refundOutcome: 'succeed' });
  await confirmRefund(page, 'Retry refund');
  await expect(page.getByText('No open claims')).toBeVisible();
  expect((await listRefundCalls(api)).map(call => call.isApplied)).toEqual([false, true]);
});

test('a timed-out refund disables Reject and succeeds on retry', async ({ api, openApp }) => {
  const { buyer, claim } = await createClaim(api);
  const page = await openReview(api, openApp, claim);
  await api.setGateway({ refundOutcome: 'hang' });

  await confirmRefund(page);

  await expect(page.getByText('Refund not confirmed')).toBeVisible();
  await expect(getRejectButton(page)).toBeDisabled();
  const buyerPage = await openDetail(openApp, buyer, claim);
  await expect(buyerPage.getByText('We’re reviewing your claim')).toBeVisible();
  await api.setGateway({ refundOutcome: 'succeed' });
  await confirmRefund(page, 'Retry refund');
  await expect(page.getByText('No open claims')).toBeVisible();
  expect((await listRefundCalls(api)).filter(call => call.isApplied)).toHaveLength(1);
});

test('a rejection needs a reason, which both members see', async ({ api, openApp }) => {
  const reason = 'The listing showed this tear.';
  const { buyer, seller, claim } = await createClaim(api);
  const page = await openReview(api, openApp, claim);
  await getRejectButton(page).click();
  await page.getByRole('button', { name: 'Reject claim' }).click();
  await expect(page.getByText('Choose a reason or write one.')).toBeVisible();

  await page.getByLabel('Reason', { exact: true }).fill(reason);
  await page.getByRole('button', { name: 'Reject claim' }).click();

  await expect(page.getByText('No open claims')).toBeVisible();
  for (const member of [buyer, seller]) {
    await expect((await openDetail(openApp, member, claim)).getByText(reason)).toBeVisible();
  }
});

test('the confirmation says that the seller has not replied', async ({ api, openApp }) => {
  const page = await openReview(api, openApp, (await createClaim(api)).claim);

  await page.getByRole('button', { name: 'Refund · $55.00' }).click();

  await expect(page.getByRole('dialog')).toContainText('The seller hasn’t replied yet.');
});

test('Reject opens directly after the refund sheet is cancelled', async ({ api, openApp }) => {
  const page = await openReview(api, openApp, (await createClaim(api)).claim);
  await page.getByRole('button', { name: 'Refund · $55.00' }).click();

  await page.getByRole('button', { name: 'Cancel' }).click();
  await getRejectButton(page).click();

  await page.getByRole('radio', { name: 'Flaw was disclosed' }).click();
  await page.getByRole('button', { name: 'Reject claim' }).click();
  await expect(page.getByText('No open claims')).toBeVisible();
});

test('the next claim opens after a decision', async ({ api, openApp }) => {
  const { seller, claim } = await createClaim(api);
  const listing = await createListing(api, seller, { title: 'Glass tea set' });
  await createClaim(api, { seller, listing });
  const page = await openReview(api, openApp, claim);

  await confirmRefund(page);

  await expect(page.getByText('Glass tea set')).toBeVisible();
  await expect(getRejectButton(page)).toBeEnabled();
});

test('marking the delivery enables Reject', async ({ api, openApp }) => {
  const { claim } = await createClaim(api, { orderState: 'picked_up' });
  const page = await openReview(api, openApp, claim);
  await expect(getRejectButton(page)).toBeDisabled();

  await page.getByRole('button', { name: 'Mark delivered' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark delivered' }).click();

  await expect(getRejectButton(page)).toBeEnabled();
});

test('a decision by a colleague replaces the buttons', async ({ api, openApp }) => {
  const { claim } = await createClaim(api);
  const colleague = await api.createAccount({ role: 'staff', displayName: 'Ines Duarte' });
  const page = await openReview(api, openApp, claim);
  await page.getByRole('button', { name: 'Refund · $55.00' }).click();
  await api.post(
    `/claims/${claim.id}/decide`,
    { decision: 'reject', reason: 'No tear.' },
    colleague,
  );

  await page.getByRole('dialog').getByRole('button', { name: 'Refund $55.00' }).click();

  await expect(page.getByText('Rejected by Ines')).toBeVisible();
  await expect(getRejectButton(page)).toBeHidden();
});

test('staff who bought the item get no decision buttons', async ({ api, openApp }) => {
  const staff = await api.createAccount({ role: 'staff' });
  const { claim } = await createClaim(api, { buyer: staff });

  const page = await openReview(api, openApp, claim, staff);

  await expect(page.getByText('A colleague has to decide this')).toBeVisible();
  await expect(getRejectButton(page)).toBeHidden();
});

test('a decided claim is found by its order reference', async ({ api, openApp }) => {
  const staff = await api.createAccount({ role: 'staff' });
  const [first, second] = [await createClaim(api), await createClaim(api)];
  for (const { claim } of [first, second]) {
    await api.post(`/claims/${claim.id}/decide`, { decision: 'refund' }, staff);
  }
  const page = await openApp(staff, { screen: 'ClaimQueue' });
  await page.getByRole('tab', { name: 'Decided' }).click();

  await page.getByLabel('Order reference').fill(first.order.referenceCode.toLowerCase());

  await expect(page.getByRole('button', { name: /Floral sundress/ })).toHaveText([
    new RegExp(first.order.referenceCode),
  ]);
});
