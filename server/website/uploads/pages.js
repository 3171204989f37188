import { SUBSTANCE_FIELDS } from '@packaging-tracker/rules/evidence/coverage';
import { Refusal } from '../../platform/errors.js';
import { problemOf } from '../failures.js';
import { discardUpload, moveUpload, requireUpload, RUNNING_STATES } from './rows.js';
import { progressOf } from './runner.js';

/**
 * The pages that follow an upload of one of these `kinds`, under `section`. `matching(visit, upload)`
 * gives the page on which a person says what the files hold, and `readMatch(visit, upload)` the
 * `[state, data]` that its form asks for.
 */
export function declareUploadPages(site, context, { section, kinds, action, matching, readMatch }) {
  const base = `/${section}/:id`;
  const load = ({ workspaceId, params }) => requireUpload(context, workspaceId, kinds, params.id);

  async function page(visit) {
    const upload = await load(visit);
    const { state, data, name, kind } = upload;
    const view = {
      ...{ section, upload, subtitle: name, title: visit.t(`uploads.kinds.${kind}`) },
      here: visit.path(section, upload.id),
      problem: data.problem && problemOf(data.problem, visit),
    };
    if (state === 'matching') return { ...view, ...(await matching(visit, upload)) };
    return {
      ...view,
      template: RUNNING_STATES.includes(state) ? 'upload-running' : 'upload-preview',
      substanceFields: SUBSTANCE_FIELDS,
    };
  }
  site.page(base, page, { action });

  site.file(
    `${base}/progress`,
    async (visit) => {
      const upload = await load(visit);
      return { isRunning: RUNNING_STATES.includes(upload.state), ...progressOf(upload) };
    },
    { action },
  );

  /** A form that holds only for the state and version that its page showed. */
  function step(name, from, next) {
    async function act(visit) {
      const upload = await load(visit);
      const isCurrent =
        upload.state === from && String(upload.version) === visit.form.text('version');
      if (!isCurrent || !(await moveUpload(context, upload, ...next(visit, upload))))
        throw new Refusal(409, 'website:errors.moved_on');
      return { to: visit.path(section, upload.id) };
    }
    site.form(`${base}/${name}`, act, { action, page });
  }
  step('match', 'matching', readMatch);
  step('back', 'preview', () => ['matching']);
  step('confirm', 'preview', ({ user }) => ['importing', { confirmedById: user.id }]);

  site.form(
    `${base}/discard`,
    async (visit) => {
      if (!(await discardUpload(context, await load(visit))))
        throw new Refusal(409, 'website:errors.moved_on');
      return { to: visit.path(section), done: 'discarded' };
    },
    { action, page },
  );
}
