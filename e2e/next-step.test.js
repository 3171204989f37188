import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, it } from 'node:test';
import { importSkus } from '../server/imports/import-skus.js';
import { addDocuments } from '../server/testing/documents.js';
import { cap, newSupplier, skuWith } from '../server/testing/requests.js';
import { QUIET_DAY } from '../server/testing/server.js';
import { button, describeInBrowser, openTab, screenshots, see, shown } from './support/index.js';
import { SMALL_PORTFOLIO } from './support/records.js';

describeInBrowser('the next step', ({ server, open }) => {
  beforeEach(() => server.setClock(QUIET_DAY));

  async function importCsv(workspaceId, text) {
    const file = path.join(server.env.DATA_DIR, 'table.csv');
    await writeFile(file, text);
    await importSkus(server.context, workspaceId, { path: file });
  }

  it('moves through every rule to “Nothing due” as imports mend the portfolio', async () => {
    await server.setClock('2028-02-01T10:00:00Z');
    const user = await server.workspace();
    const skus = (text) => importCsv(user.workspaceId, text);
    await skus(`sku_code,sku_name,grade,markets,doc_state,component,part_code,supplier,supplier_email,missing_fields
JAM-1,Jam jar,A,DE,expired,Lid,L-63,Lids Ltd,quality@lids.example,weight
TEA-2,Tea pouch,NR,FR,issued,Film,,,,`);

    const page = await open(user);
    const card = page.getByTestId('next-step');
    const heading = (name) => page.getByRole('heading', { name, exact: true });

    /** Home shows the server's step for `ruleId`, its button leads to `target`, and `mend` is done. */
    async function follow(ruleId, target, mend) {
      const step = (await user.get('/next-step')).body;
      assert.equal(step.ruleId, ruleId);
      await card.getByText(step.title).waitFor();
      await screenshots(page, `home-${ruleId}`, ['phone']);
      await button(card, step.actionLabel).click();
      await target.waitFor();
      await mend();
      await button(page, 'Back').click();
    }

    await follow('expired-doc', heading('Jam jar'), () => skus('sku_code,doc_state\nJAM-1,issued'));
    await follow('not-recyclable', heading('Tea pouch'), () => skus('sku_code,grade\nTEA-2,B'));
    await follow('missing-substance-declaration', heading('Jam jar'), () =>
      addDocuments(server, user, [
        { sku_code: 'JAM-1|TEA-2', kind: 'substance' },
        { sku_code: 'JAM-1|TEA-2', kind: 'doc', issued_at: '2028-01-15' },
      ]),
    );
    await follow('component-gap', shown(page, 'quality@lids.example'), () =>
      skus('sku_code,component,part_code,supplier,missing_fields\nJAM-1,Lid,L-63,Lids Ltd,'),
    );
    await follow(
      'upcoming-deadline',
      page.getByTestId('linked-deadline').getByText('12 Feb 2028'),
      () => server.setClock('2028-02-13T10:00:00Z'),
    );

    await card.getByText('Nothing due').waitFor();
    await card.getByText('All clear').waitFor();
    await page.getByTestId('level').getByText('100%').waitFor();
    await screenshots(page, 'home-all-clear');
  });

  it('explains the choice, and pages through the whole plan', async () => {
    const shared = [cap(newSupplier())];
    const flasks = Array.from({ length: 62 }, (_, number) =>
      skuWith(`MORE-${number}`, shared, { name: 'Flask' }),
    );
    const page = await open(
      await server.workspace([skuWith('OLD', [], { docState: 'expired' }), ...flasks]),
    );
    await screenshots(page, 'home', ['small', 'phone', 'tablet']);
    await button(page, 'Why this step?').click();
    await page.getByTestId('rule-expired-doc').getByText('Comes first').waitFor();
    await page.getByTestId('rule-component-gap').getByText('62 SKUs').waitFor();
    await page.getByTestId('rule-upcoming-deadline').getByText('Nothing found').waitFor();
    await screenshots(page, 'why');

    await button(page, 'See the action plan').click();
    await see(page, 'Level 0% → 98%');
    await screenshots(page, 'plan');
    await button(page, 'See the 63 steps').click();
    await shown(page, 'Add a substance declaration for MORE-0').hover();
    const last = button(page, 'See all 62 SKUs');
    for (let turns = 0; turns < 500 && !(await last.isVisible()); turns += 1)
      await page.mouse.wheel(0, 1500);
    await last.click();
    await screenshots(page, 'step-skus', ['phone']);
    await page.getByRole('button', { name: /^MORE-0/ }).click();
    await page.getByRole('heading', { name: 'Flask', exact: true }).waitFor();

    await page.goto('./why');
    await page.getByTestId('rule-component-gap').click();
    await see(page, 'Level 0% → 98%');
    await page.getByRole('checkbox', { name: 'Has gaps', checked: true }).click();
    await see(page, 'Renew the Declaration of Conformity for OLD');
  });

  it('takes a viewer to the part, since a viewer cannot ask about it', async () => {
    const parts = [{ name: 'Bottle' }, cap(newSupplier(), { missingFields: ['weight'] })];
    const admin = await server.workspace([skuWith('OIL', parts)]);
    await addDocuments(server, admin, [{ sku_code: 'OIL', kind: 'substance' }]);
    const page = await open(await server.member(admin.workspaceId, 'viewer'), {
      size: 'small',
    });
    await see(page, 'In all, 1 SKU has a gap');
    await button(page, 'See the part').click();
    await page.waitForFunction(
      () =>
        document.querySelector('[data-testid="linked-component"]')?.getBoundingClientRect().bottom <
        innerHeight,
    );
    assert.match(await page.getByTestId('linked-component').innerText(), /Cap/);
  });

  it('lists every deadline of a shared day, and marks those that are conditional', async () => {
    await server.setClock('2028-03-01T10:00:00Z');
    const user = await server.workspace();
    const page = await open(user);
    const next = page.getByTestId('next-deadline');
    await next.getByText('12 Aug 2028 at the earliest').waitFor();
    assert.match(await next.innerText(), /164\s+days left[^]*Binds: [^]*3 more on this day/);
    await next.getByRole('link', { name: /^Art/ }).waitFor();
    await button(next, 'See all dates').click();
    for (const { date, title } of await user.all('/deadlines')) {
      if (date === '2028-08-12') await see(page, title);
    }
    await screenshots(page, 'deadlines');
  });

  it('lets a DoC lapse at midnight in Brussels, with no network and in another time zone', async () => {
    const time = '2027-06-30T21:50:00Z';
    await server.setClock(time);
    const user = await server.workspace(SMALL_PORTFOLIO.slice(0, 1));
    await addDocuments(server, user, [{ sku_code: 'SKU-9', kind: 'substance' }]);
    const page = await open(user, {
      timezoneId: 'America/New_York',
      prepare: (device) => device.clock.install({ time }),
    });
    await page.getByTestId('level').getByText('100%').waitFor();
    await openTab(page, 'Portfolio');
    await see(page, 'DoC issued');

    await page.context().setOffline(true);
    await page.clock.fastForward('11:00');
    await see(page, 'DoC expired');
    await openTab(page, 'Home');
    await see(page, /This is the answer from 30 Jun 2027/);

    await server.setClock('2027-06-30T22:01:00Z');
    await page.context().setOffline(false);
    await see(page, 'Renew the Declaration of Conformity for SKU-9');
    await page.getByTestId('level').getByText('0%', { exact: true }).waitFor();
  });
});
