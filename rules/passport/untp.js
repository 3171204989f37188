import { isRecord, isText, summariseMeasure } from './outline.js';
import { unitSymbol } from './units.js';

const FRACTIONS = [
  'massFraction',
  'recycledAmount',
  'recycledMassFraction',
  'recycledContent',
  'recyclableContent',
  'primarySourcedRatio',
  'verifiedRatio',
  'accuracy',
];

// Linked-data plumbing and signatures, which tell a reader nothing.
const MACHINE_FIELDS = ['@context', 'linkType', 'schemeID', 'renderMethod', 'proof'];

// Early versions of the standard spell these fields differently.
const CURRENT_NAMES = new Map([
  ['recyecledContent', 'recycledContent'],
  ['recycledAmount', 'recycledMassFraction'],
  ['conformityDeclarations', 'conformityClaim'],
  ['declaredValues', 'declaredValue'],
  ['thresholdValues', 'thresholdValue'],
  ['otherIdentifiers', 'issuerAlsoKnownAs'],
  ['compliance', 'conformance'],
]);

const withCurrentNames = (record) =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => {
      const name = CURRENT_NAMES.get(key);
      return [name && !(name in record) ? name : key, value];
    }),
  );

function tidy(original, wording) {
  const record = withCurrentNames(original);
  for (const key of MACHINE_FIELDS) delete record[key];
  if (Array.isArray(record.type)) delete record.type;
  if (isText(record.idScheme?.name)) record.idScheme = record.idScheme.name;
  for (const key of FRACTIONS) {
    const fraction = record[key];
    if (typeof fraction === 'number' && fraction >= 0 && fraction <= 1) {
      record[key] = wording.measure(Number((fraction * 100).toPrecision(12)), '%');
    }
  }
  if (typeof record.carbonFootprint === 'number' && isText(record.declaredUnit)) {
    const unit = `kg CO₂e/${unitSymbol(record.declaredUnit)}`;
    record.carbonFootprint = wording.measure(record.carbonFootprint, unit);
    delete record.declaredUnit;
  }
  return record;
}

function summarise(record, wording) {
  const { metricName, metricValue, ...besideMetric } = record;
  const metric = isRecord(metricValue) && summariseMeasure(metricValue, wording);
  if (isText(metricName) && metric) {
    const rest = { ...metric.rest, ...besideMetric };
    return { label: wording.text(metricName), value: metric.value, rest };
  }
  const key = ['name', 'linkName'].find((candidate) => isText(record[candidate]));
  if (!key) return summariseMeasure(record, wording);
  const { [key]: name, ...rest } = record;
  return { value: wording.text(name), rest };
}

function divide(data) {
  const { credentialSubject, ...credential } = data;
  const {
    product,
    materialsProvenance,
    circularityScorecard,
    emissionsScorecard,
    conformityClaim,
    traceabilityInformation,
    ...subject
  } = withCurrentNames(credentialSubject);
  // Before version 0.6 the subject is the product itself.
  const [described, other] = isRecord(product) ? [product, subject] : [{ product, ...subject }];
  if (described.product === undefined) delete described.product;
  const { dimensions, name, ...identity } = described;
  return {
    title: name,
    sections: {
      product: name === undefined ? identity : { name, ...identity },
      dimensions,
      materials: materialsProvenance,
      circularity: circularityScorecard,
      emissions: emissionsScorecard,
      conformity: conformityClaim,
      traceability: traceabilityInformation,
      passport: credential,
      other,
    },
  };
}

/** The UN Transparency Protocol's passport: a verifiable credential about a product. */
export const untp = {
  name: 'untp',
  fits: (data) =>
    [data.type].flat().includes('DigitalProductPassport') && isRecord(data.credentialSubject),
  divide,
  tidy,
  summarise,
};
