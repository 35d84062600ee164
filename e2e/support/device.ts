/** Restarts the app with the fake phone's switches set, as in `{ isOffline: true }`. */
export async function restartApp(page, device = {}) {
  await page.evaluate(
    state => localStorage.setItem('preview:device', JSON.stringify({ state, version: 0 })),
    device,
  );
  await page.reload();
}
