export { withCheckDigit } from './checkDigit';
export { parseBarcode, upcEOf, type ParsedBarcode } from './parseBarcode';
