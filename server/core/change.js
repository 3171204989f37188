import { setImmediate } from 'node:timers/promises';
import { RULES_VERSION } from '@packaging-tracker/rules';
import { afterCatchUp } from './catch-ups.js';
import { noSuchWorkspace } from './workspaces.js';
import { createFindingsWriter } from './findings/writer.js';
import { followCalendar } from './follow-calendar.js';
import { skuIdsUsing } from './parts/queries.js';
import { insertAll, precompiled, updateOne } from '../platform/db/helpers.js';
import { newId } from '../platform/ids.js';

const lockWorkspace = precompiled((trx, id) =>
  trx
    .updateTable('workspaces')
    .set((column) => ({ revision: column.ref('revision') }))
    .where('id', '=', id)
    .returningAll(),
);

/** One all-or-nothing change to a workspace, made while holding its lock. */
class Change {
  #touched = new Set();
  #touchedParts = new Set();
  #events = [];
  #changed = false;
  #isUnreported = false;
  #findings;
  #wakeAt;

  constructor(context, trx, workspace) {
    /** The context with the transaction as its `db`. Use no other inside a change. */
    this.context = { ...context, db: trx };
    this.trx = trx;
    this.workspace = workspace;
    this.workspaceId = workspace.id;
    this.revision = workspace.revision + 1;
    this.now = context.clock.instant();
    this.today = context.clock.today();
    this.#wakeAt = workspace.wakeAt;
    this.#findings = createFindingsWriter(this);
  }

  /** These SKUs changed: they are reassessed, and phones fetch them at their next sync. */
  touch(skuIds) {
    for (const id of skuIds) this.#touched.add(id);
  }

  /** The same for every SKU that uses these parts, once, when the change finishes. */
  touchParts(partKeys) {
    for (const key of partKeys) this.#touchedParts.add(key);
  }

  /** For a caller that has just reassessed every SKU itself. */
  forgetTouched() {
    this.#touched.clear();
    this.#touchedParts.clear();
  }

  /** Something changed that is on no SKU, such as a supplier. Raises the revision. */
  touchWorkspace() {
    this.#changed = true;
  }

  /** All that follows is something that no report shows, such as a photo. */
  keepReportsCurrent() {
    const pending = this.#touched.size + this.#touchedParts.size + this.#events.length;
    this.#isUnreported = !this.#changed && pending === 0;
  }

  /** Adds to the history of a SKU (by id), or of every SKU that uses a part (by `partKey`). */
  record(subject, kind, detail = {}, at = this.now) {
    const { workspaceId } = this;
    this.#events.push({
      id: newId(),
      workspaceId,
      subject,
      kind,
      detail: JSON.stringify(detail),
      at,
    });
  }

  /** Where the asking about a part stands: `{ stage, requestId, supplierId, dueAt, fields }` or null. */
  setPartProgress(partKey, progress) {
    this.#changed = true;
    this.#findings.setProgress(partKey, progress);
  }

  /** From this instant on, nobody reads the workspace before the features' `catchUp` has run. */
  wakeAt(instant) {
    if (this.#wakeAt === null || instant < this.#wakeAt) this.#wakeAt = instant;
  }

  /** Writes out what was touched and recorded so far. Long changes call it to bound their memory. */
  async flush() {
    this.#changed ||= this.#touched.size > 0 || this.#events.length > 0;
    await this.#findings.reassess(this.#touched, this.today, { isEdit: true });
    this.#touched.clear();
    await insertAll(this.trx, 'events', this.#events.splice(0));
    // SQLite never yields to the event loop, so a long change would hold up every read.
    await setImmediate();
  }

  async catchUp() {
    await followCalendar(this, this.#findings);
    if (this.#wakeAt === null || this.#wakeAt > this.now) return;
    this.#wakeAt = null;
    for (const catchUp of this.context.hooks.catchUp) await catchUp(this);
  }

  async finish() {
    this.touch(await skuIdsUsing(this.trx, this.#touchedParts));
    await this.flush();
    const partKeys = new Set([...this.#touchedParts, ...this.#findings.owedPartsSeen]);
    if (partKeys.size > 0) {
      for (const assessed of this.context.hooks.partsAssessed) await assessed(this, partKeys);
      await this.flush();
    }
    const counts = await this.#findings.finish(this.today);
    if (!this.#changed && this.#wakeAt === this.workspace.wakeAt) return;
    const state = {
      revision: this.revision,
      recordRevision: this.#isUnreported ? this.workspace.recordRevision : this.revision,
      counts: JSON.stringify(counts),
      assessedOn: this.today,
      rulesVersion: RULES_VERSION,
      wakeAt: this.#wakeAt,
    };
    await updateOne(this.trx, 'workspaces', this.workspaceId, state);
    Object.assign(this.workspace, state);
  }
}

/** The workspace's writers queue in the process, so that those who wait hold no connection. */
const underLock = (context, workspaceId, work) =>
  context.inTurn(workspaceId, () =>
    context.db.transaction().execute(async (trx) => {
      const [workspace] = await lockWorkspace(trx, workspaceId);
      if (!workspace) throw noSuchWorkspace(workspaceId);
      return work(new Change(context, trx, workspace));
    }),
  );

/**
 * The one way to change a workspace's data. Runs `work(change)` in a transaction, under the
 * workspace's lock and after whatever fell due, then stores the findings and history with it.
 * Revisions are therefore committed in order, which sync relies on. An entrance can do more in
 * the same transaction by giving its context an `aroundChange(change, work)`.
 */
export const changePortfolio = (context, workspaceId, work) =>
  underLock(context, workspaceId, async (change) => {
    await change.catchUp();
    const result = await (context.aroundChange?.(change, work) ?? work(change));
    await change.finish();
    return result;
  });

/** The workspace's row, after any lapse or other timed work that is due. Usually free. */
export function upToDate(context, workspace) {
  return afterCatchUp(context, workspace, (onLocked) =>
    underLock(context, workspace.id, async (change) => {
      onLocked();
      await change.catchUp();
      await change.finish();
      return change.workspace;
    }),
  );
}
