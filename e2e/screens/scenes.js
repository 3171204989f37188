import sharp from 'sharp';
import { viewerPath } from '../support/documents.js';
import { button } from '../support/index.js';
import { addAuthenticator } from '../support/lock.js';

const press = (key) => (page, t) => button(page, t(key)).last().click();
const type = (key, text) => (page, t) =>
  page.getByRole('textbox', { name: t(key), exact: true }).fill(text);
const pressText = (text) => (page) => page.getByRole('button', { name: text }).first().click();
const openTab = (key) => (page, t) => page.getByRole('tab', { name: t(key) }).click();
const openPhoto = (page, t) => pressText(t('photos:open', { title: '' }))(page);
const dialog = (page) => page.getByRole('dialog').waitFor();
const pdf = (page) => page.locator('.pdfViewer canvas').first().waitFor();
const see = (key) => (page, t) => page.getByText(t(key)).filter({ visible: true }).last().waitFor();

async function choosePhoto(page, t) {
  const create = { width: 800, height: 600, channels: 3, background: 'tan' };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const choosing = page.waitForEvent('filechooser');
  await button(page, t('photos:library')).click();
  await (await choosing).setFiles({ name: 'pack.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, t('photos:save')).click({ trial: true });
}

const addRefusedPhoto = (sku) => async (page, t) => {
  const refusal = { status: 409, json: { code: 'full', message: 'There is no room for it.' } };
  await page.route('**/skus/*/photos', (route) => route.fulfill(refusal));
  await page.goto(`./add-photo?sku=${sku.id}&code=${sku.code}`);
  await choosePhoto(page, t);
  await button(page, t('photos:save')).click();
  await button(page, t('photos:save')).waitFor({ state: 'detached' });
  await page.goto('./unsent-photos');
  await page.getByText(refusal.json.message, { exact: true }).waitFor();
  await page.unroute('**/skus/*/photos');
};

const answerQuiz = (count) => async (page, t) => {
  for (let left = count - 1; left >= 0; left -= 1) {
    await page.getByRole('radio').first().click();
    await button(page, t(left ? 'academy:quiz.next' : 'academy:quiz.submit')).click();
  }
  await button(page, t('academy:result.done')).waitFor();
};

async function lock(page) {
  await addAuthenticator(page);
  await page.getByRole('switch').first().click();
  await page.getByRole('switch', { checked: true }).first().waitFor();
  await page.reload();
  await page.getByTestId('lock-cover').waitFor();
}

async function allowCamera(page, t) {
  await page.context().grantPermissions(['camera']);
  await page.reload();
  await page.getByText(t('scanner:aim')).waitFor();
}

/** The scenes that are also checked with the keyboard up. */
const FORMS = [
  'assistant',
  'portfolio',
  'scanner',
  'photo-chosen',
  'go-to-page',
  'viewer-password',
  'suppliers',
  'requests',
  'ask-supplier',
  'choose-supplier',
  'reminder',
  'link-sku',
];

/**
 * Every screen, sheet and dialog, as `[name, path, ...steps]`. A step takes the page and a
 * translator. A scene without a path goes on from the one before it.
 */
export function scenesFor({
  sku,
  lapsing,
  waived,
  answered,
  sent,
  reminder,
  pack,
  step,
  item,
  course,
}) {
  const document = (kind) =>
    viewerPath(
      sku,
      sku.documents.find((each) => each.kind === kind),
    );
  return [
    ['home', ''],
    ['assistant', null, press('assistant:open'), see('assistant:source.summary')],
    ['why', 'why'],
    ['action-plan', 'action-plan'],
    ['step-skus', `step-skus?${new URLSearchParams({ step: step.id, title: step.title })}`],
    ['item-steps', `item-steps?${new URLSearchParams({ item: item.id, title: item.title })}`],
    ['level', 'level'],
    ['deadlines', 'deadlines'],
    ['notifications', 'notifications'],
    ['reports', 'reports'],
    ['report', 'report', pdf],
    ['worksheet', 'report?market=DE'],

    ['portfolio', 'portfolio'],
    ['filters', null, press('portfolio:filter.title'), dialog],
    ['selection', null, press('close'), press('portfolio:select.start')],
    ['portfolio-detail', `portfolio?sku=${sku.id}`],
    ['scanner', 'scan', see('scanner:manual.label')],
    [
      'scanner-miss',
      null,
      type('scanner:manual.label', 'X-1'),
      press('scanner:manual.action'),
      see('scanner:missed.title'),
    ],
    ['viewfinder', null, allowCamera],
    ['sku-lapsing', `sku/${lapsing.id}`],
    ['sku-waiver', `sku/${waived.id}`],
    ['sku', `sku/${sku.id}`],
    ['sku-history', null, openTab('portfolio:sku.tabs.history')],
    ['sku-photos', null, openTab('portfolio:sku.tabs.photos')],
    ['add-photo', null, press('photos:add'), see('photos:library')],
    ['photo-chosen', null, choosePhoto],
    ['photo-saved', null, press('photos:save'), see('photos:uploaded')],
    ['viewer-photo', null, openPhoto, (page, t) => button(page, t('viewer:zoomIn')).waitFor()],
    ['unsent-photos', null, addRefusedPhoto(sku)],
    ['viewer', document('dossier'), pdf],
    ['go-to-page', null, pressText(/1.*3/), dialog],
    ['viewer-expired', document('doc'), pdf],
    ['share-question', null, press('viewer:share'), see('share:titles.expired')],
    ['viewer-password', document('history'), see('viewer:password.title')],
    ['viewer-cannot-show', document('substance'), see('viewer:cannotShow.title')],
    ['viewer-passport', document('dpp'), see('viewer:passport.outline')],
    ['share-passport', null, press('viewer:share'), see('share:passport.title')],
    ['evidence-pack', `evidence-pack?skus=${sku.id}`],
    ['pack-kinds', null, (page, t) => page.getByText(t('pack:audience.choice.title')).click()],
    ['pack-language', null, (page, t) => pressText(t('pack:language.title'))(page), dialog],
    ['packs', 'packs'],
    ['pack-record', `packs/${pack.id}`],
    ['links', 'links'],
    ['storage', 'storage'],

    ['suppliers', 'suppliers'],
    ['supplier', `suppliers/${sent.supplierId}`],
    ['supplier-requests', null, openTab('suppliers:tabs.requests')],
    ['campaign', 'suppliers/ask'],
    ['requests', 'requests'],
    ['request-sent', `requests/${sent.id}`],
    ['request-answered', `requests/${answered.id}`],
    ['ask-supplier', `requests/new?componentId=${sku.components[2].id}&skuId=${sku.id}`],
    ['ask-more', null, press('requests:form.otherFields')],
    ['choose-supplier', null, pressText(/Verschlusstechnik.*@/), dialog],

    ['academy', 'academy'],
    ['academy-detail', 'academy?course=fundamentals'],
    ['course-locked', 'courses/substances'],
    ['toast', null, press('academy:restore.action')],
    ['lesson', `lessons/${course.lessons[0].id}`],
    ['quiz', 'quiz/fundamentals'],
    ['quiz-result', null, answerQuiz(course.questionCount)],
    ['certificates', 'certificates'],
    ['article', 'articles/5'],

    ['reminders', 'reminders'],
    ['reminder', `reminder?id=${reminder.id}`],
    ['link-sku', null, press('reminders:form.unlink'), press('reminders:form.linkSku'), dialog],
    ['link-deadline', null, press('close'), press('reminders:form.linkDeadline'), dialog],
    ['more', 'more'],
    ['confirm', null, press('account:signOut.action'), dialog],
    ['workspaces', 'workspaces'],
    ['language', 'language'],
    ['settings', 'settings'],
    // Last, since the device stays locked.
    ['lock', null, lock],
  ].map(([name, path, ...steps]) => ({ name, path, steps, form: FORMS.includes(name) }));
}
