const PATIENCE_MS = 30_000;

/** Runs in the page. Gives what it shows, or null if that changed within a few frames. */
async function steadyText(skeletonLabel) {
  await document.fonts.ready;
  const before = document.body.innerHTML;
  for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  const skeletons = [...document.querySelectorAll(`[aria-label="${skeletonLabel}"]`)];
  const busy =
    before !== document.body.innerHTML || skeletons.some((node) => node.checkVisibility());
  return busy ? null : document.body.innerText;
}

/**
 * Gives a function that waits until a page is at rest. With `skeletonLabel`, the name of the app's
 * skeletons, it also waits until they have gone and every call has ended.
 */
export function watchActivity(page, skeletonLabel) {
  const calls = new Set();
  page.on('request', (call) => {
    if (call.isNavigationRequest()) calls.clear();
    else if (skeletonLabel && call.resourceType() === 'xhr') calls.add(call);
  });
  page.on('requestfinished', (call) => calls.delete(call));
  page.on('requestfailed', (call) => calls.delete(call));

  return async function settle() {
    const deadline = Date.now() + PATIENCE_MS;
    while (Date.now() < deadline) {
      const idle = calls.size === 0;
      if ((await page.evaluate(steadyText, skeletonLabel)) && idle && calls.size === 0) return;
    }
    throw new Error(`The page did not come to rest. ${[...calls].map((call) => call.url())}`);
  };
}
