import {
  checkAccessibility,
  checkOverflow,
  checkSheetPosition,
  NARROW_VIEWPORT,
  setColorScheme,
  setDisplay,
  waitUntilIdle,
} from '../support/audits';
import { expect } from '../support/test';
import { maximizeContent } from './responses';
import { addResponses } from './scene';
import { SCENES } from './scenes';
import { scrollToEnd } from './steps';
import { expectState, scrollToState, test } from './test';

const WIDE_VIEWPORT = { width: 430, height: 932 };

async function saveScreenshot(page, variant, name) {
  await checkSheetPosition(page);
  await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
}

/** Larger text moves the content, so a step that scrolled to the end or to an error runs again. */
async function repeatScrollingStep(page, name, { steps = [] }) {
  if (steps.at(-1) === scrollToEnd) {
    await scrollToEnd({ page });
  } else if (name.endsWith('-errors')) {
    await steps.at(-1)({ page });
    await expect(page.getByRole('alert').first()).toBeInViewport();
  }
  await waitUntilIdle(page);
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`scene ${name}`, async ({ openScene }) => {
    const page = await openScene(scene);
    await saveScreenshot(page, 'light', name);
    await checkAccessibility(page);

    await setColorScheme(page, 'dark');
    await saveScreenshot(page, 'dark', name);
    await checkAccessibility(page);

    await setDisplay(page, NARROW_VIEWPORT, 2);
    await scrollToState(page, scene);
    await repeatScrollingStep(page, name, scene);
    await saveScreenshot(page, 'large-text', name);
    await checkOverflow(page);
    // A held request can time out, and a failed one can be retried, between the captures.
    await expectState(page, scene);
  });

  if (scene.isMain) {
    test(`scene ${name} with the longest content`, async ({ openScene }) => {
      const longScene = addResponses(scene, { '*': maximizeContent });
      const page = await openScene(longScene, { viewport: WIDE_VIEWPORT });
      await saveScreenshot(page, 'longest-430', name);

      await setDisplay(page, NARROW_VIEWPORT);
      await saveScreenshot(page, 'longest-320', name);
      await checkOverflow(page);

      await setDisplay(page, NARROW_VIEWPORT, 2);
      await saveScreenshot(page, 'longest-large-text', name);
      await checkOverflow(page);
    });
  }
}
