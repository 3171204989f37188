import { it } from 'node:test';
import { button, describeInBrowser, see, signIn } from './support/index.js';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

describeInBrowser('the language', ({ server, open }) => {
  it('follows the account to another device, also when it was chosen offline', async () => {
    const user = await server.workspace();
    const first = await open(user, { path: 'language' });
    await see(first, 'Deutsch');
    await first.context().setOffline(true);
    await first.getByRole('radio', { name: 'Deutsch' }).click();
    await see(first, 'Sprache');
    const told = first.waitForResponse('**/me');
    await first.context().setOffline(false);
    await told;

    const second = await open(user);
    await tab(second, 'Mehr').waitFor();
    await second.reload();
    await tab(second, 'Mehr').click();

    await button(second, 'Abmelden').click();
    await button(second.getByRole('dialog'), 'Abmelden').click();
    await signIn(second, await server.workspace());
    await tab(second, 'More').waitFor();
  });
});
