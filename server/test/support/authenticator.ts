import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

/** One passkey in software, which answers as WebAuthn lays down. */
export function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  // Above the largest signed 32-bit number, which a counter may be.
  let signCount = 2 ** 31;

  function authenticatorData(rpId: string, flags: number) {
    const count = Buffer.alloc(4);
    count.writeUInt32BE((signCount += 1));
    return Buffer.concat([sha256(rpId), Buffer.of(flags), count]);
  }
  const clientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const credential = (response: object) => ({
    id: encode(id),
    rawId: encode(id),
    type: 'public-key',
    clientExtensionResults: {},
    response,
  });

  return {
    register({ challengeId, options }: any, origin: string) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coseKey = new Map<number, any>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x!, 'base64url')],
        [-3, Buffer.from(y!, 'base64url')],
      ]);
      const authData = Buffer.concat([
        authenticatorData(options.rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map<string, any>(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const response = {
        clientDataJSON: encode(clientData('webauthn.create', options.challenge, origin)),
        attestationObject: encode(isoCBOR.encode(attestation)),
      };
      return { challengeId, credential: credential(response) };
    },

    signIn({ challengeId, options }: any, origin: string) {
      const data = authenticatorData(options.rpId, USER_PRESENT_AND_VERIFIED);
      const client = clientData('webauthn.get', options.challenge, origin);
      const response = {
        clientDataJSON: encode(client),
        authenticatorData: encode(data),
        signature: encode(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey)),
      };
      return { challengeId, credential: credential(response) };
    },
  };
}
