/** The GS1 check digit for the digits that precede it. */
export function checkDigit(digits) {
  let sum = 0;
  for (let fromRight = 0; fromRight < digits.length; fromRight += 1) {
    sum += Number(digits[digits.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

/** A GTIN-8, -12, -13 or -14 at 14 digits, or null when its length or check digit is wrong. */
export function toGtin14(digits) {
  if (!/^(\d{8}|\d{12,14})$/.test(digits)) return null;
  return checkDigit(digits.slice(0, -1)) === digits.slice(-1) ? digits.padStart(14, '0') : null;
}
