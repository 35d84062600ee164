import { chooseGalleryPhotos } from './pickers';
import { createOrder } from './scenarios';
import { expect } from './test';

export const CLAIM_TEXT = 'The side seam is torn open for about 10 cm.';

/** Files a claim for damage on a new order in `orderState`. `given` is as for `createOrder`. */
export async function createClaim(api, { orderState = 'delivered', photoFiles, ...given } = {}) {
  const scenario = await createOrder(api, orderState, given);
  const photoUrls = await Promise.all(
    (photoFiles ?? [undefined, undefined]).map(file => api.uploadPhoto(scenario.buyer, file)),
  );
  const body = { orderId: scenario.order.id, reason: 'damaged', text: CLAIM_TEXT, photoUrls };
  return { ...scenario, claim: await api.post('/claims', body, scenario.buyer) };
}

export async function listRefundCalls(api) {
  const { items } = await api.get('/dev/gateway/calls');
  return items.filter(call => call.operationType === 'refund');
}

export async function addPhotos(page, photoCount) {
  await page.getByRole('button', { name: 'Add photos' }).click();
  await chooseGalleryPhotos(page, photoCount);
  await expect(page.getByText(`${photoCount} of 6`)).toBeVisible();
}

export async function fillClaimForm(page) {
  await page.getByRole('radio', { name: /Damaged/ }).click();
  await page.getByLabel('Tell us what happened').fill(CLAIM_TEXT);
  await addPhotos(page, 2);
}

/** Presses the review screen's refund button and confirms the amount. */
export async function confirmRefund(page, buttonLabel = 'Refund') {
  await page.getByRole('button', { name: `${buttonLabel} · $55.00`, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Refund $55.00' }).click();
}
