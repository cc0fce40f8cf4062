import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { Randomness } from './platform';

export const KEY_BYTES = 32;
const DIGEST_BYTES = 16;

export interface Cipher {
  /** `place` is authenticated, so a sealed value cannot be moved to another row. */
  seal(value: unknown, place: string): Uint8Array;
  /** Throws if the bytes, the place or the key differ. */
  open(sealed: Uint8Array, place: string): unknown;
  /** A keyed hash, to find rows by a text that must not lie in the clear. */
  digest(text: string): string;
}

export function createCipher(storeKey: Uint8Array, random: Randomness): Cipher {
  const keyFor = (purpose: string) => hkdf(sha256, storeKey, undefined, utf8ToBytes(purpose), KEY_BYTES);
  const rowKey = keyFor('rows');
  const digestKey = keyFor('digests');
  const withNonce = managedNonce(xchacha20poly1305, (length = 0) => random.bytes(length));
  const digests = new Map<string, string>();

  return {
    seal: (value, place) => withNonce(rowKey, utf8ToBytes(place)).encrypt(utf8ToBytes(JSON.stringify(value))),
    open: (sealed, place): unknown => JSON.parse(bytesToUtf8(withNonce(rowKey, utf8ToBytes(place)).decrypt(sealed))),
    digest(text) {
      const digest = digests.get(text) ?? bytesToHex(hmac(sha256, digestKey, utf8ToBytes(text)).slice(0, DIGEST_BYTES));
      digests.set(text, digest);
      return digest;
    },
  };
}
