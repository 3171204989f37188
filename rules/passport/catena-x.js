import { isRecord, isText, summariseMeasure } from './outline.js';

const isNumber = (value) => typeof value === 'number';

/** Early versions wrap a value that has two possible forms as `{ left }` or `{ right }`. */
function eitherValue(value) {
  const [side, ...others] = isRecord(value) ? Object.keys(value) : [];
  return others.length === 0 && ['left', 'right'].includes(side) ? eitherValue(value[side]) : value;
}

/** `lifeValue` and `lifeUnit` read as one measure. */
function joinUnits(record, wording) {
  for (const [key, unit] of Object.entries(record)) {
    const valueKey = key.replace(/Unit$/, 'Value');
    if (valueKey === key || !isText(unit) || !isNumber(record[valueKey])) continue;
    record[valueKey] = wording.measure(record[valueKey], unit);
    delete record[key];
  }
}

function tidy(original, wording) {
  const record = Object.fromEntries(
    Object.entries(original).map(([key, value]) => [key, eitherValue(value)]),
  );
  joinUnits(record, wording);
  if (record.applicable === true && 'content' in record) delete record.applicable;
  for (const key of ['recycled', 'renewable']) {
    if (isNumber(record[key])) record[key] = wording.measure(record[key], '%');
  }
  // One unit serves a substance's concentration and its range.
  const { unit, concentration, concentrationRange } = record;
  if (isText(unit) && isNumber(concentration)) {
    record.concentration = wording.measure(concentration, unit);
    delete record.unit;
  }
  if (isText(unit) && Array.isArray(concentrationRange)) {
    record.concentrationRange = concentrationRange.map((range) =>
      isNumber(range?.min) && isNumber(range.max)
        ? `${wording.text(range.min)}–${wording.measure(range.max, unit)}`
        : range,
    );
  }
  const keys = Object.keys(record);
  return keys.length === 1 && isRecord(record.content) ? record.content : record;
}

function summarise(record, wording) {
  const { key, ...unkeyed } = record;
  const measure = summariseMeasure(unkeyed, wording);
  if (isText(key) && measure) return { ...measure, label: wording.label(key) };
  if (isText(key) && isText(record.value)) {
    const { value, ...rest } = unkeyed;
    return { label: wording.label(key), value: wording.text(value), rest };
  }
  if (isText(record.label) && isText(record.data)) {
    const { label, data, type, ...rest } = record;
    const value = isText(type?.typeUnit)
      ? wording.measure(data, type.typeUnit)
      : wording.text(data);
    return { label: wording.text(label), value, rest };
  }
  if (isText(record.header) && isText(record.content)) {
    const { header, content, contentType, ...rest } = record;
    return { value: wording.text(header), rest: { linkURL: content, ...rest } };
  }
  const substance = Array.isArray(record.id) ? record.id[0] : null;
  if (isText(substance?.name)) return { value: wording.text(substance.name), rest: record };
  return summariseMeasure(record, wording);
}

/** Lists of substances come wrapped as `{ applicable, content }`. */
const unwrap = (value) => (value?.applicable === true && value.content ? value.content : value);

function divide(data) {
  const {
    typology,
    composition,
    compliances,
    identification,
    characteristics,
    materials = composition,
    sustainability,
    operation,
    commercial,
    handling,
    sources,
    metadata,
    additionalData,
    ...other
  } = data;
  const isDivided = materials?.materialComposition || materials?.substancesOfConcern;
  const { materialComposition, substancesOfConcern, ...otherMaterials } = isDivided
    ? materials
    : { materialComposition: materials };
  const type = identification.type ?? identification.partTypeInformation;
  return {
    title: type?.nameAtManufacturer ?? typology?.shortName,
    sections: {
      product: { ...(typology && { typology }), ...identification },
      characteristics,
      materials: unwrap(materialComposition),
      substances: unwrap(substancesOfConcern),
      sustainability,
      conformity: compliances,
      operators: operation,
      commercial,
      handling,
      sources,
      passport: metadata,
      additional: additionalData,
      other: {
        ...otherMaterials,
        ...(materials !== composition && composition && { composition }),
        ...other,
      },
    },
  };
}

/** The generic passport model of Catena-X. */
export const catenaX = {
  name: 'catena-x',
  fits: (data) =>
    isRecord(data.identification) &&
    (isText(data.metadata?.passportIdentifier) || Boolean(data.metadata?.economicOperator)),
  divide,
  tidy,
  summarise,
};
