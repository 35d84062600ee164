import { SCENES } from './scenes';
import { test } from './test';

// Photos from DEMO_PHOTO_DIRECTORY are not the project's own, so they stay out of docs/.
const OUTPUT_DIRECTORY = process.env.DEMO_PHOTO_DIRECTORY
  ? 'build/screenshots/gallery'
  : 'docs/images';
const IMAGE_OPTIONS = { type: 'jpeg', quality: 82 };

/** The scenes of each image, from left to right. */
const IMAGES = {
  overview: ['home', 'listing', 'sell', 'claim-refunded-buyer', 'my-shop:dark'],
  'join-and-browse': [
    'welcome',
    'verification-none',
    'home-categories',
    'search-filter-sheet',
    'thread',
  ],
  'buy-and-sell': [
    'checkout-payment-sheet',
    'orders-selling',
    'order-accepted-seller',
    'my-shop',
    'profile',
  ],
  'buyer-protection': [
    'order-delivered-buyer',
    'claim-form-filled',
    'claim-replied-buyer',
    'staff',
    'review-refund-unconfirmed',
  ],
  states: ['home-empty', 'sell-offline', 'sell-camera-denied', 'home:dark', 'inbox:dark'],
};

const STYLE = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 32px; background: #ece9f6; }
  img { width: 273px; border-radius: 30px; box-shadow: 0 8px 24px rgb(21 17 43 / 14%); }`;

test.use({ deviceScaleFactor: 2 });

for (const [imageName, entries] of Object.entries(IMAGES)) {
  test(`gallery ${imageName}`, async ({ openScene, page }) => {
    test.slow();
    const imageTags = [];
    for (const entry of entries) {
      const [sceneName, colorScheme = 'light'] = entry.split(':');
      const phone = await openScene(SCENES[sceneName], { colorScheme });
      const screenshot = await phone.screenshot();
      imageTags.push(`<img src="data:image/png;base64,${screenshot.toString('base64')}">`);
    }

    await page.setContent(`<!doctype html><style>${STYLE}</style>${imageTags.join('')}`);
    await page
      .locator('body')
      .screenshot({ ...IMAGE_OPTIONS, path: `${OUTPUT_DIRECTORY}/${imageName}.jpg` });
  });
}
