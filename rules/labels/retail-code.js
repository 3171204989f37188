/** A UPC-E is a UPC-A with zeros left out; its seventh digit says where they were. */
function expandUpcE(digits) {
  const [system, a, b, c, d, e, mode, check] = digits;
  if (mode <= '2') return `${system}${a}${b}${mode}0000${c}${d}${e}${check}`;
  if (mode === '3') return `${system}${a}${b}${c}00000${d}${e}${check}`;
  if (mode === '4') return `${system}${a}${b}${c}${d}00000${e}${check}`;
  return `${system}${a}${b}${c}${d}${e}0000${mode}${check}`;
}

const ADD_ON_LENGTHS = [2, 5];

/** The numbers that a row of digits may stand for, the likeliest first. */
export function retailCodeReadings(digits, symbology) {
  if (/^[01]\d{7}$/.test(digits) && symbology !== 'ean8') {
    // Typed digits do not say whether they were an EAN-8 or a UPC-E.
    return symbology === 'upce' ? [expandUpcE(digits)] : [digits, expandUpcE(digits)];
  }
  const mainLength = { ean13: 13, upca: 12 }[symbology];
  if (ADD_ON_LENGTHS.includes(digits.length - mainLength)) return [digits.slice(0, mainLength)];
  return [digits];
}
