const formats = new Map();

function formatNumber(value, language, { maximumFractionDigits }) {
  const key = `${language} ${maximumFractionDigits}`;
  if (!formats.has(key))
    formats.set(key, new Intl.NumberFormat(language, { maximumFractionDigits }));
  return formats.get(key).format(value);
}

/**
 * Replaces an i18next instance's `number` format. Its own takes all of a message's values for
 * options: it keeps a formatter for each set of them for ever, and fails on a `unit` such as mg/kg.
 */
export const setNumberFormat = (i18n) => i18n.services.formatter.add('number', formatNumber);
