// An answer that reached a member by mail, entered in the same boxes as the supplier's page has.
import { takesAnswer, takesCorrection } from '@packaging-tracker/rules/requests/states';
import { describePerson } from '../core/people.js';
import { notFound, Refusal } from '../platform/errors.js';
import { recordAnswers } from './answering.js';
import { keepEvidenceFile } from './evidence-files.js';
import { findLink } from './links.js';
import { inputMaker, questionViews } from './page/inputs-view.js';
import { sortUploads } from './page/posted-form.js';
import { readDraft } from './page/read-draft.js';
import { inputNames, planSheet } from './page/sheet.js';
import { GENERAL_NAMES, textsOf } from './page/typed.js';
import { findRequest, requestsOfLink } from './rows.js';
import { wordingFor } from './wording.js';

const takesNoAnswer = () => new Refusal(409, 'requests:errors.takes_no_answer');

async function loadSheet({ db, clock }, id, { workspaceId, wholeMail, language = 'en' }) {
  const request = await findRequest(db, id);
  if (request?.workspaceId !== workspaceId) throw notFound();
  const [link, now] = [await findLink(db, 'id', request.linkId), clock.instant()];
  const requests = await requestsOfLink(db, link.id);
  const waiting = requests.filter((one) => takesAnswer(one, now));
  const named = requests.filter((one) => one.id === id);
  if (!takesAnswer(request, now) && !takesCorrection(request, now)) throw takesNoAnswer();
  const parts = wholeMail && takesAnswer(request, now) ? waiting : named;
  return {
    link,
    sheet: planSheet(requests, parts),
    wording: wordingFor({ ...link, language }),
    othersWaiting: waiting.filter((one) => one.id !== id).length,
  };
}

function formOf({ link, sheet, wording, othersWaiting }, texts, problems) {
  const { input, listProblems } = inputMaker(wording, texts, problems);
  return {
    supplierName: link.supplierName,
    parts: sheet.waiting.map(wording.partLabel),
    othersWaiting,
    questions: questionViews(wording, sheet, sheet.waiting, input),
    // The caller words these, since the supplier's page addresses the supplier.
    general: Object.fromEntries([...GENERAL_NAMES, 'files'].map((name) => [name, input(name)])),
    problems: listProblems(),
  };
}

/**
 * The empty form for a request, or with `wholeMail` for every part that waits in the same mail.
 * Each of its `questions` has a `title`, a `hint`, `inputs`, `addends`, an `excuse` and a `reason`.
 */
export async function mailedAnswerForm(context, id, scope) {
  const loaded = await loadSheet(context, id, scope);
  const { supplierName: name, contactEmail: email } = loaded.link;
  return formOf(loaded, { name, email }, []);
}

/**
 * Records `typed`, the form's boxes by name, and `uploads` (`[{ name, content }]`) as the supplier's
 * answer, to be reviewed like any other. `by` is the member, as `{ name?, email }`. Gives
 * `{ counts }` as `recordAnswers` does, or `{ form }` with its problems and nothing recorded.
 */
export async function recordMailedAnswer(context, id, { typed, uploads = [], by, ...scope }) {
  const loaded = await loadSheet(context, id, scope);
  const { link, sheet } = loaded;
  const kept = [];
  for (const upload of uploads) kept.push(await keepEvidenceFile(context, link, upload));
  const { fileIds, problems: fileProblems } = sortUploads({ uploads: kept });
  const names = [...inputNames(sheet, sheet.waiting), ...GENERAL_NAMES];
  const texts = textsOf(new URLSearchParams(typed), names);
  const { problems, ...answer } = readDraft({ texts, fileIds }, sheet);
  if (problems.length + fileProblems.length > 0)
    return { form: formOf(loaded, texts, [...problems, ...fileProblems]) };

  const counts = await recordAnswers(context, link, { ...answer, enteredBy: describePerson(by) });
  if (counts.closed === answer.answers.length) throw takesNoAnswer();
  return { counts };
}
