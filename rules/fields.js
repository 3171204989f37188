/** What a component can lack. Any other text in `missingFields` is the company's own wording. */
export const KNOWN_FIELDS = [
  'heavy_metals',
  'pfas',
  'recycled_content',
  'weight',
  'material_composition',
  'recyclability_evidence',
  'food_contact_declaration',
];
