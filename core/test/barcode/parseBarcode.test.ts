import { parseBarcode, upcEOf, withCheckDigit } from '@scanner/core/barcode';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const keyOf = (input: string, symbology?: string) => {
  const parsed = parseBarcode(input, symbology);
  return parsed.kind === 'barcode' ? parsed.key : undefined;
};
const digits = (minLength: number, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...'00000123456789'), minLength, maxLength });
const RUNS = { seed: 4, numRuns: 5_000 };

describe('every form of a product shares one key', () => {
  it.each([
    ['3017620422003', undefined],
    [' 3 017620-422003\n', undefined],
    ['3\u00a0017620\u2013422003', undefined],
    ['３０１７６２０４２２００３', undefined],
    ['03017620422003', 'itf14'],
    ['(01)03017620422003(17)270101', undefined],
    ['(10)LOT7(01)03017620422003', 'datamatrix'],
    ['010301762042200317270101', 'datamatrix'],
    ['\u001d010301762042200310LOT7', 'datamatrix'],
    [']d21727010110LOT7\u001d0103017620422003', undefined],
    ['https://id.example/01/03017620422003/10/LOT7?17=270101', 'qr'],
    ['HTTPS://BRAND.EXAMPLE/SHOP/01/3017620422003', 'qr'],
  ])('%j read as %s', (input, symbology) => expect(keyOf(input, symbology)).toBe('3017620422003'));

  it.each([
    ['04963406', '049000006346'],
    ['01264904', '012000006494'],
    ['04124498', '041244000098'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
  ])('UPC-E %s is UPC-A %s, typed or scanned, expanded or not', (upcE, upcA) => {
    const forms = [keyOf(upcE), keyOf(upcE, 'upc_e'), keyOf(upcA, 'upc_e'), keyOf(`0${upcA}`), keyOf(`00${upcA}`)];
    expect(new Set(forms)).toEqual(new Set([`0${upcA}`]));
    expect(upcEOf(`0${upcA}`)).toBe(upcE);
  });

  it('keeps an EAN-8 short, and a case of goods apart from the item in it', () => {
    expect([keyOf('50457250'), keyOf('00000050457250')]).toEqual(['50457250', '50457250']);
    expect(keyOf('13017620422000')).toBe('13017620422000');
  });
});

describe('eight digits that check out as both EAN-8 and UPC-E', () => {
  it('follow the camera', () => {
    expect(keyOf('01234565', 'upc_e')).toBe('0012345000065');
    expect(keyOf('01234565', 'ean8')).toBe('0000001234565');
  });

  it('follow their prefix when typed', () => {
    expect(['01234565', '00123457', '12345670'].map((code) => keyOf(code))).toEqual([
      '0012345000065',
      '00123457',
      '12345670',
    ]);
  });
});

it('accepts a wrong check digit and says so', () => {
  expect(parseBarcode('3017620422004')).toMatchObject({ key: '3017620422004', checkDigitValid: false });
});

it.each([
  ['2012345678903', true],
  ['212345678909', true],
  ['20123451', true],
  ['3017620422003', false],
  ['024543136538', false],
  ['04963406', false],
])('in-store code: %s is %s', (code, inStore) => expect(parseBarcode(code)).toMatchObject({ inStore }));

it.each([
  ['', undefined],
  ['1234567', undefined],
  ['123456789012345', undefined],
  ['0103017620422003', undefined],
  ['30176204220O3', undefined],
  ['3.01762E+12', undefined],
  ['https://example.com/menu?table=3017620422003', 'qr'],
  ['https://example.com/2027/01/20270106', 'qr'],
  ['10010301762042200317', 'datamatrix'],
])('refuses %j', (input, symbology) => expect(parseBarcode(input, symbology)).toEqual({ kind: 'invalid' }));

describe('properties', () => {
  const symbologies = fc.constantFrom(undefined, 'ean8', 'upc_e', 'upc_a', 'ean13');
  const codes = fc.oneof(digits(8, 14), digits(8), digits(7).map(withCheckDigit));

  it('a key has 8 to 14 digits and parses to itself', () => {
    fc.assert(
      fc.property(codes, symbologies, (code, symbology) => {
        const parsed = parseBarcode(code, symbology);
        expect(keyOf(code, symbology)).toMatch(/^\d{8,14}$/);
        expect(parseBarcode(keyOf(code, symbology)!)).toEqual(parsed);
      }),
      RUNS,
    );
  });

  it('zeros in front of a long code change nothing', () => {
    fc.assert(
      fc.property(digits(9, 13), (code) => keyOf(code) === keyOf(code.padStart(14, '0'))),
      RUNS,
    );
  });

  it('no text makes it throw', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => void parseBarcode(text, 'datamatrix')),
      RUNS,
    );
  });
});
