// The writes that `writes.js` leaves out, most of which can be made only once to a record. An edit
// makes a record of its own on the bystander, and gives `[send(url), isKept()]`.
import assert from 'node:assert/strict';
import { until } from '../until.js';
import { ACCOUNT_EDITS } from './accounts.js';
import { RECORD_EDITS } from './records.js';
import { stageOn } from './stage.js';
import { UPLOAD_EDITS } from './uploads.js';

/** The command for a server that takes edits. Only a sandbox has the test store. */
export const SERVE = ['serve', '--sandbox'];

const EDITS = { ...UPLOAD_EDITS, ...RECORD_EDITS, ...ACCOUNT_EDITS };

/** Every edit, or those of these `names`, ready to send: `{ name, send, isKept }`. */
export async function prepareEdits(bystander, names = Object.keys(EDITS)) {
  const stage = await stageOn(bystander);
  const edits = [];
  for (const name of names) {
    const [send, isKept] = await EDITS[name](stage);
    assert.ok(!(await isKept()), `${name} would prove nothing`);
    edits.push({ name, send, isKept });
  }
  return edits;
}

/** Sends an edit that may be refused only for now. Gives whether it was acknowledged. */
export async function isTaken({ name, send }, url) {
  const { status, body } = await send(url);
  assert.ok(status < 400 || status === 503, `${name} gave ${status}: ${body.message ?? body}`);
  return status < 400;
}

/** Some edits are carried out after their reply, by whichever server runs the timed work. */
export async function assertEditsKept(edits) {
  for (const { name, isKept } of edits)
    await until(isKept).catch(() => assert.fail(`${name} was acknowledged and lost`));
}

/**
 * Sends every edit during a fault, which must leave nothing of those that it refuses. Gives a
 * function to call when the fault is over, which sends those again and looks for all.
 */
export async function sendDuringFault(edits, url) {
  const taken = await Promise.all(edits.map((edit) => isTaken(edit, url)));
  const refused = edits.filter((_, index) => !taken[index]);
  assert.ok(refused.length > 0, 'The fault stopped nothing');
  for (const { name, isKept } of refused) assert.ok(!(await isKept()), `${name} was half done`);
  return async () => {
    for (const edit of refused) assert.ok(await isTaken(edit, url), `${edit.name} stays refused`);
    await assertEditsKept(edits);
  };
}
