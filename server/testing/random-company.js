// Small random portfolios for property tests, in which SKUs share parts, suppliers and DoC files.
import { addDays } from '@packaging-tracker/rules/calendar';
import fc from 'fast-check';

export const FIRST_DAY = '2028-01-01';
export const SUPPLIERS = ['Über Pack', 'alpha Caps', 'Zeta Glass'];

const supplier = (index) => ({
  name: SUPPLIERS[index],
  contactEmail: `quality@supplier-${index}.example`,
});

const PARTS = [
  { name: 'Cap', partCode: 'C-1', supplier: supplier(1) },
  { name: 'Seal', partCode: 'S-1', supplier: supplier(1) },
  { name: 'Jar', partCode: 'J-1', supplier: supplier(2) },
  { name: 'Lid', supplier: supplier(0) },
  { name: 'Label' },
];

// Deadlines fall on 12 February 2028, so these days run into their window and out again.
export const day = fc.constantFrom(0, 1, 2, 31, 32, 33, 45).map((days) => addDays(FIRST_DAY, days));
export const CODES = ['A', 'B', 'C', 'D', 'E', 'F'];

const component = (part) =>
  fc
    .constantFrom([], [], ['weight'], ['weight', 'recycled_content'])
    .map((missingFields) => ({ ...part, missingFields }));

/** A record as `saveSkus` takes it. */
export const skuRecord = (code) =>
  fc.record({
    code: fc.constant(code),
    name: fc.constant('Pack'),
    grade: fc.constantFrom('A', 'NR', null),
    markets: fc.constantFrom(['DE'], ['DE', 'FR'], ['GB']),
    docState: fc.constantFrom('issued', 'issued', 'issued', 'draft', 'expired'),
    docValidUntil: fc.oneof(fc.constant(null), day),
    foodContact: fc.constantFrom(true, false, null),
    components: fc
      .subarray(PARTS, { maxLength: 3 })
      .chain((parts) => fc.tuple(...parts.map(component))),
  });

export const skuRecords = fc.tuple(...CODES.map(skuRecord));

/** Every SKU in full, as a dashboard reads them. */
export async function skusInFull(user) {
  const rows = await user.all('/skus');
  return Promise.all(rows.map(async ({ id }) => (await user.get(`/skus/${id}`)).body));
}
