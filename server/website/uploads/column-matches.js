import { upsertAll } from '../../platform/db/helpers.js';
import { hashSecret } from '../../platform/ids.js';

const hashOf = (headings) =>
  hashSecret(JSON.stringify(headings.map(({ heading }) => heading).sort()));

export const rememberMatch = ({ db, clock }, { workspaceId, kind }, { headings, map }) =>
  upsertAll(
    db,
    'columnMatches',
    [
      {
        workspaceId,
        kind,
        headingsHash: hashOf(headings),
        map: JSON.stringify(map),
        usedAt: clock.instant(),
      },
    ],
    ['workspaceId', 'kind', 'headingsHash'],
  );

/**
 * The match that was last imported with these very headings, or else as much of the latest one as
 * still fits. Null if nothing does.
 */
export async function rememberedMatch({ db }, { workspaceId, kind }, headings) {
  const matches = await db
    .selectFrom('columnMatches')
    .selectAll()
    .where((is) => is.and({ workspaceId, kind }))
    .orderBy('usedAt', 'desc')
    .limit(100)
    .execute();
  const same = matches.find(({ headingsHash }) => headingsHash === hashOf(headings));
  if (same) return JSON.parse(same.map);
  const fitting = Object.entries(JSON.parse(matches[0]?.map ?? '{}')).filter(([, theirs]) =>
    headings.some(({ heading }) => heading === theirs),
  );
  return fitting.length > 0 ? Object.fromEntries(fitting) : null;
}
