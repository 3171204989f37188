import { DOC_STATES } from '@packaging-tracker/rules/doc-state';
import { GRADES } from '@packaging-tracker/rules/grades';
import { email, gtin, market, missingField } from './product-cells.js';
import { RESULT_COLUMNS } from './result-cells.js';
import { code, language, list, oneOf, text, yesOrNo } from '../platform/tables/cells.js';
import { date } from '../platform/tables/dates.js';
import { decimal, percentage, wholeNumber } from '../platform/tables/numbers.js';

// Each column names the `field` that it fills, on the SKU, the component or the supplier.
export const SKU_LEVEL = {
  sku_name: { field: 'name', read: text(300) },
  grade: { field: 'grade', read: oneOf(GRADES, { 'not recyclable': 'NR' }) },
  markets: { field: 'markets', read: list(market, { separators: /[,;|\s]/ }) },
  doc_state: { field: 'docState', read: oneOf(DOC_STATES) },
  doc_valid_until: { field: 'docValidUntil', read: date },
  gtin: { field: 'gtins', read: list(gtin, { maxEntries: 50 }) },
  qr_payload: { field: 'qrPayload', read: code(2_000) },
  food_contact: { field: 'foodContact', read: yesOrNo },
};

export const COMPONENT_LEVEL = {
  component: { field: 'name', read: text(300) },
  material: { field: 'material', read: text(300) },
  part_code: { field: 'partCode', read: code() },
  material_category: { field: 'materialCategory', read: wholeNumber({ min: 1, max: 22 }) },
  weight_g: { field: 'weightG', read: decimal({ max: 10_000_000, unit: 'g' }) },
  quantity: { field: 'quantity', read: decimal({ max: 1_000_000 }) },
  weight_share: { field: 'weightShare', read: percentage },
  supplier: { field: 'supplier', read: text() },
  missing_fields: { field: 'missingFields', read: list(missingField, { maxEntries: 50 }) },
};

export const SUPPLIER_LEVEL = {
  supplier_email: { field: 'contactEmail', read: email },
  supplier_language: { field: 'language', read: language },
};

const { missing_fields, ...beforeSupplier } = COMPONENT_LEVEL;

export const SKU_COLUMNS = {
  sku_code: { read: code(), required: true, mayBeEmpty: true },
  ...SKU_LEVEL,
  ...beforeSupplier,
  ...SUPPLIER_LEVEL,
  missing_fields,
  ...RESULT_COLUMNS,
};
