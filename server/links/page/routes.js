import { customerZipFileName } from '@packaging-tracker/rules/documents/file-names';
import { zipPaths } from '@packaging-tracker/rules/documents/zip-paths';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { upToDate } from '../../core/change.js';
import { requireWorkspace } from '../../core/workspaces.js';
import { sendDownload } from '../../platform/download.js';
import { Refusal } from '../../platform/errors.js';
import { readStored, storedForZip } from '../../platform/files/lost.js';
import { pickLanguage } from '../../platform/i18n.js';
import { installThrottle } from '../../platform/pages/throttle.js';
import { object, oneOf, text } from '../../platform/schemas.js';
import { streamZip, ZIP } from '../../platform/zip.js';
import { stopMails } from '../news.js';
import { linkedSkus } from '../offered.js';
import { activeLinks, allLinks, readLink, storeLink } from '../rows.js';
import { showDocuments, showNotice, showStopQuestion } from './view.js';

const optionsFor = (summary, params) => ({
  config: { access: 'public' },
  schema: {
    summary,
    params: object({ token: text, ...params }, ['token']),
    querystring: object({ language: oneOf(LANGUAGES) }),
  },
});

/** The customer's page. The link is the only credential, and gives only what it offers today. */
export default async function pageRoutes(app, context) {
  const { db, clock, log } = context;
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async () => {},
  );
  const secondsToWait = installThrottle(app, context, 'shared');

  const visiting = (find) => (handle) => async (request, reply) => {
    const link = readLink(await find(request.params.token).executeTakeFirst());
    const language =
      request.query.language ??
      pickLanguage(request.headers['accept-language']) ??
      link?.language ??
      'en';
    const wait = await secondsToWait(request, link);
    if (wait) return showNotice(reply.code(429).header('retry-after', wait), language, 'tooMany');
    if (!link) return showNotice(reply.code(404), language, 'unknown');
    const workspace = await upToDate(context, await requireWorkspace(db, link.workspaceId));
    return handle({ link, workspace, language }, request, reply);
  };
  const withLink = visiting((token) => activeLinks(db, clock.today()).where('token', '=', token));
  const withContact = visiting((token) => allLinks(db).where('stopToken', '=', token));

  const skusOf = ({ link, workspace, language }) =>
    linkedSkus(context, workspace, { ...link, language });

  /** `open(offers, visit, params)` gives `{ body, mime, fileName, bytes }`, or nothing. */
  const downloading = (open) =>
    withLink(async (visit, { params, method }, reply) => {
      const offers = (await skusOf(visit)).flatMap((sku) =>
        sku.offers.map((document) => ({ document, sku })),
      );
      const back = `${params.id ? '../' : ''}../${params.token}?language=${visit.language}`;
      try {
        const file = await open(offers, visit, params);
        if (!file) return showNotice(reply.code(404), visit.language, 'notOffered', back);
        if (method === 'HEAD') {
          file.body.destroy();
          return reply.type(file.mime).send();
        }
        // Not awaited: a download must not wait for an import's write lock.
        storeLink(db, visit.link, { lastDownloadAt: clock.instant() }).catch((err) =>
          log.warn({ err }, "a customer's download was not noted"),
        );
        return sendDownload(reply, file.body, file);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return showNotice(reply.code(error.status), visit.language, 'lost', back);
      }
    });

  app.get(
    '/shared/:token',
    optionsFor("The customer's page"),
    withLink(async (visit, request, reply) => showDocuments(reply, visit, await skusOf(visit))),
  );

  app.get(
    '/shared/:token/files/:id',
    { ...optionsFor('A document that the link offers', { id: text }), compress: false },
    downloading(async (offers, visit, { id }) => {
      const { document } = offers.find((offer) => offer.document.id === id) ?? {};
      if (!document) return null;
      return { ...document, body: await readStored(context, document.fileKey, document.fileName) };
    }),
  );

  app.get(
    '/shared/:token/all.zip',
    { ...optionsFor('Every document that the link offers'), compress: false },
    downloading(async (offers, { workspace }) => {
      if (offers.length === 0) return null;
      const pathOf = zipPaths(workspace.assessedOn);
      const files = offers.map(({ document, sku }) => ({
        ...document,
        path: pathOf(document, sku),
      }));
      const { stream, bytes } = await streamZip(
        await storedForZip(context, files),
        workspace.assessedOn,
      );
      return {
        body: stream,
        bytes,
        mime: ZIP,
        fileName: customerZipFileName(workspace.name, workspace.assessedOn),
      };
    }),
  );

  // Mail scanners open every link, so only the button's POST stops anything.
  app.get(
    '/shared/stop/:token',
    optionsFor('Asks whether to stop the mails about a link'),
    withContact((visit, request, reply) =>
      visit.link.mailStoppedAt
        ? showNotice(reply, visit.language, 'stopped')
        : showStopQuestion(reply, visit),
    ),
  );
  app.post(
    '/shared/stop/:token',
    optionsFor('Stops the mails about a link'),
    withContact(async ({ link, language }, request, reply) => {
      await stopMails(context, link);
      return showNotice(reply, language, 'stopped');
    }),
  );
}
