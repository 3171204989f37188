/**
 * What a feature's `feature.js` may hold, and how the core and the entrances use it:
 *
 * - `routes(app, context)`: its HTTP routes. `http/guard.js` says how each is protected.
 * - `jobs`: timed work, as `platform/jobs.js` describes.
 * - `catchUp(change)`: a workspace's work that fell due, done before anyone reads the workspace.
 *   It must call `change.wakeAt` again for whatever it still has ahead.
 * - `skusSaved(change, skuIds)`: after each batch of added or changed SKUs.
 * - `partsMerged(change, from, to)`: the part with the key `from` is now the one with the key `to`.
 * - `partsAssessed(change, partKeys)`: as a change finishes, for the parts whose evidence or debts
 *   it may have altered. It may record history and progress, but touches no SKU.
 * - `contactsChanged(change, suppliers)`: these stored suppliers may have a new address or language.
 * - `suppliersMerged(change, from, into)`: point what refers to the first at the second.
 * - `documentsFiled(change, documents)`: these versions are new.
 * - `evidenceLapsed(change, { lastDay, skus })`: these SKUs lost a DoC or evidence after that day.
 * - `mailFailed(context, mailId)`: a mail was given up on, in that same transaction.
 * - `memberLeft(change, user)`: `{ id, email, displayName, role }` can no longer act in this workspace:
 *   they were removed, made a viewer, or deleted their account. The membership has changed already.
 * - `accountErased(change, user)`: called for every workspace, after `memberLeft`. Erase the copies
 *   of their name and address. Their row in `users` stays, with `deletedAt` and neither. Rows with
 *   their id in a column named `userId` are their own, and are deleted without this hook.
 * - `skuSection`: `{ name, schema, load(context, skus, caller) }`, a list in the SKU's detail.
 *   `load` gives a Map from SKU id to that list.
 * - `findFile(context, fileKey, caller)`: `{ mime, fileName, bytes }` if the file is one that the
 *   feature holds for `caller.workspace`. `findUserFile` is the same for `caller.user`.
 */
const HOOKS = [
  'routes',
  'jobs',
  'catchUp',
  'skusSaved',
  'partsMerged',
  'partsAssessed',
  'contactsChanged',
  'suppliersMerged',
  'documentsFiled',
  'evidenceLapsed',
  'mailFailed',
  'memberLeft',
  'accountErased',
  'skuSection',
  'findFile',
  'findUserFile',
];

/** For each hook, the list of what the features give for it. Takes the features by name. */
export function collectHooks(features) {
  const hooks = Object.fromEntries(HOOKS.map((hook) => [hook, []]));
  for (const [name, feature] of Object.entries(features)) {
    for (const [hook, given] of Object.entries(feature)) {
      if (!HOOKS.includes(hook)) throw new Error(`The feature ${name} has no such hook: ${hook}`);
      hooks[hook].push(...[given].flat());
    }
  }
  return hooks;
}
