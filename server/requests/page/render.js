import { createPages } from '../../platform/pages/pages.js';

const send = createPages(new URL('.', import.meta.url), {
  style: 'style.css',
  script: 'enhance.js',
});

export const sendPage = (reply, template, { language }, view) =>
  send(reply, template, { ...view, language });
