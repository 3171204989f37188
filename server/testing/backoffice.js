import { randomUUID } from 'node:crypto';
import { createKey } from '../backoffice/keys.js';
import { call, verbs } from './client.js';

/** A client of the back office that sends this key. */
export const holderOf = ({ url }, key) =>
  verbs((method, path, { body, headers }) =>
    call(url, method, `/backoffice${path}`, {
      body,
      headers: { authorization: `Bearer ${key}`, ...headers },
    }),
  );

/** A new key for a signed-in user's workspace. */
export const keyFor = async ({ context }, { workspaceId }) =>
  (await createKey(context, workspaceId)).key;

export function uploadForm(fields, content, fileName = 'upload.pdf') {
  const form = new FormData();
  if (content) form.append('file', new Blob([content]), fileName);
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** Passes for a PDF, costs nothing to make, and is never the same twice. */
export const fillerPdf = (bytes = 2000) =>
  Buffer.from(`%PDF-1.4\n% ${randomUUID()}\n`.padEnd(bytes - 5) + '%%EOF');
