import { componentStanding } from '@packaging-tracker/rules/evidence/component-standing';
import { mayTouchFood } from '@packaging-tracker/rules/evidence/coverage';

/** How a component's row holds its gaps. */
export const gapColumns = ({ missingFields, owedFields }) => ({
  missingFields: JSON.stringify(missingFields),
  owedFields: owedFields.length === 0 ? null : JSON.stringify(owedFields),
});

const withoutEvidence = (listedFields, foodContact) =>
  gapColumns(
    componentStanding(
      { listedFields, results: [] },
      { foodContact },
      { declarations: [], horizon: '' },
    ),
  );
const NOTHING_LISTED = { true: withoutEvidence([], true), false: withoutEvidence([], false) };

/** The same for one with no evidence. A new row starts with these, which spares most an update. */
export const gapColumnsWithoutEvidence = (listedFields, sku) =>
  listedFields.length === 0
    ? NOTHING_LISTED[mayTouchFood(sku)]
    : withoutEvidence(listedFields, sku.foodContact);
