import { fillVerificationForm, readSignInCode } from './support/identity';
import { acceptOrder, listTransferredAmounts, payTotal, pressSheetButton } from './support/orders';
import { fillListingForm, pressButton } from './support/selling';
import { expect, test } from './support/test';

const SELLER = { name: 'Noor Haddad', phone: '202-555-0143', email: 'noor@example.com' };
const BUYER = { name: 'Amira Khan', phone: '202-555-0117', email: 'amira@example.com' };
const TITLE = 'Floral sundress';

async function signUp(page, api, { name, phone, email }) {
  await pressButton(page, 'Create account');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Send code');
  const code = await readSignInCode(page, api);
  await page.getByLabel('Sign-in code').fill(code);
  await fillVerificationForm(page, name);
  await pressButton(page, 'Submit for review');
  await pressButton(page, 'Browse while you wait');
}

async function saveAddress(page, line1) {
  await page.getByLabel('Street address').fill(line1);
  await page.getByLabel('City').fill('Austin');
  await page.getByLabel('Postcode').fill('73301');
  await pressSheetButton(page, 'Save address');
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

// The API stands in only for what is outside the app: the operator, mail, the courier and time.
test('two women join, one sells a dress to the other, and the seller is paid', async ({
  api,
  openApp,
}) => {
  test.slow();
  const sellerPage = await openApp(null);
  const buyerPage = await openApp(null);

  await test.step('both sign up and ask to be verified', async () => {
    await signUp(sellerPage, api, SELLER);
    await signUp(buyerPage, api, BUYER);
  });

  await test.step('staff approve them', async () => {
    const staffPage = await openApp(await api.createAccount({ role: 'staff' }));
    await openTab(staffPage, 'Profile');
    await staffPage.getByRole('button', { name: 'Staff area' }).click();
    await staffPage.getByRole('button', { name: 'Verifications' }).click();
    await staffPage.getByRole('button', { name: SELLER.name }).click();
    for (const { name } of [SELLER, BUYER]) {
      await expect(staffPage.getByRole('heading', { name })).toBeVisible();
      await staffPage.getByRole('button', { name: 'Approve', exact: true }).click();
      await staffPage.getByRole('button', { name: 'Approve member' }).click();
    }
    await expect(staffPage.getByRole('heading', { name: 'Nobody is waiting' })).toBeVisible();
  });

  await test.step('the seller lists the dress', async () => {
    await openTab(sellerPage, 'Sell');
    await fillListingForm(sellerPage, { title: TITLE, price: '50.00' });
    await sellerPage.getByRole('button', { name: 'Pickup' }).click();
    await saveAddress(sellerPage, '18 Alder Street');
    await pressButton(sellerPage, 'Publish');
    await pressButton(sellerPage, 'Done');
  });

  await test.step('the buyer finds it and pays', async () => {
    await openTab(buyerPage, 'New');
    await buyerPage.getByRole('button', { name: TITLE }).click();
    await pressButton(buyerPage, 'Buy');
    await buyerPage.getByRole('button', { name: 'Add a delivery address' }).click();
    await saveAddress(buyerPage, '7 Cedar Lane');
    await payTotal(buyerPage, '$55.00');
    await expect(buyerPage.getByText('Payment received')).toBeVisible();
  });

  await test.step('the seller accepts and the courier delivers', async () => {
    await openTab(sellerPage, 'Orders');
    await acceptOrder(sellerPage, TITLE);
    const [parcel] = (await api.get('/dev/panel')).parcels;
    await api.sendCourierEvent(parcel.id, 'picked_up');
    await api.sendCourierEvent(parcel.id, 'delivered');
  });

  await test.step('the open order updates by itself, and the buyer confirms', async () => {
    await pressButton(buyerPage, 'Confirm received');
    await pressSheetButton(buyerPage, 'Yes, all is well');
    await expect(buyerPage.getByText('Order complete')).toBeVisible();
  });

  await test.step('the seller adds her bank account and is paid a day later', async () => {
    await sellerPage.getByRole('button', { name: TITLE }).click();
    await sellerPage.getByRole('button', { name: 'Add a payout account' }).click();
    await sellerPage.getByRole('textbox', { name: 'Account number' }).fill('12346789');
    await pressButton(sellerPage, 'Save account');
    await expect(sellerPage.getByText('The payout of $45.00 is due')).toBeVisible();
    await api.advanceClock({ days: 1 });
    await expect(sellerPage.getByText('$45.00 paid out').filter({ visible: true })).toBeVisible();
  });

  expect(await listTransferredAmounts(api, 'charge')).toEqual([5500]);
  expect(await listTransferredAmounts(api, 'payout')).toEqual([4500]);
});
