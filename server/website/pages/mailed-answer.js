import { buffer } from 'node:stream/consumers';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { mailedAnswerForm, recordMailedAnswer } from '../../requests/mailed-answer.js';
import { showRequest } from '../../requests/present.js';
import { receiveFiles } from '../uploads/receive.js';
import { withQuery } from '../visit.js';

const { filesPerSubmission: mostFiles, fileBytes: mostBytes } = REQUEST_LIMITS;
const LIMITS = { mostFiles, mostBytes, allBytes: mostFiles * mostBytes, isOptional: true };

async function keepInMemory(stream) {
  const content = await buffer(stream);
  return { content, bytes: content.length };
}

const scopeOf = ({ workspaceId, language, query }) => ({
  workspaceId,
  language,
  wholeMail: query.has('all'),
});

/** An answer that came by mail is typed into the boxes of the supplier's page, and then reviewed. */
export default function declare({ workspace: site }, context) {
  function view(visit, sheet) {
    const here = visit.path('review', visit.params.id, 'by-mail');
    const { wholeMail } = scopeOf(visit);
    return {
      ...{
        template: 'mailed-answer',
        title: visit.t('review.byMail'),
        subtitle: sheet.supplierName,
      },
      ...{ sheet, wholeMail, limits: { files: mostFiles, megabytes: mostBytes / 2 ** 20 } },
      action: withQuery(here, { all: wholeMail && 'yes' }),
      otherScope: withQuery(here, { all: !wholeMail && 'yes' }),
    };
  }
  const page = async (visit) =>
    view(visit, await mailedAnswerForm(context, visit.params.id, scopeOf(visit)));
  site.page('/review/:id/by-mail', page);

  site.form(
    '/review/:id/by-mail',
    async (visit) => {
      const { params, request, form, by, path, workspaceId } = visit;
      const uploads = await receiveFiles(visit, LIMITS, keepInMemory);
      const typed = Object.fromEntries(
        Object.keys(request.body).map((name) => [name, form.raw(name)]),
      );
      const given = { ...scopeOf(visit), by, typed, uploads };
      const { form: refused } = await recordMailedAnswer(context, params.id, given);
      if (refused) return { again: view(visit, refused) };
      const { supplierName } = await showRequest(context, workspaceId, params.id);
      return { to: path('review', params.id), done: 'recorded', subject: supplierName };
    },
    { page },
  );
}
