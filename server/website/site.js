import { WEBSITE_ROOT } from '@packaging-tracker/rules/website';
import { noteActivity } from '../accounts/activity.js';
import { anyUser, memberWho, recognise } from './access.js';
import { problemOf, refusalIn, withStatusOf } from './failures.js';
import { render } from './render.js';
import { actOnce } from './sent-forms.js';
import { visitOf, withQuery } from './visit.js';

const FORM_BYTES = 2 ** 20;

/**
 * Declares routes under one address, which share a way in.
 *
 * - `page(path, show, { action })`: `show(visit)` gives `{ template, title, ...view }`, or `{ to }`.
 * - `form(path, act, { action, page })`: `act(visit)` gives `{ to, done, subject, show }`. The browser
 *   goes `to` a page that says the sentence named by `done`; with a `subject`, that also enters the
 *   workspace's activity. `show` is a page to send instead, for a secret that is given only once.
 *   If `act` is refused, `page` is shown again with the reason and what was typed. An `act` that
 *   words its own problems gives `{ again }`, the page that shows them. A form acts once,
 *   which takes a write; one that `isRepeatable` without harm is spared that.
 * - `file(path, send, { action })`: `send(visit)` replies itself.
 */
function area(app, context, prefix, optionsFor) {
  const route = (method, path, action, handle, more) =>
    app.route({
      ...{ method, url: prefix + path, schema: { hide: true }, ...optionsFor(action), ...more },
      handler: (request, reply) => handle(visitOf(request, reply)),
    });

  async function perform(visit, act) {
    const { to, done, subject, show, again } = await act(visit);
    if (again) return { show: again };
    if (subject !== undefined) {
      const entry = { workspaceId: visit.workspaceId, by: visit.user, kind: done, subject };
      await noteActivity(context, entry);
    }
    return { location: withQuery(to, { done }), show };
  }

  async function takeForm(visit, act, { page, isRepeatable }) {
    const { request, reply } = visit;
    try {
      const work = () => perform(visit, act);
      // Without a session, a form's link or limit already lets it act only once.
      const hasSession = request.routeOptions.config.access === 'cookie';
      // Files are still unread, so another one, chosen after Back, would pass for a repeat.
      const isGuarded = hasSession && !isRepeatable && !request.isMultipart();
      const { location, show } = await (isGuarded ? actOnce(context, request, work) : work());
      if (!location) reply.code(400);
      return show ? render(visit, show) : reply.redirect(location, 303);
    } catch (error) {
      const refusal = refusalIn(error);
      const again = refusal && (await page?.(visit));
      if (!again?.template) throw error;
      withStatusOf(reply, refusal);
      return render(visit, { ...again, problem: problemOf(refusal, visit) });
    }
  }

  return {
    page: (path, show, { action } = {}) =>
      route('GET', path, action, async (visit) => {
        const view = await show(visit);
        return view.to ? visit.reply.redirect(view.to, 303) : render(visit, view);
      }),
    form: (path, act, { action, ...handling } = {}) =>
      route('POST', path, action, (visit) => takeForm(visit, act, handling), {
        bodyLimit: FORM_BYTES,
        preHandler: app.csrfProtection,
      }),
    file: (path, send, { action } = {}) => route('GET', path, action, send, { compress: false }),
  };
}

/** The website's three areas: for anyone, for anyone signed in, and for a workspace's members. */
export const createSite = (app, context) => ({
  open: area(app, context, WEBSITE_ROOT, () => ({
    config: { access: 'public' },
    onRequest: (request) => recognise(context, request),
  })),
  personal: area(app, context, WEBSITE_ROOT, () => ({ config: anyUser(context) })),
  workspace: area(app, context, `${WEBSITE_ROOT}/w/:workspaceId`, (action) => ({
    config: memberWho(context, action),
  })),
});
