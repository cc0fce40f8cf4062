import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSealer } from '../src/encryption/sealer';

const key = randomBytes(32);
const sealer = createSealer({ current: key });
const row = { id: 'row', user_id: 'user' };

test('any JSON value opens as it was sealed, and never seals the same way twice', () => {
  const property = fc.property(fc.jsonValue({ stringUnit: 'binary' }), (value) => {
    const sealed_value = sealer.seal(row, 'sealed_value', value);
    expect(JSON.stringify(sealer.open({ ...row, sealed_value }, 'sealed_value'))).toBe(JSON.stringify(value));
    expect(sealer.seal(row, 'sealed_value', value)).not.toBe(sealed_value);
  });
  fc.assert(property, { seed: 2 });
});

test('a value does not open once it is altered, or moved to another row, account or column', () => {
  const sealed_value = sealer.seal(row, 'sealed_value', ['peanut']);
  const altered = sealed_value.slice(0, 40) + (sealed_value[40] === 'A' ? 'B' : 'A') + sealed_value.slice(41);

  for (const change of [{ id: 'other' }, { user_id: 'other' }, { sealed_value: altered }]) {
    expect(() => sealer.open({ ...row, sealed_value, ...change }, 'sealed_value')).toThrow('authenticate');
  }
  expect(() => sealer.open({ ...row, sealed_other: sealed_value }, 'sealed_other')).toThrow('authenticate');
});

test('a value opens with the previous key, and with no other', () => {
  const held = { ...row, sealed_value: sealer.seal(row, 'sealed_value', 'kept') };
  expect(createSealer({ current: randomBytes(32), previous: key }).open(held, 'sealed_value')).toBe('kept');
  expect(() => createSealer({ current: randomBytes(32) }).open(held, 'sealed_value')).toThrow(sealer.keyId);
});
