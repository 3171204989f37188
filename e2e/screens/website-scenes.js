import { invite } from '../../server/accounts/invitations.js';
import { newLink, storeLink } from '../../server/accounts/links.js';
import { createLink } from '../../server/links/manage.js';
import { acceptAnswer } from '../../server/requests/review.js';
import { addDocuments, pdfSaying, skuByCode } from '../../server/testing/documents.js';
import { cap, postAnswer, skuWith } from '../../server/testing/requests.js';
import { fileNamed, onWebsite, settled } from '../../server/testing/website.js';

const SHEET = [
  'Artikel-Nr.;Bezeichnung;Komponente;Werkstoff;Gewicht (g);Recyclingstufe',
  'CF-500;Crème fraîche, 500 g;Becher;PP;14,5;B',
  'BT-250;Süßrahmbutter, 250 g;Wickler;Alu/Papier;2,25;C',
  'CH-200;Sliced cheese, 200 g;Schale;PET;9,8;C',
].join('\n');

const supplier = (name, contactEmail) => ({ name, contactEmail });

async function addRecords(server) {
  const caps = supplier('Rheinische Verschlusstechnik GmbH & Co. KG', 'quality@caps.example');
  const films = supplier('Nordfilm', 'lab@nordfilm.example');
  const parts = (lid) => [
    cap(caps, { name: 'Lid', partCode: lid, missingFields: ['recycled_content'] }),
    cap(films, { name: 'Sealing film', material: 'PET/PE', partCode: 'F-12' }),
    cap(supplier('Cartonnerie du Lac', 'qualite@lac.example'), {
      name: 'Sleeve',
      partCode: 'SL-3',
      material: 'Board',
    }),
  ];
  const food = { foodContact: true, markets: ['DE', 'FR'] };
  const admin = await server.workspace(
    [
      skuWith('YG-500', parts('L-95'), { ...food, name: 'Natural yoghurt, 500 g' }),
      skuWith('YG-150', parts('L-75'), { ...food, name: 'Vanilla yoghurt, 150 g', grade: 'C' }),
      skuWith('CH-200', [], { name: 'Sliced cheese, 200 g', grade: 'NR', docState: 'draft' }),
    ],
    'Larkfield Foods',
  );
  await addDocuments(server, admin, [
    { sku_code: 'YG-500;YG-150', kind: 'doc', issued_at: '2026-07-01', says: 'First' },
    { sku_code: 'YG-500;YG-150', kind: 'doc', issued_at: '2027-03-01', valid_until: '2028-02-29' },
  ]);
  return admin;
}

async function addAnswers(server, admin) {
  const [sleeves, films, caps] = await Promise.all(
    (await admin.all('/suppliers')).map(async ({ id: supplierId }) => {
      const { body } = await admin.post('/supplier-requests/batch', { supplierId });
      return body.items[0];
    }),
  );
  const report = { 'Laboratory report 2027.pdf': await pdfSaying('Test results') };
  const values = { heavy_metals: '12,5', pfas_single: '<10', pfas_sum: '<100', pfas_total: '4' };
  const comment = 'Tested on white and blue lids. The report covers both sizes.';
  await postAnswer(caps.answerUrl, { ...values, part: [1, 2], pfas_sum: '310', comment }, report);
  await postAnswer(films.answerUrl, values, report);
  await acceptAnswer(server.context, films.id, {
    by: { name: 'Quality lead', email: admin.email },
  });
  const contact = { intent: 'refer', contactName: 'Laboratory', contactEmail: 'labo@lac.example' };
  await postAnswer(sleeves.answerUrl, contact);
  return { answered: caps, open: sleeves };
}

async function addUploads(server, admin) {
  const site = await onWebsite(server, admin);
  const next = async (page, ...form) => settled(server, site, await page.submit(...form));
  const sheet = async (text) =>
    next(await site.at('import'), '/skus', { file: fileNamed('Verpackungen 2027.csv', text) });
  const map = {
    sku_code: 'Artikel-Nr.',
    sku_name: 'Bezeichnung',
    component: 'Komponente',
    weight_g: 'Gewicht (g)',
    grade: 'Recyclingstufe',
  };
  const names = ['CH-200 DoC 2027-05-03.pdf', 'Nordfilm F-12 PFAS.pdf', 'scan 0042.pdf'];
  const files = await Promise.all(
    names.map(async (name) => fileNamed(name, await pdfSaying(name))),
  );
  const papers = async (some) => next(await site.at('documents'), '/documents', { files: some });
  return {
    'import-match': (await sheet(SHEET)).path,
    'import-preview': (await next(await sheet(SHEET), '/match', map)).path,
    'import-problems': (await next(await sheet(SHEET.replace(/;[BC]$/gm, ';gut')), '/match', map))
      .path,
    'documents-match': (await papers(files)).path,
    'documents-preview': (await next(await papers(files.slice(0, 1)), '/match')).path,
  };
}

/** A company with something on every page of the website. Gives its `admin`, and each scene's path. */
export async function addWebsiteScenes(server) {
  const { context } = server;
  const admin = await addRecords(server);
  const { workspaceId } = admin;
  const { answered, open } = await addAnswers(server, admin);
  await server.member(workspaceId, 'member', 'sourcing@larkfield.example');
  const invitation = await invite(context, {
    workspaceId,
    email: 'line@larkfield.example',
    role: 'viewer',
  });
  const reset = newLink(context, 'reset');
  await storeLink(context.db, { ...reset.row, email: admin.email });
  const link = await createLink(
    context,
    { name: 'Corner Market', skuCodes: ['YG-500'] },
    { workspaceId },
  );
  const at = (path) => `/manage/w/${workspaceId}${path}`;
  return {
    admin,
    signedOut: {
      'sign-in': '/manage/sign-in',
      'forgot-password': '/manage/forgot-password',
      reset: new URL(reset.url).pathname,
      invitation: new URL(invitation.url).pathname,
      'not-found': '/manage/nowhere',
    },
    signedIn: {
      workspaces: '/manage/workspaces',
      account: '/manage/account',
      overview: at(''),
      review: at('/review'),
      answer: at(`/review/${answered.id}`),
      'mailed-answer': at(`/review/${open.id}/by-mail`),
      skus: at('/skus'),
      sku: at(`/skus/${(await skuByCode(admin, 'YG-500')).id}`),
      documents: at('/documents'),
      import: at('/import'),
      ...(await addUploads(server, admin)),
      suppliers: at('/suppliers'),
      supplier: at(`/suppliers/${open.supplierId}`),
      links: at('/links'),
      link: at(`/links/${link.id}`),
      people: at('/people'),
      activity: at('/people/activity'),
    },
  };
}
