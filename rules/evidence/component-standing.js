import { extended } from '../extended.js';
import { declaring, mayTouchFood, requiredFields } from './coverage.js';
import { excessesOf, isInForce, resultStanding } from './results.js';

/** Sorts after every date. */
export const NO_END = 'never';

function distinct(...lists) {
  const all = [];
  for (const list of lists) for (const entry of list) if (!all.includes(entry)) all.push(entry);
  return all;
}

const earlier = (one, other) => (other < one ? other : one);

/** Until when at least one of these counts. Null when there are none. */
export const lastDayOf = (evidence) =>
  evidence.reduce((last, { validUntil }) => {
    const day = validUntil ?? NO_END;
    return last === null || day > last ? day : last;
  }, null);

const breachesOf = (results, sku) =>
  results
    .filter(({ standing }) => standing === 'beyond_limit')
    .flatMap((result) =>
      excessesOf(result, mayTouchFood(sku)).map(({ kind, ...excess }) => ({
        ...excess,
        resultId: result.id,
        requestId: result.requestId,
        arrivedAt: result.arrivedAt,
      })),
    );

/**
 * A component with what its evidence shows. `lastDay` is the
 * first day after which something that it relies on no longer counts.
 */
export function componentStanding(component, sku, { declarations, today, horizon }) {
  const setting = { mayTouchFood: mayTouchFood(sku), today };
  const results = component.results.map((result) =>
    extended(result, { standing: resultStanding(result, component, setting) }),
  );
  const breaches = breachesOf(results, sku);
  const isBreached = (field) => breaches.some((breach) => breach.field === field);
  const supplied = results.filter((result) => isInForce(result) && !isBreached(result.field));

  const { listedFields } = component;
  const required = requiredFields(sku);
  const [missingFields, undeclaredFields, lapsingFields] = [[], [], []];
  let lastDay = NO_END;
  for (const field of distinct(
    listedFields,
    required,
    supplied.map(({ field }) => field),
  )) {
    const [isListed, isRequired] = [listedFields.includes(field), required.includes(field)];
    const declared = declaring(declarations, field, component);
    // A gap that the company typed is about this part, so a paper on the whole pack leaves it open.
    const closedUntil = lastDayOf([
      ...supplied.filter((result) => result.field === field),
      ...declared.filter((document) => document.partKey || !isListed),
    ]);
    const declaredUntil = isRequired ? lastDayOf(declared) : NO_END;
    if (isBreached(field) || closedUntil === null) missingFields.push(field);
    if (declaredUntil === null) undeclaredFields.push(field);
    const endsOn = earlier(closedUntil ?? NO_END, declaredUntil ?? NO_END);
    if (endsOn <= horizon) lapsingFields.push(field);
    lastDay = earlier(lastDay, endsOn);
  }
  return extended(component, {
    results,
    supplied: supplied.map(({ field, value, requestId, acceptedAt }) => ({
      field,
      value,
      requestId,
      suppliedAt: acceptedAt,
    })),
    breaches,
    missingFields,
    undeclaredFields,
    lapsingFields,
    owedFields: distinct(missingFields, undeclaredFields, lapsingFields),
    lastDay: lastDay === NO_END ? null : lastDay,
  });
}
