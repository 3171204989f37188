import { Parser } from 'htmlparser2';

/** What a browser would post of the supplier's form as it was served, by name. */
function valuesIn(html) {
  const values = {};
  const add = (name, value) => (values[name] ??= []).push(value);
  let textarea;
  new Parser({
    onopentag(tag, { name, type, value = '', checked }) {
      if (tag === 'textarea') textarea = [name, ''];
      const isUnticked = ['checkbox', 'radio'].includes(type) && checked === undefined;
      if (tag === 'input' && name && type !== 'file' && !isUnticked) add(name, value);
    },
    ontext: (text) => textarea && (textarea[1] += text),
    onclosetag(tag) {
      if (tag === 'textarea') add(...textarea);
      textarea = null;
    },
  }).end(html);
  return values;
}

/**
 * The supplier's page as one browser has it open: `html`, and the form's `values`. `press(intent,
 * typed, files)` posts it and gives the next page. `autosave(typed)` does what its script does, and
 * gives what that is told.
 */
export async function openForm(url) {
  const form = { url };
  async function show(response) {
    form.html = await response.text();
    form.values = valuesIn(form.html);
    return form.html;
  }
  function post(intent, typed, files = {}) {
    const body = intent === 'autosave' ? new URLSearchParams() : new FormData();
    for (const [name, values] of Object.entries({ ...Object.assign(form.values, typed), intent }))
      for (const value of [values].flat()) body.append(name, value);
    for (const [name, content] of Object.entries(files))
      body.append('files', new Blob([content]), name);
    return fetch(url, { method: 'POST', body });
  }
  form.press = (...posted) => post(...posted).then(show);
  form.autosave = async (typed) => {
    const reply = await (await post('autosave', typed)).text();
    form.values.seen = /data-seen="(.*?)"/.exec(reply)[1] || form.values.seen;
    return reply;
  };
  await show(await fetch(url));
  return form;
}
