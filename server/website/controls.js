import { cookieOptions } from './cookies.js';
import { withQuery } from './visit.js';

/**
 * The shared pieces of a page, each as HTML. A form that was just refused shows what was typed in it,
 * so `field` and `tick` belong to the `form` that was opened last.
 */
export function controlsFor(visit, fragment) {
  const { request, reply, form: typed, t } = visit;
  const piece = (name, view) => fragment(`./controls/${name}`, { t, ...view });
  const postedPath = request.method === 'POST' && request.body && request.url.split('?')[0];
  let token;
  let isRetry = false;
  let fieldCount = 0;

  /** Opens a form, which the template closes. An upload's token is checked before its files are read. */
  function form(action, { upload, values = {}, className } = {}) {
    token ??= reply.generateCsrf(cookieOptions(request.server.settings));
    isRetry = action.split('?')[0] === postedPath;
    return piece('form', {
      action: upload ? withQuery(action, { _csrf: token }) : action,
      values: upload ? {} : { ...values, _csrf: token },
      upload,
      className,
    });
  }

  function field(
    name,
    { label = t(`fields.${name}`), hint, options, hideLabel, ...attributes } = {},
  ) {
    const isKept = isRetry && !['password', 'file'].includes(attributes.type);
    const { value, multiline, error, ...rest } = attributes;
    const id = `${name}-${(fieldCount += 1)}`;
    return piece('field', {
      ...{ id, label, hint, options, hideLabel, multiline, error },
      value: isKept ? typed.raw(name) : String(value ?? ''),
      attributes: {
        id,
        name,
        'aria-describedby': (hint || error) && `${id}-hint`,
        'aria-invalid': error && 'true',
        ...rest,
      },
    });
  }

  const tick = (name, value, label, { checked, type = 'checkbox', detail } = {}) =>
    piece('tick', {
      ...{ name, value, label, type, detail },
      checked: isRetry ? typed.list(name).includes(value) : checked,
    });

  return {
    form,
    field,
    tick,
    /** A form of one button. `about` tells a screen reader which row it belongs to. */
    button: (action, label, { values, about, className } = {}) =>
      piece('button', { opening: form(action, { values }), label, about, className }),
    /** A button that first says what it will do, for what cannot simply be undone. */
    confirm: (action, label, warning, { values, about } = {}) =>
      piece('confirm', { opening: form(action, { values }), label, warning, about }),
    chip: (tone, text) => piece('chip', { tone, text }),
    /** The link to a list's next page, if it has one. */
    more(cursor) {
      const { done, ...query } = request.query;
      return cursor ? piece('more', { href: withQuery('', { ...query, cursor }) }) : '';
    },
    /** `filters`, as `[value, label]`, are offered beside the words. */
    search: (label, filters) =>
      piece('search', {
        label,
        filters,
        value: visit.query.text('q'),
        filter: visit.query.text('filter'),
      }),
    values: (rows) => piece('values', { rows }),
    copy: (label, value) => piece('copy', { label, value }),
  };
}
