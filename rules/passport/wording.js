import { isEncoded, withoutMarkup } from './machinery.js';
import { SPANS, unitSymbol } from './units.js';

const MAX_TEXT_LENGTH = 2000;
// Gives the plural, where a unit stands without a number.
const MANY = 10;

/** `netWeight`, `net_weight` and `@net-weight` all give "Net weight", and `cO2Total` "CO₂ total". */
function spellOut(key) {
  const words = key
    .replace(/^[@$]/, '')
    .replace(/(?:^c|(?<=[_ -])c|C)[oO]2(e(?:q|(?![a-z])))?/g, ' CO₂$1 ')
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .replace(/[_ -]+/g, ' ')
    .replace(/ [A-Z](?=[a-z])/g, (start) => start.toLowerCase())
    .trim();
  return words ? words[0].toUpperCase() + words.slice(1) : key;
}

/** How a passport's keys and values read in one language. `t` looks up `MESSAGES`. */
export function passportWording({ language, t }) {
  const decimalMark = new Intl.NumberFormat(language).format(0.5)[1];
  // A passport's keys are anyone's text, so they are never handed to `t`.
  const fields = new Map(Object.entries(t('passport.fields', { returnObjects: true })));
  const phrase = (key, values) => t(`passport.phrases.${key}`, values);
  const shorten = (text) =>
    text.length > MAX_TEXT_LENGTH
      ? phrase('shortened', { text: text.slice(0, MAX_TEXT_LENGTH) })
      : text;

  function text(value) {
    if (typeof value === 'boolean') return phrase(value ? 'yes' : 'no');
    // Never grouped or rounded: a number may be an identifier or a measured trace.
    if (typeof value === 'number') return String(value).replace('.', decimalMark);
    if (value === null || value === '') return '—';
    if (/^unit:\w+$/.test(value)) return unitName(value, MANY);
    if (isEncoded(value)) return phrase('embedded');
    return shorten(withoutMarkup(value)) || '—';
  }

  function unitName(unit, count) {
    const symbol = unitSymbol(unit);
    return SPANS.includes(symbol) ? phrase(symbol, { count }) : shorten(symbol);
  }

  const measure = (value, unit) =>
    unit === 'NIL' ? text(value) : `${text(value)}\u00a0${unitName(unit, Number(value) || MANY)}`;

  return {
    phrase,
    text,
    measure,
    label: (key) => fields.get(key) ?? shorten(spellOut(key)),
    section: (key) => t(`passport.sections.${key}`),
  };
}
