const STEP_COUNT = 12;
const STEP_SECONDS = 0.016;

/**
 * Swipes 300 points to the left from the right of `locator`, at a fixed speed.
 *
 * A carousel turns only if the pointer is moving at its release, and Gesture Handler counts a gap
 * of 40 ms between events as a stop. The explicit timestamps keep a busy machine from causing one.
 */
export async function swipeLeft(locator) {
  await locator.hover();
  const box = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const sendEvent = (type, step) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x: box.x + box.width - 40 - (300 * step) / STEP_COUNT,
      y: box.y + box.height / 2,
      button: 'left',
      clickCount: type === 'mouseMoved' ? 0 : 1,
      timestamp: startSeconds + step * STEP_SECONDS,
    });

  await sendEvent('mousePressed', 0);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await sendEvent('mouseMoved', step);
  }
  await sendEvent('mouseReleased', STEP_COUNT);
  await session.detach();
}

/** Clicks `button` twice before it can render again. Returns a live list of the POSTed paths. */
export async function clickTwiceInOneFrame(button) {
  const postedPaths = [];
  button.page().on('request', request => {
    if (request.method() === 'POST') {
      postedPaths.push(new URL(request.url()).pathname);
    }
  });
  await button.evaluate(element => [element.click(), element.click()]);
  return postedPaths;
}
