import { it } from 'node:test';
import { acceptAnswer } from '../server/requests/review.js';
import { openForm } from '../server/testing/answer-form.js';
import { pdfSaying } from '../server/testing/documents.js';
import { workspaceWithCap } from '../server/testing/requests.js';
import { describeInBrowser, screenshots, see, shown } from './support/index.js';

describeInBrowser("suppliers' answers in the app", ({ server, open }) => {
  it('shows a late statement under Answered, its correction, and what it was found to cover', async () => {
    const { admin, ask } = await workspaceWithCap(server);
    const { body: request } = await ask();
    const [first, second] = [await openForm(request.answerUrl), await openForm(request.answerUrl)];
    await server.setClock(server.context.clock.instant(15 * 86_400_000));
    await first.press(
      'send',
      { name: 'Sales' },
      { 'statement.pdf': await pdfSaying('None added') },
    );
    const metals = { lead: '12', cadmium: '<2', mercury: '<2', chromium_vi: '≤ 8' };
    await second.press('send', { name: 'Laboratory', ...metals });

    const page = await open(admin, { path: 'requests' });
    await page.getByRole('tab', { name: 'Answered', exact: true }).click();
    await shown(page, 'Correction').click();
    for (const text of ['differs from the first', '24 mg/kg', '≤ 8 mg/kg']) await see(page, text);
    await screenshots(page, 'answer-correction');

    await page.goto(`./requests/${request.id}`);
    await see(page, 'See the statement');
    await acceptAnswer(server.context, request.id, { covers: ['heavy_metals'] });
    await page.reload();
    await see(page, 'Covered by the evidence');
    await screenshots(page, 'answer-statement');
  });
});
