import { parseBarcode, upcEOf } from '@scanner/core/barcode';

/**
 * The key under which the catalogue files one of the provider's codes. The provider does not say whether eight digits
 * are an EAN-8 or a UPC-E. Where they could be either they stay an EAN-8, so that two products never share a row.
 */
export function catalogueKey(providerCode: string): string | undefined {
  // A short code that was once kept as a number has lost its zeros.
  const parsed = parseBarcode(/^\d{4,7}$/.test(providerCode) ? providerCode.padStart(8, '0') : providerCode, 'ean8');
  return parsed.kind === 'barcode' ? parsed.key : undefined;
}

/** The codes under which the provider may hold a product, the surest first. It does not expand a UPC-E. */
export function providerCodes(key: string): string[] {
  const upcE = upcEOf(key);
  return upcE ? [key, upcE] : [key.replace(/^0{5}(?=\d{8}$)/, '')];
}

/** The rows that may hold a product, the surest first. */
export function catalogueKeys(key: string): string[] {
  const upcE = upcEOf(key);
  return upcE ? [...new Set([key, catalogueKey(upcE) ?? key])] : [key];
}
