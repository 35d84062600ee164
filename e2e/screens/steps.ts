/** Each step returns a function that acts on a scene's page. */

/** Presses a control, in the open sheet if there is one. */
export const pressControl =
  (role, name) =>
  async ({ page }) => {
    const sheet = page.getByRole('dialog');
    const scope = (await sheet.count()) > 0 ? sheet : page;
    await scope.getByRole(role, { name }).first().click();
  };

export const pressButton = name => pressControl('button', name);

export const fillField =
  (label, text) =>
  async ({ page }) => {
    const field = page.getByLabel(label).and(page.locator('input, textarea'));
    await field.fill(text);
  };

/** Answers the open source sheet with the photos of the listing that `findParams` finds. */
export const choosePhotos = findParams => async session => {
  const { page, api, account } = session;
  const { listingId } = await findParams(session);
  const { photoUrls } = await api.get(`/listings/${listingId}`, account);
  const files = await Promise.all(
    photoUrls.map(async (url, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await (await page.request.get(url)).body(),
    })),
  );
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await chooserPromise).setFiles(files);
  await page
    .getByRole('button', { name: `Photo ${files.length}` })
    .first()
    .waitFor();
};

const setScrollTop =
  top =>
  ({ page }) =>
    page.locator('.phone').evaluate((phone, scrollTop) => {
      document.activeElement.blur();
      for (const element of phone.querySelectorAll('div')) {
        if (getComputedStyle(element).overflowY === 'auto') {
          element.scrollTop = scrollTop;
        }
      }
    }, top);

export const scrollToStart = setScrollTop(0);

export const scrollToEnd = setScrollTop(100_000);

export const goOffline = ({ page }) => page.context().setOffline(true);
