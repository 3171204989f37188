import { button } from '../support/index.js';
import { openInspector } from './inspector.js';
import { scenesFor } from './scenes.js';

/** Chromium's arguments for a camera that is refused until a scene grants it. */
export const CAMERA = ['--use-fake-device-for-media-stream'];

const LABEL_SIZE = 16;

// All that a device needs to get past signing in.
const ESSENTIAL = /^\/(app|auth|workspaces)(\/|$)/;

/** What becomes of every other call in each state. */
const TROUBLES = {
  loading: () => {},
  error: (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'It failed.' } }),
  offline: (route) => route.abort(),
};

async function signIn(page, t, { email, password }) {
  const field = page.getByLabel(t('account:signIn.password'), { exact: true });
  await page.getByLabel(t('account:signIn.email'), { exact: true }).fill(email);
  await field.fill(password);
  await button(page, t('account:signIn.action')).click();
  await field.waitFor({ state: 'detached' });
}

/**
 * Takes one device, set up as `openInspector` describes, through every scene. In a `state` (empty,
 * loading, error or offline) the device has no data, and opens only the scenes that have a path.
 * Gives the `faults`, and the `paths` that were inspected.
 */
export async function sweep(browser, server, company, setup) {
  const { state, textScale = 1 } = setup;
  const { page, t, faults, inspect } = await openInspector(browser, server, setup);
  if (TROUBLES[state])
    await page.route(({ pathname }) => !ESSENTIAL.test(pathname), TROUBLES[state]);
  await page.goto('./');
  await inspect({ name: 'sign-in', form: true });
  // Without this, large text could pass by not being large.
  const label = page.getByText(t('account:signIn.email'), { exact: true });
  const fontSize = await label.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
  if (fontSize !== LABEL_SIZE * textScale) faults.push(`A label is ${fontSize} points high.`);

  if (!state) {
    await signIn(page, t, company.outsider);
    await inspect({ name: 'no-workspace' });
    await button(page, t('account:signOut.action')).click();
    await button(page.getByRole('dialog'), t('account:signOut.action')).click();
  }
  await signIn(page, t, state === 'empty' ? company.newcomer : company.admin);

  const paths = new Set();
  for (const scene of scenesFor(company).filter(({ path }) => !state || path !== null)) {
    try {
      if (scene.path !== null) await page.goto(`./${scene.path}`);
      for (const step of state ? [] : scene.steps) await step(page, t);
      await inspect(scene);
      paths.add(new URL(page.url()).pathname.replace(/^\/app\/?/, ''));
    } catch (error) {
      faults.push(`${scene.name}: ${error.message}`);
    }
  }
  await page.context().close();
  return { faults, paths: [...paths] };
}
