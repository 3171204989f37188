// Each symbol with its UN/CEFACT code (UNTP) and its names in the unit catalogue of Catena-X.
const UNITS = {
  t: ['TNE', 'tonneMetricTon'],
  kg: ['KGM', 'kilogram'],
  g: ['GRM', 'gram'],
  mg: ['MGM', 'milligram'],
  km: ['KMT', 'kilometre'],
  m: ['MTR', 'metre'],
  cm: ['CMT', 'centimetre'],
  mm: ['MMT', 'millimetre'],
  µm: ['4H', 'micrometreMicron'],
  'm²': ['MTK', 'squareMetre'],
  'm³': ['MTQ', 'cubicMetre'],
  'cm³': ['CMQ', 'cubicCentimetre'],
  l: ['LTR', 'litre'],
  ml: ['MLT', 'millilitre'],
  'g/m²': ['GM', 'gramPerSquareMetre'],
  'mg/kg': ['NA', 'milligramPerKilogram'],
  ppm: ['59', 'partPerMillion'],
  '%': ['P1', 'percent'],
  '°C': ['CEL', 'degreeCelsius'],
  kWh: ['KWH', 'kilowattHour'],
  MJ: ['3B', 'megajoule'],
  h: ['HUR', 'hour'],
  W: ['WTT', 'watt'],
  V: ['VLT', 'volt'],
  Ah: ['AMH', 'ampereHour'],
  day: ['DAY'],
  month: ['MON'],
  year: ['ANN'],
};

/** Units that have no symbol in common use, and are written in the reader's language. */
export const SPANS = ['day', 'month', 'year'];

const SYMBOLS = new Map(
  Object.entries(UNITS).flatMap(([symbol, names]) => names.map((name) => [name, symbol])),
);

/** A unit's symbol. One that is not known stays as the passport wrote it. */
export function unitSymbol(unit) {
  const name = unit.replace(/^unit:/, '');
  return SYMBOLS.get(name) ?? name;
}
