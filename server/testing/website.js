import assert from 'node:assert/strict';
import { File } from 'node:buffer';
import { workspacePath } from '@packaging-tracker/rules/website';
import { DomUtils, parseDocument } from 'htmlparser2';
import { call } from './client.js';

const named = (tags, root) => DomUtils.findAll(({ name }) => tags.includes(name), root);

/** What a browser would send for a form as it stands. */
function valuesOf(form) {
  const values = {};
  for (const control of named(['input', 'select', 'textarea'], form)) {
    const { name, type, value = '', checked } = control.attribs;
    if (!name || type === 'file' || (/checkbox|radio/.test(type) && checked === undefined))
      continue;
    const options = named(['option'], control);
    const option = options.find(({ attribs }) => 'selected' in attribs) ?? options[0];
    const text = control.name === 'textarea' ? DomUtils.textContent(control) : value;
    (values[name] ??= []).push(option?.attribs.value ?? text);
  }
  return values;
}

function encode(values, isUpload) {
  const body = isUpload ? new FormData() : new URLSearchParams();
  for (const [name, given] of Object.entries(values))
    for (const value of [given].flat()) body.append(name, value);
  return body;
}

/**
 * A browser without scripts: it keeps cookies and follows redirects. A page has `status`, `path`,
 * `body`, `text` (of its main part), `links`, and `submit(end of a form's action, changed values)`.
 */
export function openBrowser(server, headers = {}) {
  const cookies = new Map();

  async function send(method, path, body, more) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const reply = await call(server.url, method, path, {
      body,
      headers: { cookie, ...headers, ...more },
    });
    for (const line of reply.headers.getSetCookie()) cookies.set(...line.split(';')[0].split('='));
    return reply;
  }

  async function load(method, path, body) {
    const reply = await send(method, path, body);
    if (reply.status === 303) return load('GET', reply.headers.get('location'));
    const [main] = named(['main'], parseDocument(String(reply.body)));
    function form(ending) {
      const found = named(['form'], main).find(({ attribs }) =>
        attribs.action?.split('?')[0].endsWith(ending),
      );
      assert.ok(found, `${path} has no form for ${ending}: ${DomUtils.textContent(main)}`);
      return { ...found.attribs, values: valuesOf(found) };
    }
    return {
      ...reply,
      path,
      text: main && DomUtils.textContent(main).replace(/\s+/g, ' '),
      links: main && named(['a'], main).map(({ attribs }) => attribs.href),
      form,
      submit(ending, changes) {
        const { action, enctype, values } = form(ending);
        return load('POST', action, encode({ ...values, ...changes }, enctype));
      },
    };
  }

  return { cookies, send, open: (url) => load('GET', url.replace(server.url, '')) };
}

/** A browser in which this user has signed in. `at(...segments)` opens a page of their workspace. */
export async function onWebsite(server, { email, password, workspaceId }, headers) {
  const browser = openBrowser(server, headers);
  const page = await browser.open('/manage/sign-in');
  const { status, text } = await page.submit('/sign-in', { email, password });
  assert.equal(status, 200, text);
  return { ...browser, at: (...segments) => browser.open(workspacePath(workspaceId, ...segments)) };
}

export const fileNamed = (name, content) => new File([content], name);

/** An upload's page, once the server has done its part. */
export async function settled(server, browser, page) {
  let now = page;
  while (now.body.includes('<progress')) {
    await server.context.jobs.runDue();
    now = await browser.open(page.path);
  }
  return now;
}

export const websiteLinkIn = (text) => /http\S+\/manage\/\w+\/[\w-]{43}/.exec(text)?.[0];
