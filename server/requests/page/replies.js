import { filesOfLink } from '../evidence-files.js';
import { sendPage } from './render.js';
import { inputNames } from './sheet.js';
import { GENERAL_NAMES } from './typed.js';
import { addressOf, evidenceView } from './view.js';
import { reloadVisit, showVisit } from './visit.js';

export const goOn = (reply, visit, query) => reply.redirect(addressOf(visit, query), 303);

/** Turns to the first page that has a problem, and leaves those of later pages for the next try. */
export function showProblems(context, reply, visit, problems) {
  const { sheet } = visit;
  const byName = new Set(problems.map(({ name }) => name));
  const anywhere = new Set([...GENERAL_NAMES, 'files', 'part', 'questions', 'answer']);
  const namesOn = (page) => [...inputNames(sheet, page.parts), ...anywhere];
  const page = [visit.page, ...sheet.pages].find((one) =>
    namesOn(one).some((name) => byName.has(name)),
  );
  const shown = new Set(page && namesOn(page));
  return showVisit(
    context,
    reply,
    { ...visit, page: page ?? visit.page },
    {
      problems: page ? problems.filter(({ name }) => shown.has(name)) : problems,
    },
  );
}

/** Answers the page's script, which swaps in the parts of the page that it is sent. */
export async function tellScript({ db }, reply, visit, post, { progress, seen }) {
  const { uploaded, own } = post;
  const evidence =
    uploaded.any &&
    evidenceView({ ...visit, draft: own }, await filesOfLink(db, visit.link), uploaded.problems);
  return sendPage(reply, './saved', visit.wording, {
    t: visit.wording.t,
    progress: uploaded.problems.length > 0 ? 'refused' : progress,
    seen,
    evidence,
  });
}

export async function refuseAsClosed(context, reply, visit) {
  const current = await reloadVisit(context, visit);
  return showVisit(context, reply.code(409), current, {
    problems: [{ name: 'part', error: 'partsClosed' }],
    notices: current.page ? [] : [visit.wording.t('page.notRecorded')],
  });
}
