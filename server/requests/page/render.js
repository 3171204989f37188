import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });
const inlined = (name) =>
  readFileSync(new URL(name, import.meta.url), 'utf8')
    .replace(/^\s*\/[/*].*$/gm, '')
    .replace(/\n\s*/g, ' ');
const [style, script] = [inlined('style.css'), inlined('enhance.js')];

const hash = (source) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `style-src ${hash(style)}`,
    `script-src ${hash(script)}`,
    "connect-src 'self'",
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
};

export function sendPage(reply, template, { language }, view) {
  return reply
    .headers(HEADERS)
    .send(templates.render(template, { ...view, language, style, script }));
}
