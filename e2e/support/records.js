const CAP = {
  name: 'Cap',
  material: 'PP',
  weightG: 2.4,
  partCode: 'C-28',
  supplier: { name: 'Caps Ltd', contactEmail: 'quality@caps.example' },
  missingFields: ['pfas', 'heavy_metals'],
};
const BOTTLE = { name: 'Bottle', material: 'PET', weightG: 21 };

/** A small portfolio with work for each rule and each advisory, as `server.workspace` takes it. */
export const SMALL_PORTFOLIO = [
  {
    code: 'SKU-9',
    name: 'Crème fraîche tub',
    grade: 'A',
    markets: ['FR', 'BE'],
    docState: 'issued',
    docValidUntil: '2027-06-30',
    foodContact: true,
  },
  { code: 'SKU-10', name: 'Żurek jar', grade: 'B', markets: ['PL'], docState: 'draft' },
  {
    code: 'SKU-11',
    name: 'Olive oil bottle',
    grade: 'C',
    markets: ['IT', 'DE'],
    docState: 'issued',
    gtins: ['09521234010012'],
    components: [BOTTLE, CAP],
  },
  { code: 'SKU-12', name: 'Coffee pouch', grade: 'NR', markets: ['DE'], docState: 'issued' },
  {
    code: 'SKU-13',
    name: 'Vinegar bottle',
    markets: ['DE', 'AT', 'NL', 'SE', 'GB', 'CH'],
    docState: 'issued',
    docValidUntil: '2027-05-31',
    components: [BOTTLE, CAP],
  },
];
