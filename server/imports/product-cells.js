import { DOC_STATES } from '@packaging-tracker/rules/doc-state';
import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import { GRADES } from '@packaging-tracker/rules/grades';
import { toGtin14 } from '@packaging-tracker/rules/gtin';
import { PACKAGING_LEVELS } from '@packaging-tracker/rules/packaging-levels';
import { isPublicEmailAddress } from '../platform/email-address.js';
import { Invalid, lostDigits, oneOf, text, yesOrNo } from '../platform/tables/cells.js';
import {
  isEmptyMark,
  meansNothing,
  meansNoValue,
  withPlaceholders,
} from '../platform/tables/placeholders.js';
import { synonymsFrom, wordKey } from '../platform/tables/words.js';

export const productName = withPlaceholders(text(300), isEmptyMark);

/** A component or a material that the company does not know may well be called "Unknown". */
export const partName = withPlaceholders(text(300), meansNothing);

export const grade = oneOf(
  GRADES,
  synonymsFrom({
    NR: 'not recyclable, non-recyclable, nicht recycelbar, nicht recyclingfähig, no reciclable, non riciclabile, niet recyclebaar, niet recycleerbaar, nie nadaje się do recyklingu, não reciclável',
  }),
);

export const docState = oneOf(
  DOC_STATES,
  synonymsFrom({
    missing:
      'fehlt, fehlend, manquante, manquant, absente, falta, faltante, mancante, assente, ontbreekt, ontbrekend, brak, brakująca, em falta, ausente',
    draft:
      'Entwurf, brouillon, projet, borrador, bozza, concept, ontwerp, wersja robocza, projekt, szkic, rascunho',
    issued:
      'ausgestellt, émise, émis, établie, délivrée, emitida, emitido, expedida, emessa, emesso, rilasciata, afgegeven, uitgegeven, opgesteld, wystawiona, wydana, wystawiono',
    expired:
      'abgelaufen, expirée, expiré, périmée, caducada, caducado, vencida, scaduta, scaduto, verlopen, vervallen, wygasła, wygasło, nieważna, expirada, expirado',
  }),
);

export const packagingLevel = oneOf(
  PACKAGING_LEVELS,
  synonymsFrom({
    sales:
      'primary, sales packaging, Verkaufsverpackung, Verkauf, primär, vente, primaire, venta, primario, vendita, verkoop, primair, handlowe, jednostkowe, venda',
    grouped:
      'secondary, grouped packaging, Umverpackung, sekundär, groupé, secondaire, colectivo, secundario, multiplo, secondario, verzamel, secundair, zbiorcze, grupada',
    transport:
      'tertiary, transport packaging, Transportverpackung, tertiär, tertiaire, transporte, terciario, trasporto, terziario, verzend, tertiair, transportowe',
  }),
);

function readGtin(cell) {
  // A number has no leading zeros to keep, and the check digit does not depend on them. An export
  // that held it as a floating-point number writes it with ".0".
  const asNumber = typeof cell === 'number' ? String(cell) : /^(\d+)\.0+$/.exec(cell)?.[1];
  const digits =
    asNumber?.length >= 10
      ? asNumber.padStart(14, '0')
      : (asNumber ?? String(cell).replace(/^'|[ -]/g, ''));
  const valid = toGtin14(digits);
  if (valid) return valid;
  if (/^(\d{8}|\d{12,14})$/.test(digits)) {
    return new Invalid('has a wrong check digit. Expected the GTIN as printed under the barcode.');
  }
  return (
    lostDigits(cell) ??
    new Invalid(
      'is not a GTIN. Expected 8, 12, 13 or 14 digits; if Excel dropped leading zeros, format the column as Text.',
    )
  );
}

export const gtin = Object.assign(readGtin, {
  takesShownText: true,
  isPlaceholder: (cell) => meansNoValue(cell) || /^0+(\.0+)?$/.test(cell),
});

const knownFields = new Map(KNOWN_FIELDS.map((field) => [wordKey(field), field]));
const ownWording = text(200);

/** "None" and "no" are no gaps. "Unknown" is one, in the company's own words. */
export const missingField = withPlaceholders(
  (cell) => knownFields.get(wordKey(cell)) ?? ownWording(cell),
  (cell) => meansNothing(cell) || yesOrNo(cell) === false,
);

export const email = withPlaceholders((cell) =>
  isPublicEmailAddress(cell)
    ? cell
    : new Invalid('is not an email address. Expected one address, such as name@company.example.'),
);
