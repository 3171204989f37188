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

/** Where a field applies whatever a supplier says, "not applicable" proves nothing. */
const SCOPES = new Map([
  ['heavy_metals', { kind: 'exemption_claimed', article: '5(4)' }],
  ['pfas', { kind: 'exemption_claimed', article: '5(5)', foodOnly: true }],
  ['weight', { kind: 'plainly_applies' }],
  ['food_contact_declaration', { kind: 'plainly_applies', foodOnly: true }],
]);

export const FLAG_KINDS = [
  'beyond_limit',
  'detection_limit_too_high',
  'exemption_claimed',
  'plainly_applies',
];

function flagKind({ value, belowLimit, orEqual }, { limit, failsAtLimit }) {
  const mayReach = !belowLimit || orEqual;
  if (value < limit || (value === limit && !(failsAtLimit && mayReach))) return null;
  return belowLimit ? 'detection_limit_too_high' : 'beyond_limit';
}

/**
 * What in an answer cannot count without a reviewer's override. `mayTouchFood` is false only for
 * packs that are known not to touch food.
 */
export function article5Flags(entries, { mayTouchFood }) {
  const applies = (rule) => rule && (mayTouchFood || !rule.foodOnly);
  return entries.flatMap(({ field, status, measures = [] }) => {
    const scope = SCOPES.get(field);
    if (status === 'not_applicable' && applies(scope)) {
      const { foodOnly, ...flag } = scope;
      return [{ field, ...flag }];
    }
    return measures.flatMap((measure) => {
      const rule = LIMITS[measure.id];
      const kind = applies(rule) && flagKind(measure, rule);
      if (!kind) return [];
      const { id, value, unit } = measure;
      return [{ field, measure: id, kind, value, unit, limit: rule.limit, article: rule.article }];
    });
  });
}
