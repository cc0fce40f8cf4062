import { hasValidCheckDigit } from './checkDigit';
import { embeddedGtin } from './gs1';
import { compressUpcA, expandUpcE } from './upcE';

export type ParsedBarcode =
  | {
      kind: 'barcode';
      /** 8, 13 or 14 digits that every form of the barcode shares. A key parses to itself. */
      key: string;
      /** False hints at a typing mistake, but the database does hold such codes. */
      checkDigitValid: boolean;
      /** Each shop numbers these for itself, so a match may be another shop's product. */
      inStore: boolean;
    }
  | { kind: 'invalid' };

const LONGEST_INPUT = 2_000;
const SPACES_AND_DASHES = /[\s\u200b-\u200f\u2010-\u2015\u2212-]/g;
const IN_STORE = /^(?:2\d{12}|02\d{11}|2\d{7}|0\d{7}|0{6}\d{7})$/;

/** These hold any text, so a number in one is a product's only if its check digit says so. */
const FREE_TEXT_SYMBOLOGIES = ['qr', 'datamatrix', 'aztec', 'pdf417'];

/**
 * Eight digits can check out as both an EAN-8 and a UPC-E. The camera knows which it saw. Typed, they are taken as the
 * kind that GS1 issues under their prefix: UPC-E under 01 to 09, and otherwise EAN-8.
 */
function keyOfShortCode(code: string, knownAs?: 'ean8' | 'upc_e'): string {
  const upcA = expandUpcE(code);
  // With four zeros in front, a UPC-A is itself a short code.
  if (!upcA || upcA.startsWith('0000')) return code;
  if (knownAs === 'upc_e') return `0${upcA}`;
  if (!hasValidCheckDigit(upcA)) return code;
  if (!hasValidCheckDigit(code)) return `0${upcA}`;
  if (!/^0[1-9]/.test(code)) return code;
  // Padded, such an EAN-8 can no longer be mistaken for the UPC-E.
  return knownAs === 'ean8' ? code.padStart(13, '0') : `0${upcA}`;
}

function keyOf(digits: string, symbology?: string): string {
  if (digits.length === 8) {
    return keyOfShortCode(digits, symbology === 'ean8' || symbology === 'upc_e' ? symbology : undefined);
  }
  const significant = digits.replace(/^0+/, '');
  return significant.length <= 8 ? keyOfShortCode(significant.padStart(8, '0'), 'ean8') : significant.padStart(13, '0');
}

/** Reads what was typed, pasted or scanned. `symbology` is the camera's name for the symbol, such as `upc_e`. */
export function parseBarcode(input: string, symbology?: string): ParsedBarcode {
  if (input.length > LONGEST_INPUT) return { kind: 'invalid' };
  const text = input.normalize('NFKC').trim();
  const plain = text.replace(SPACES_AND_DASHES, '');
  const digits = /^\d{8,14}$/.test(plain) ? plain : embeddedGtin(text, symbology !== undefined);
  if (!digits) return { kind: 'invalid' };

  const key = keyOf(digits, symbology);
  const checkDigitValid = hasValidCheckDigit(key);
  if (!checkDigitValid && FREE_TEXT_SYMBOLOGIES.includes(symbology ?? '')) return { kind: 'invalid' };
  return { kind: 'barcode', key, checkDigitValid, inStore: IN_STORE.test(key) };
}

/** The eight digits printed under the bars, if the key's product can carry a UPC-E. */
export function upcEOf(key: string): string | undefined {
  const fitsUpcA = key.length === 13 && key.startsWith('0') && !key.startsWith('00000');
  return fitsUpcA ? compressUpcA(key.slice(1)) : undefined;
}
