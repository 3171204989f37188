import { PART_RULE, RULES } from '@packaging-tracker/rules/next-step/ruleset';
import { chunksOf, groupBy, selectingAll, upsertAll } from '../../platform/db/helpers.js';
import { onceEach } from '../../platform/once-each.js';
import { partStepsOfItem, planItemsOf, ruleOrderOf, ruleQueue, skuStepsOfItem } from './queries.js';

const NOTHING = { skuStepCount: 0, partStepCount: 0, skuCount: 0, newlyCompliant: 0 };

const storedItems = selectingAll((trx, ids, workspaceId) =>
  planItemsOf(trx, workspaceId).where('id', 'in', ids),
);

const findFirstSteps = onceEach((rule) =>
  selectingAll((trx, ids, workspaceId, queue) => {
    const first = (column) => (outer) => {
      const item = outer.ref('planItems.id');
      const steps =
        rule === PART_RULE
          ? partStepsOfItem(outer, workspaceId, item)
          : skuStepsOfItem(outer, queue, item);
      return steps.select(column).limit(1);
    };
    return trx
      .updateTable('planItems')
      .set({ rank: first('rank'), subject: first('subject') })
      .where('workspaceId', '=', workspaceId)
      .where('id', 'in', ids);
  }),
);

/** Keeps each item of the grouped plan, at a cost that ignores how many steps it has. */
export function createPlanItemsWriter(trx, workspaceId) {
  const shifts = new Map();

  function shiftOf(id) {
    if (!shifts.has(id)) shifts.set(id, { ...NOTHING });
    return shifts.get(id);
  }

  function shifted(id, before = NOTHING) {
    const shift = shifts.get(id);
    const row = { workspaceId, id, rank: '', subject: '' };
    for (const name of Object.keys(NOTHING)) row[name] = before[name] + shift[name];
    // An item's steps about SKUs are all one rule's, and come before those about parts.
    row.ruleOrder =
      row.skuStepCount > 0 ? (shift.ruleOrder ?? before.ruleOrder) : ruleOrderOf(PART_RULE.id);
    return row;
  }

  async function writeItems(ids) {
    const stored = await storedItems(trx, ids, workspaceId);
    const byId = new Map(stored.map((row) => [row.id, row]));
    const rows = ids.map((id) => shifted(id, byId.get(id)));
    const isDone = (row) => row.skuStepCount + row.partStepCount === 0;
    const idsOf = (some) => some.map(({ id }) => id);

    const done = idsOf(rows.filter(isDone));
    if (done.length > 0)
      await trx
        .deleteFrom('planItems')
        .where('workspaceId', '=', workspaceId)
        .where('id', 'in', done)
        .execute();
    const open = rows.filter((row) => !isDone(row));
    await upsertAll(trx, 'planItems', open, ['workspaceId', 'id']);
    for (const [rule, alike] of groupBy(open, (row) => RULES[row.ruleOrder]))
      await findFirstSteps(rule)(trx, idsOf(alike), workspaceId, ruleQueue(workspaceId, rule.id));
  }

  return {
    /** `sign` is 1 for a finding or step that is added, and -1 for one that is removed. */
    countFinding({ item, ruleId, itemSkus, itemCompliant }, sign) {
      const shift = shiftOf(item);
      shift.skuCount += sign * itemSkus;
      shift.newlyCompliant += sign * itemCompliant;
      if (ruleId === PART_RULE.id) return;
      shift.skuStepCount += sign;
      shift.ruleOrder = ruleOrderOf(ruleId);
    },
    countPartStep({ item }, sign) {
      shiftOf(item).partStepCount += sign;
    },
    /** Call it once the findings and the part steps are stored. */
    async write() {
      for (const ids of chunksOf(shifts.keys())) await writeItems(ids);
    },
  };
}
