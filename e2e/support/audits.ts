import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const NARROW_VIEWPORT = { width: 320, height: 693 };

const IDLE_DURATION_MS = 200;

/** Resolves when the page has not changed for `IDLE_DURATION_MS`, which ends any animation. */
export function waitUntilIdle(page) {
  return page.evaluate(async durationMs => {
    await document.fonts.ready;
    let changeCount;
    const observer = new MutationObserver(() => changeCount++);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    do {
      changeCount = 0;
      await new Promise(resolve => setTimeout(resolve, durationMs));
      await new Promise(requestAnimationFrame);
    } while (changeCount > 0);
    observer.disconnect();
  }, IDLE_DURATION_MS);
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
}

/** Changes the phone's size and text size without restarting the app. */
export async function setDisplay(page, viewport, fontScale = 1) {
  await page.setViewportSize(viewport);
  await waitUntilIdle(page);
  await page.evaluate(scale => {
    const url = new URL(location.href);
    url.searchParams.set('fontScale', scale);
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, fontScale);
  await waitUntilIdle(page);
}

/** Fails the test, without stopping it, on a serious or critical axe finding. */
export async function checkAccessibility(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('.phone')
    .options({ resultTypes: ['violations'] })
    // The default mode opens a second page to merge the results of frames, and there are none.
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, 'serious and critical accessibility findings').toEqual([]);
}

/** Runs in the page. Lists the text and controls that cross a side, and the words that split. */
function listOverflows() {
  const isInHorizontalScroller = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  function isOffScreen(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
  }

  function listSplitWords(textNode) {
    // A line may break at a hyphen, and anywhere in an email address.
    return [...textNode.data.matchAll(/[^\s\p{Pd}/]+/gu)]
      .filter(([word]) => !word.includes('@'))
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      })
      .map(([word]) => `split: ${word}`);
  }

  return [...document.querySelectorAll('.phone :is([dir], [tabindex="0"], input, textarea)')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap(element => [
      ...(isOffScreen(element) ? [`off screen: ${element.ariaLabel ?? element.textContent}`] : []),
      ...[...element.childNodes].filter(node => node instanceof Text).flatMap(listSplitWords),
    ]);
}

/** Fails the test, without stopping it, if a sheet has stopped short of its full height. */
export async function checkSheetPosition(page) {
  // The backdrop's opacity follows the sheet's position.
  for (const backdrop of await page
    .getByRole('dialog')
    .getByLabel('Dismiss', { exact: true })
    .all()) {
    await expect.soft(backdrop).toHaveCSS('opacity', /^(1|0\.99)/);
  }
}

/** Fails the test, without stopping it, if content is too wide for the phone or its own box. */
export async function checkOverflow(page) {
  expect.soft(await page.evaluate(listOverflows), 'horizontal overflows').toEqual([]);
}
