import { ACCOUNT_PAGES } from '@packaging-tracker/rules/website';
import { InputError, outageOf, Refusal, refusalFor } from '../platform/errors.js';
import { speak } from './access.js';
import { render } from './render.js';
import { visitOf, withQuery } from './visit.js';

/** What a person can be told about a failure, or null for a fault of ours. */
export const refusalIn = (error) =>
  error instanceof Refusal || error instanceof InputError ? error : outageOf(error);

export const foreignForm = () => new Refusal(403, 'website:errors.foreign_form');

/** A refusal as a page shows it. Those that the commands share are in English. */
export const problemOf = ({ key, values, message, details }, { t }) => ({
  message: key ? t(key, values) : message,
  language: key ? null : 'en',
  causes: details?.causes,
});

export function withStatusOf(reply, { status, retryAfter }) {
  if (retryAfter) reply.header('retry-after', retryAfter);
  return reply.code(status);
}

/** Every failure under the website's address leaves as a page, or leads to the sign-in. */
export function installFailurePages(app, { log }) {
  app.setErrorHandler(async (error, request, reply) => {
    const refusal = String(error.code).startsWith('FST_CSRF')
      ? foreignForm()
      : refusalFor(error, request);
    const { status } = refusal;
    if (status >= 500) log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    if (status === 401 && request.method !== 'POST')
      return reply.redirect(withQuery(ACCOUNT_PAGES.signIn, { next: request.url }), 303);
    speak(request);
    reply.removeHeader('content-disposition').removeHeader('content-length');
    const visit = visitOf(request, withStatusOf(reply, refusal));
    const isViewer = refusal.code === 'viewer';
    return render(visit, {
      template: 'failure',
      title: visit.t(isViewer ? 'app.title' : 'errors.title'),
      failure: problemOf(refusal, visit),
      isViewer,
    });
  });
}
