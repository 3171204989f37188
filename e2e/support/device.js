import path from 'node:path';

export const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

const PATIENCE_MS = 30_000;

/**
 * A page in a browser profile of its own, like a separate phone. `problems` collects errors,
 * also those that the error screen catches, breaches of the content security policy, and calls to
 * any host but the server.
 */
export async function openDevice(browser, url, { size = 'phone', problems = [], ...options } = {}) {
  const context = await browser.newContext({
    baseURL: `${url}/app/`,
    viewport: SIZES[size],
    locale: 'en-GB',
    timezoneId: 'Europe/Brussels',
    reducedMotion: 'reduce',
    // Installing the worker downloads the whole app, and hides requests from `page.route`.
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  context.on('weberror', (error) => problems.push(error.error().stack));
  context.on('console', (message) => {
    if (/^\w*Error: |Content Security Policy/.test(message.text())) problems.push(message.text());
  });
  context.on('request', (request) => {
    const address = request.url();
    if (/^http/.test(address) && !address.startsWith(url)) problems.push(`Called ${address}`);
  });
  return context.newPage();
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Text that is on screen. Screens further back in the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const see = (page, text) => shown(page, text).waitFor();

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Fills in and sends the sign-in form, and waits until it has gone. */
export async function signIn(page, { email, password }) {
  const field = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await field.fill(password);
  await button(page, 'Sign in').click();
  await field.waitFor({ state: 'detached' });
}

export async function signOut(page) {
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Sign in').waitFor();
}

/** Closes the app, and opens it again after `meanwhile`, which it therefore cannot notice early. */
export async function relaunch(page, meanwhile) {
  const url = page.url();
  await page.goto('about:blank');
  await meanwhile();
  await page.goto(url);
}

/** Waits until the app could start with no network. The device needs `serviceWorkers: 'allow'`. */
export const appInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

/** Every key and value that the page keeps in IndexedDB and localStorage, as one text. */
export async function storedText(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}

/** Saves the screen at each size, light and dark, into SCREENSHOTS_DIR. Does nothing without it. */
export async function screenshots(page, name, sizes = ['phone', 'tablet']) {
  const folder = process.env.SCREENSHOTS_DIR;
  if (!folder) return;
  const before = page.viewportSize();
  for (const size of sizes) {
    await page.setViewportSize(SIZES[size]);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      // Lists measure themselves again a few frames after a change of size.
      await page.waitForTimeout(300);
      await page.screenshot({ path: path.join(folder, `${name}-${size}-${colorScheme}.png`) });
    }
  }
  await page.setViewportSize(before);
}
