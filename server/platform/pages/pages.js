import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const HERE = new URL('.', import.meta.url);
const read = (folder, name) => readFileSync(new URL(name, folder), 'utf8');

// Lines are joined, so a comment must have its line to itself.
const inlined = (source) => source.replace(/^\s*\/[/*].*$/gm, '').replace(/\n\s*/g, ' ');

const hash = (source) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/**
 * Server-rendered pages from the Eta templates in `folder`, in the app's colours and type.
 * A template starts with `layout('@page')`, and needs `language` and `title`. The files named by
 * `style` and `script` are inlined, and nothing else may style or run: a template places the script
 * with `<script type="module"><%~ it.script %></script>`. `policy` adds to or replaces directives of
 * the Content-Security-Policy. Gives `(reply, template, view)`, whose `fragment(template, view)`
 * gives a piece of HTML.
 */
export function createPages(folder, { style: styleFiles = [], script: scriptFile, policy } = {}) {
  const templates = new Eta({ views: fileURLToPath(folder), cache: true });
  templates.loadTemplate('@page', read(HERE, 'page.eta'));
  const ownStyles = [styleFiles].flat().map((name) => read(folder, name));
  const style = inlined(read(HERE, 'base.css') + ownStyles.join(''));
  const script = scriptFile && inlined(read(folder, scriptFile));

  const directives = {
    'default-src': "'none'",
    'style-src': hash(style),
    ...(script && { 'script-src': hash(script), 'connect-src': "'self'" }),
    'img-src': 'data:',
    'form-action': "'self'",
    'base-uri': "'none'",
    'frame-ancestors': "'none'",
    ...policy,
  };
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': Object.entries(directives)
      .map((directive) => directive.join(' '))
      .join('; '),
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
  };

  const sendPage = (reply, template, view) =>
    reply.headers(headers).send(templates.render(template, { ...view, style, script }));
  return Object.assign(sendPage, { fragment: (name, view) => templates.render(name, view) });
}
