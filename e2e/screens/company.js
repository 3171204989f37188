import { removeMember } from '../../server/accounts/users.js';
import { DEMO_PASSWORD, DEMO_USERS } from '../../server/demo/company.js';
import { DEMO_STEPS } from '../../server/demo/steps.js';
import { createLink } from '../../server/links/manage.js';
import { signedIn } from '../../server/testing/client.js';
import { addDocuments, skuByCode } from '../../server/testing/documents.js';
import { answersTo } from '../../server/testing/quiz.js';
import { cap, postAnswer, skuWith } from '../../server/testing/requests.js';
import { drawPdf, numberedPages } from '../support/documents.js';

const LONG_CODE = 'LKF-2027-000481-DE-AT';

/** A SKU with long names, every kind of document, and parts that lack a great deal. */
async function addAwkwardSku(server, user) {
  const supplier = {
    name: 'Süddeutsche Verschlusstechnik GmbH & Co. KG',
    contactEmail: 'qualitaet@verschluss.example',
  };
  const missingFields = ['heavy_metals', 'pfas', 'recycled_content', 'recyclability_evidence'];
  const parts = ['Tamper-evident closure with liner', 'Sleeve', 'Label'].map((name, index) =>
    cap(supplier, { name, partCode: `SV-${index}`, missingFields }),
  );
  await server.save(user.workspaceId, [
    skuWith(LONG_CODE, parts, {
      name: 'Organic cold-pressed rapeseed oil with wild garlic, 750 ml returnable bottle',
      grade: 'NR',
      markets: ['DE', 'AT', 'FR', 'BE', 'NL', 'PL', 'CZ', 'SE', 'GB'],
      docValidUntil: '2027-05-31',
      foodContact: true,
    }),
  ]);
  const locked = await drawPdf((pdf) => pdf.text('Recipe'), { userPassword: 'sesame' });
  const rows = [
    { kind: 'doc', language: 'de', issued_at: '2026-08-01' },
    { kind: 'dossier', content: await numberedPages(3) },
    { kind: 'substance', content: '%PDF-1.7\nunreadable\nstartxref\n9\n%%EOF\n' },
    { kind: 'history', content: locked },
    { kind: 'dpp', file: 'dpp.json', content: '{"name":"Oil bottle","lid":{"layers":["Steel"]}}' },
  ];
  await addDocuments(
    server,
    user,
    rows.map((row) => ({ sku_code: LONG_CODE, ...row })),
  );
  return skuByCode(user, LONG_CODE);
}

/** Fills a server with the demo company and some days' work in it, for every scene to show. */
export async function addCompany(server) {
  const demo = {};
  for (const { run } of DEMO_STEPS) await run(server.context, demo);
  const demoUser = (mailbox) => ({
    email: DEMO_USERS.find(({ email }) => email.startsWith(mailbox)).email,
    password: DEMO_PASSWORD,
  });
  const user = await signedIn(server.url, { ...demoUser('admin'), workspaceId: demo.workspaceId });
  const post = async (path, body) => (await user.post(path, body)).body;

  const sku = await addAwkwardSku(server, user);
  const ask = ({ id, supplierId }) => post('/supplier-requests', { componentId: id, supplierId });
  const answered = await ask(sku.components[0]);
  await postAnswer(answered.answerUrl, { heavy_metals: '140', pfas_single: '<50' });
  const sent = await ask(sku.components[1]);

  await post('/quiz-attempts', { courseId: 'fundamentals', answers: answersTo('fundamentals', 8) });
  await post('/assistant', { question: 'Which article covers substance restrictions?' });
  const reminder = await post('/reminders', {
    title: 'Chase the closure supplier about the laboratory report',
    fireAt: '2027-07-01T08:00:00.000Z',
    leadMinutes: 1440,
    skuId: sku.id,
  });
  const outsider = await server.member(demo.workspaceId, 'viewer');
  await removeMember(server.context, outsider);

  await user.get(`/evidence-pack?sku=${sku.id}`);
  const [pack] = await user.all('/packs');
  const link = {
    name: 'Northern Stores, central purchasing',
    contactEmail: 'packaging-compliance@northern-stores.example',
  };
  await createLink(
    server.context,
    { ...link, skuCodes: [sku.code, 'SKU-1042'] },
    { workspaceId: demo.workspaceId },
  );

  const [step] = (await user.get('/action-plan')).body.items;
  const [item] = (await user.get('/action-plan?grouped=true')).body.items;
  const course = (await user.get('/courses/fundamentals')).body;
  return {
    admin: user,
    outsider,
    newcomer: demoUser('empty'),
    sku,
    lapsing: await skuByCode(user, 'SKU-1085'),
    waived: await skuByCode(user, 'SKU-1079'),
    answered,
    sent,
    reminder,
    pack,
    step,
    item,
    course,
  };
}
