import {
  checkAccessibility,
  checkOverflow,
  NARROW_VIEWPORT,
  setColorScheme,
  setDisplay,
} from '../support/audits';
import { maximizeContent } from './responses';
import { addResponses } from './scene';
import { SCENES } from './scenes';
import { expectState, scrollToState, test } from './test';

const WIDE_VIEWPORT = { width: 430, height: 932 };

function saveScreenshot(page, variant, name) {
  return page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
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
