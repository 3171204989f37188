const MG_PER_KG = { unit: 'mg/kg', max: 1e6, detectable: true };
const PPM = { ...MG_PER_KG, unit: 'ppm' };
const PPB = { unit: 'ppb', max: 1e9, detectable: true };

/**
 * Every number that a supplier can give. A `detectable` one is a substance's content: it may be
 * given as below a detection limit, and in any unit of share by weight.
 */
export const MEASURES = {
  heavy_metals: MG_PER_KG,
  lead: MG_PER_KG,
  cadmium: MG_PER_KG,
  mercury: MG_PER_KG,
  chromium_vi: MG_PER_KG,
  pfas_single: PPB,
  pfas_sum: PPB,
  pfas_total: PPM,
  total_fluorine: { ...MG_PER_KG, optional: true },
  recycled_content: { unit: '%', max: 100 },
  weight: { unit: 'g', max: 1e7, positive: true },
};

/** What adds up to the measure `heavy_metals`, and may be given in its place. */
const METALS = ['lead', 'cadmium', 'mercury', 'chromium_vi'];

const TEXT = { measures: [] };

/**
 * What a component can lack, and so what a supplier can be asked for. Any other text in
 * `missingFields` is the company's own wording.
 */
export const FIELDS = new Map([
  ['heavy_metals', { measures: ['heavy_metals'], addends: METALS, substance: true }],
  [
    'pfas',
    { measures: ['pfas_single', 'pfas_sum', 'pfas_total', 'total_fluorine'], substance: true },
  ],
  ['recycled_content', { measures: ['recycled_content'] }],
  // One statement can cover a range of parts, but each has a weight of its own.
  ['weight', { measures: ['weight'], perPart: true }],
  ['material_composition', TEXT],
  ['recyclability_evidence', TEXT],
  ['food_contact_declaration', TEXT],
]);

export const KNOWN_FIELDS = [...FIELDS.keys()];

export const isKnownField = (field) => FIELDS.has(field);

/** A gap written as free text is answered in words, like the fields with no measures. */
export const fieldDefinition = (field) => FIELDS.get(field) ?? TEXT;
