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

// Addresses of vocabularies, which repeat what the name beside them says.
const MACHINE_FIELDS = ['linkType', 'schemeID'];

// Early versions of the standard spell these fields differently.
const CURRENT_NAMES = new Map([
  ['recyecledContent', 'recycledContent'],
  ['recycledAmount', 'recycledMassFraction'],
  ['conformityDeclarations', 'conformityClaim'],
  ['conformityClaims', 'conformityClaim'],
  ['conformityInformation', 'conformityClaim'],
  ['materialProvenance', 'materialsProvenance'],
  ['issuanceDate', 'issueDate'],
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

const TOPICS = {
  dimensions: 'dimensions',
  materials: 'materialsProvenance',
  circularity: 'circularityScorecard',
  emissions: 'emissionsScorecard',
  conformity: 'conformityClaim',
  traceability: 'traceabilityInformation',
};

function divide(data) {
  const { credentialSubject, ...credential } = isRecord(data.credentialSubject)
    ? data
    : { credentialSubject: data };
  const subject = withCurrentNames(credentialSubject);
  // In some versions the subject is the product itself, and in some the product holds the topics.
  const { product, ...beside } = isRecord(subject.product) ? subject : { product: subject };
  const [described, other] = [withCurrentNames(product), beside];
  const take = (key) => {
    const holder = key in other ? other : described;
    const value = holder[key];
    delete holder[key];
    return value;
  };
  const topics = Object.entries(TOPICS).map(([section, key]) => [section, take(key)]);
  const { name, ...identity } = described;
  return {
    title: name ?? described.modelName,
    sections: {
      product: name === undefined ? identity : { name, ...identity },
      ...Object.fromEntries(topics),
      passport: credential,
      other,
    },
  };
}

const namesPassport = (record) =>
  [record?.type].flat().some((type) => isText(type) && type.includes('ProductPassport'));

/** The UN Transparency Protocol's passport: a verifiable credential about a product. */
export const untp = {
  name: 'untp',
  fits: (data) =>
    isRecord(data.credentialSubject)
      ? [data, data.credentialSubject].some(namesPassport)
      : namesPassport(data) && isRecord(data.product),
  divide,
  tidy,
  summarise,
};
