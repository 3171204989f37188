import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { call } from './client.js';
import { skuByCode } from './documents.js';
import { startMailServer } from './mail-server.js';
import { startServer } from './server.js';

/** A server that sends its mail to `server.inbox`, for the tests of the enclosing `describe`. */
export function useMailingServer(options) {
  const server = {};
  before(async () => {
    const inbox = await startMailServer();
    Object.assign(
      server,
      await startServer({ ...options, env: { ...options.env, SMTP_URL: inbox.url } }),
      {
        inbox,
      },
    );
    /** Every mail to an address, once all that is due has been sent. */
    server.mailsTo = (address) => server.context.jobs.runDue().then(() => inbox.to(address));
  });
  after(async () => {
    await server.close();
    await server.inbox.close();
  });
  return server;
}

export const newSupplier = (more) => ({
  name: 'Capsula Srl',
  contactEmail: `quality-${randomUUID().slice(0, 8)}@capsula.example`,
  ...more,
});

export const cap = (supplier, more) => ({
  name: 'Cap',
  material: 'PP',
  partCode: 'C-28',
  supplier,
  missingFields: ['heavy_metals'],
  ...more,
});

export const skuWith = (code, components, more) => ({
  code,
  name: `Bottle ${code}`,
  grade: 'A',
  markets: ['DE'],
  docState: 'issued',
  foodContact: false,
  components,
  ...more,
});

/** A workspace whose `skus` SKUs share one cap with a gap, and a way to ask about that cap. */
export async function workspaceWithCap(
  server,
  { skus = 1, part, sku, supplier = newSupplier() } = {},
) {
  const records = Array.from({ length: skus }, (_, index) =>
    skuWith(`S${index + 1}`, [cap(supplier, part)], sku),
  );
  const admin = await server.workspace(records, 'Larkfield Foods');
  const [{ id: componentId, supplierId }] = (await skuByCode(admin, 'S1')).components;
  const ask = (more, user = admin) =>
    user.post('/supplier-requests', { componentId, supplierId, ...more });
  const read = async ({ id }) => (await admin.get(`/supplier-requests/${id}`)).body;
  return { admin, supplier, address: supplier.contactEmail, supplierId, ask, read };
}

/** A workspace whose supplier has been asked, in one mail, about the parts CAP-1 to CAP-`size`. */
export async function askedAboutRange(server, size, missingFields) {
  const supplier = newSupplier();
  const parts = Array.from({ length: size }, (_, index) =>
    cap(supplier, {
      name: 'Screw cap with tamper band, white',
      partCode: `CAP-${index + 1}`,
      missingFields,
    }),
  );
  const admin = await server.workspace(parts.map((part) => skuWith(part.partCode, [part])));
  const [{ id: supplierId }] = await admin.all('/suppliers');
  const { body } = await admin.post('/supplier-requests/batch', { supplierId });
  const requests = async () =>
    new Map((await admin.all('/supplier-requests')).map((one) => [one.partCode, one]));
  return { admin, address: supplier.contactEmail, url: body.items[0].answerUrl, requests };
}

export const openPage = (url) => call(url, 'GET', '');

/** Posts the supplier's form as a browser does. `files` maps names to bytes. */
export function postAnswer(url, inputs, files = {}) {
  const body = new FormData();
  const all = {
    part: 1,
    name: 'Quality desk',
    email: 'desk@capsula.example',
    intent: 'send',
    ...inputs,
  };
  for (const [name, content] of Object.entries(files))
    body.append('files', new Blob([content]), name);
  for (const [name, values] of Object.entries(all)) {
    for (const value of [values].flat()) body.append(name, value);
  }
  return call(url, 'POST', '', { body });
}

/** The values of the ticked boxes of that name, in a page. */
export const ticked = (html, name) =>
  [...html.matchAll(new RegExp(`name="${name}" value="([^"]*)" checked`, 'g'))].map(
    (match) => match[1],
  );
