import { componentStanding } from '@packaging-tracker/rules/evidence/component-standing';

/** How a component's row holds its gaps. */
export const gapColumns = ({ missingFields, owedFields }) => ({
  missingFields: JSON.stringify(missingFields),
  owedFields: owedFields.length === 0 ? null : JSON.stringify(owedFields),
});

/** The same for one with no evidence. A new row starts with these, which spares most an update. */
export const gapColumnsWithoutEvidence = (listedFields, sku) =>
  gapColumns(
    componentStanding({ listedFields, results: [] }, sku, { declarations: [], horizon: '' }),
  );
