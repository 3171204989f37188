/** The share of SKUs with an issued DoC and no gaps, from 0 to 100; null with no SKUs. */
export const complianceLevel = (compliantCount, skuCount) =>
  skuCount === 0 ? null : Math.round((100 * compliantCount) / skuCount);

export function complianceBand(level) {
  if (level === null) return null;
  if (level < 50) return 'low';
  return level < 80 ? 'medium' : 'high';
}
