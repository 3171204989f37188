import { stringify } from 'csv-stringify/sync';

/** Writes CSV as a spreadsheet in this language expects it. */
export function csvFor(language) {
  const [decimal, delimiter] = language === 'en' ? ['.', ','] : [',', ';'];
  // With Windows line ends, a lone line feed in a cell is not quoted unless asked for.
  const options = { delimiter, record_delimiter: 'windows', quoted_match: /[\r\n]/ };
  const fixed = (number, decimals) => number.toFixed(decimals).replace('.', decimal);
  return {
    header: (columns) => stringify([columns], { ...options, bom: true }),
    rows: (rows) => stringify(rows, options),
    fixed,
    number: (number) => (number == null ? '' : fixed(number, 7).replace(/[.,]?0+$/, '')),
  };
}
