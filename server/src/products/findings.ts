import type { Product } from '@scanner/core/model';
import { readProduct, type Findings } from '@scanner/core/verdict';

/** Reads a record once, however often it is asked for. */
export const findingsOf = (record: Product): Findings => readProduct({ productKey: record.barcode, record });
