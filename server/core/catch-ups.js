import { setTimeout as sleep } from 'node:timers/promises';
import { RULES_VERSION } from '@packaging-tracker/rules';
import { addDays } from '@packaging-tracker/rules/calendar';
import { isPostgres } from '../platform/db/helpers.js';

const PATIENCE_MS = 200;

/** By storage, the catch-up for which each workspace's readers are waiting. */
const waitingIn = new WeakMap();

const isCurrent = ({ assessedOn, rulesVersion, wakeAt }, clock) =>
  assessedOn === clock.today() &&
  rulesVersion === RULES_VERSION &&
  (wakeAt === null || wakeAt > clock.instant());

function join(context, id, catchUp) {
  if (!waitingIn.has(context.db)) waitingIn.set(context.db, new Map());
  const waiting = waitingIn.get(context.db);
  if (!waiting.has(id)) {
    const attempt = { hasLock: false, patience: sleep(PATIENCE_MS) };
    attempt.done = catchUp(() => (attempt.hasLock = true)).finally(() => waiting.delete(id));
    waiting.set(id, attempt);
  }
  return waiting.get(id);
}

/**
 * The workspace's row after `catchUp(onLocked)`, if one is due. All its readers share that.
 *
 * SQLite's one write lock may be with an import. A reader then goes on without it: all that is
 * worked out on reading is as of today, and the stored counts follow when the lock is free. That
 * is never so for a workspace that is further behind than last midnight.
 */
export async function afterCatchUp(context, workspace, catchUp) {
  if (isCurrent(workspace, context.clock)) return workspace;
  const attempt = join(context, workspace.id, catchUp);
  // More may have fallen due since it began.
  if (attempt.hasLock) return afterCatchUp(context, await attempt.done, catchUp);
  const today = context.clock.today();
  const mayGoOn =
    !isPostgres(context.db) &&
    workspace.rulesVersion === RULES_VERSION &&
    [today, addDays(today, -1)].includes(workspace.assessedOn);
  if (!mayGoOn) return attempt.done;
  const caughtUp = await Promise.race([attempt.done, attempt.patience]);
  return caughtUp ?? (attempt.hasLock ? attempt.done : { ...workspace, assessedOn: today });
}
