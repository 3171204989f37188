/**
 * Heavy metals fail above their limit; PFAS fail at theirs, and only in food-contact packaging.
 * Total fluorine has no limit: a high value only entitles the buyer to further proof.
 */
const LIMITS = {
  heavy_metals: { limit: 100, article: '5(4)' },
  pfas_single: { limit: 25, article: '5(5)(a)', failsAtLimit: true, foodOnly: true },
  pfas_sum: { limit: 250, article: '5(5)(b)', failsAtLimit: true, foodOnly: true },
  pfas_total: { limit: 50, article: '5(5)(c)', failsAtLimit: true, foodOnly: true },
};

function flagKind({ value, belowLimit }, { limit, failsAtLimit }) {
  if (belowLimit) return value > limit ? 'detection_limit_too_high' : null;
  return value > limit || (failsAtLimit && value === limit) ? 'beyond_limit' : null;
}

/**
 * The values in an answer that do not show conformity with Article 5. `mayTouchFood` is false
 * only when every pack that uses the part is known not to touch food.
 */
export function article5Flags(entries, { mayTouchFood }) {
  return entries.flatMap(({ field, measures = [] }) =>
    measures.flatMap((measure) => {
      const rule = LIMITS[measure.id];
      const kind = rule && (mayTouchFood || !rule.foodOnly) && flagKind(measure, rule);
      if (!kind) return [];
      const { id, value, unit } = measure;
      return [{ field, measure: id, kind, value, unit, limit: rule.limit, article: rule.article }];
    }),
  );
}
