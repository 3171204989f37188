import { existsSync, readdirSync } from 'node:fs';

const ROOT = new URL('./', import.meta.url);
let loading;

/**
 * Every `server/<name>/feature.js`. Its default export may have:
 *
 * - `routes(app, context)`: its HTTP routes. `http/guard.js` says how each is protected.
 * - `jobs`: timed work, as `platform/jobs.js` describes.
 * - `catchUp(change)`: a workspace's work that fell due, done before anyone reads the workspace.
 *   It must call `change.wakeAt` again for whatever it still has ahead.
 * - `suppliedPartsUsed(change, [{ skuId, partKey }])`: called after each batch of saved SKUs, with
 *   the added or changed components whose part has an accepted answer.
 * - `mailFailed(context, mailId)`: a mail was given up on, in that same transaction.
 * - `skuSection`: `{ name, schema, load(context, skus, caller) }`, a list in the SKU's detail.
 *   `load` gives a Map from SKU id to that list.
 * - `findFile(context, fileKey, caller)`: `{ mime, fileName, bytes }` if the file is one that the
 *   feature holds for `caller.workspace`. `findUserFile` is the same for `caller.user`.
 */
export function loadFeatures() {
  loading ??= Promise.all(
    readdirSync(ROOT)
      .map((name) => new URL(`${name}/feature.js`, ROOT))
      .filter((file) => existsSync(file))
      .map(async (file) => (await import(file)).default),
  );
  return loading;
}
