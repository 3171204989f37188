import { importDocuments } from '../../documents/import-documents.js';
import { importSkus } from '../../imports/import-skus.js';
import { importVolumes, VOLUME_COLUMNS } from '../../imports/import-volumes.js';
import { SKU_COLUMNS } from '../../imports/sku-columns.js';
import { importSuppliers, SUPPLIER_COLUMNS } from '../../suppliers/import-suppliers.js';

/** The tables that can be imported, each with the command's own columns and importer. */
export const TABLES = {
  skus: { columns: SKU_COLUMNS, run: importSkus },
  suppliers: { columns: SUPPLIER_COLUMNS, run: importSuppliers },
  volumes: { columns: VOLUME_COLUMNS, run: importVolumes },
};

export const IMPORTERS = { ...TABLES, documents: { run: importDocuments } };
