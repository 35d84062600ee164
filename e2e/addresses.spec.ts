import { createAddress, createListing } from './support/scenarios';
import { expect, test } from './support/test';

test('adds a first address from Profile', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Addresses' }).click();
  await page.getByRole('button', { name: 'Add an address' }).click();
  await page.getByRole('textbox', { name: 'Street address' }).fill('4 Mill Lane');
  await page.getByRole('textbox', { name: 'City' }).fill('Denver ');
  await page.getByRole('textbox', { name: 'Postcode' }).fill('80014');

  await page.getByRole('button', { name: 'Save address' }).click();

  await expect(
    page.getByRole('button', { name: 'Home 4 Mill Lane Denver 80014 Default' }),
  ).toBeVisible();
});

test('edits an address and makes it the default', async ({ api, openApp }) => {
  const account = await api.createAccount();
  await createAddress(api, account);
  await createAddress(api, account, { label: 'Work' });
  const page = await openApp(account, { screen: 'Addresses' });
  await page.getByRole('button', { name: 'Work' }).click();
  await page.getByRole('textbox', { name: 'Address name' }).fill('Studio');
  await page.getByRole('switch', { name: 'Default address' }).click();

  await page.getByRole('button', { name: 'Save address' }).click();

  await expect(page.getByRole('button', { name: /^Studio.*Default$/ })).toBeVisible();
});

test('asks before discarding typed text', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount(), { screen: 'AddressForm' });
  await page.getByRole('textbox', { name: 'City' }).fill('Denver');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue('Denver');
});

test('deleting an address moves its listings to the one it names', async ({ api, openApp }) => {
  const seller = await api.createAccount();
  const listing = await createListing(api, seller);
  await createAddress(api, seller, { label: 'Work', city: 'Denver' });
  const page = await openApp(seller, { screen: 'Addresses' });
  await page.getByRole('button', { name: 'Home 18 Alder Street' }).click();
  await page.getByRole('button', { name: 'Delete address' }).click();
  await expect(page.getByText('listings collected from here move to Work')).toBeVisible();

  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Work.*Default$/ })).toBeVisible();
  expect((await api.get(`/listings/${listing.id}`, seller)).city).toBe('Denver');
});

test('keeps the text of an inline address when its sheet closes', async ({ api, openApp }) => {
  const listing = await createListing(api, await api.createAccount());
  const page = await openApp(await api.createAccount(), {
    screen: 'Checkout',
    params: { listingId: listing.id },
  });
  const addButton = page.getByRole('button', { name: /Add .*address/ }).first();
  await addButton.click();
  await page.getByRole('textbox', { name: 'City' }).fill('Denver');

  await page.getByLabel('Dismiss').click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toBeHidden();
  await addButton.click();

  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue('Denver');
});
