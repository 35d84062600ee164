import { chooseGalleryPhotos } from './pickers';
import { createAddress } from './scenarios';
import { expect } from './test';

/** Creates an approved member who has a default address. */
export async function createSeller(api) {
  const seller = await api.createAccount({ displayName: 'Noor Haddad' });
  await createAddress(api, seller);
  return seller;
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function addListingPhotos(page, photoCount = 1) {
  await pressButton(page, 'Add photos');
  await chooseGalleryPhotos(page, photoCount);
  await expect(page.getByRole('button', { name: `Photo ${photoCount}` })).toBeVisible();
}

/** Fills the listing form. A null `category` or `condition` is left as it is. */
export async function fillListingForm(page, values = {}) {
  const {
    photoCount = 1,
    title = 'Floral sundress',
    category = 'Clothes',
    condition = 'Pre-loved',
    price = '50.00',
  } = values;
  await addListingPhotos(page, photoCount);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  for (const name of [category, condition].filter(Boolean)) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await page.getByRole('textbox', { name: 'Price' }).fill(price);
}

/** Chooses `action` in the menu of a row of My shop. */
export async function chooseRowAction(page, title, action) {
  await pressButton(page, `Options for ${title}`);
  await page.getByRole('dialog', { name: title }).getByRole('button', { name: action }).click();
}
