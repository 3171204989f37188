import { code, language, list, rowCode, text, yesOrNo } from '../platform/tables/cells.js';
import { date } from '../platform/tables/dates.js';
import { decimal, percentage, wholeNumber } from '../platform/tables/numbers.js';
import { grams, isWeightHeading, weightUnit } from '../platform/tables/weights.js';
import { markets } from './market-cells.js';
import {
  docState,
  email,
  grade,
  gtin,
  missingField,
  packagingLevel,
  partName,
  productName,
} from './product-cells.js';
import { RESULT_COLUMNS } from './result-cells.js';

// Each column names the `field` that it fills, on the SKU, the component or the supplier.
export const SKU_LEVEL = {
  sku_name: { field: 'name', read: productName },
  grade: { field: 'grade', read: grade },
  markets: { field: 'markets', read: markets },
  doc_state: { field: 'docState', read: docState },
  doc_valid_until: { field: 'docValidUntil', read: date },
  gtin: { field: 'gtins', read: list(gtin, { maxEntries: 50 }) },
  qr_payload: { field: 'qrPayload', read: code(2_000) },
  food_contact: { field: 'foodContact', read: yesOrNo },
};

export const COMPONENT_LEVEL = {
  component: { field: 'name', read: partName },
  material: { field: 'material', read: partName },
  part_code: { field: 'partCode', read: code() },
  material_category: { field: 'materialCategory', read: wholeNumber({ min: 1, max: 22 }) },
  weight_g: { field: 'weightG', read: grams({ max: 10_000_000 }), isHeading: isWeightHeading },
  quantity: { field: 'quantity', read: decimal({ max: 1_000_000 }) },
  weight_share: { field: 'weightShare', read: percentage },
  packaging_level: { field: 'packagingLevel', read: packagingLevel },
  supplier: { field: 'supplier', read: text() },
  missing_fields: { field: 'missingFields', read: list(missingField, { maxEntries: 50 }) },
};

export const SUPPLIER_LEVEL = {
  supplier_email: { field: 'contactEmail', read: email },
  supplier_language: { field: 'language', read: language },
};

const { missing_fields, packaging_level, ...beforeSupplier } = COMPONENT_LEVEL;

/** The columns that hold stored values, in the order of an export. */
export const STORED_COLUMNS = {
  sku_code: { read: rowCode, required: true, mayBeEmpty: true },
  ...SKU_LEVEL,
  ...beforeSupplier,
  ...SUPPLIER_LEVEL,
  missing_fields,
  ...RESULT_COLUMNS,
  packaging_level,
};

export const SKU_COLUMNS = {
  ...STORED_COLUMNS,
  weight_unit: { read: weightUnit, unitOf: 'weight_g', doubtfulAfter: 'quantity' },
};
